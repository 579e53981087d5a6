import { useStore } from 'zustand';

import {
  getDeviceStateStore,
  type DeviceState,
  type DeviceStateStore,
} from '@/lib/device/deviceState';

import { useServices } from './useServices';

export function useDeviceStateStore(): DeviceStateStore {
  return getDeviceStateStore(useServices().database);
}

/** Selects from this phone's stored `DeviceState`, which `DeviceEffects` loads at launch. */
export function useDeviceState<Value>(selector: (state: DeviceState) => Value): Value {
  return useStore(useDeviceStateStore(), selector);
}
