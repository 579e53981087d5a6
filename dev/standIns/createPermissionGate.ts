import type { PermissionGate } from '@/lib/device/Services';

import type { PermissionName, StandInStore } from './standInState';

/** As on iOS, the prompt appears once and later requests return its answer. */
export function createPermissionGate(store: StandInStore, name: PermissionName): PermissionGate {
  return {
    getPermission: async () => store.getState().permissions[name],
    async requestPermission() {
      const { permissions, permissionAnswers, permissionPrompts } = store.getState();
      if (permissions[name] === 'undetermined') {
        store.setState({
          permissions: { ...permissions, [name]: permissionAnswers[name] },
          permissionPrompts: [...permissionPrompts, name],
        });
      }
      return store.getState().permissions[name] === 'granted';
    },
  };
}
