import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from './Services';

/** A permission is `denied` only once the OS no longer shows its prompt. */
export function getPermissionStatus(
  response: Pick<PermissionResponse, 'granted' | 'canAskAgain'>,
): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}
