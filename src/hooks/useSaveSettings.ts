import { showErrorToast } from './useAction';
import { useDeviceStateStore } from './useDeviceState';
import type { DeviceState } from '@/lib/device/deviceState';

/** Returns a function that stores changed settings and toasts a failure. */
export function useSaveSettings(): (changes: Partial<DeviceState>) => void {
  const store = useDeviceStateStore();
  return (changes) => void store.updateState(changes).catch(showErrorToast);
}
