import { useIsOnline } from '@/hooks/useIsOnline';
import type { Group } from '@/lib/domain/types';

/** Returns whether `group` is stored on the server while the phone is offline. */
export function useNeedsConnection(group: Group): boolean {
  return !useIsOnline() && group.mode === 'multi';
}
