import type { Services } from '@/lib/device/Services';
import { AppError } from '@/lib/domain/errors';

import type { Repositories } from './GroupRepository';
import { createLocalRepository } from './local/createLocalRepository';

async function rejectOffline(): Promise<never> {
  throw new AppError('offline', 'Multi mode has no server connection');
}

export function createRepositories(services: Services): Repositories {
  const listeners = new Set<(groupId: string) => void>();
  const notifyChange = (groupId: string): void =>
    listeners.forEach((listener) => listener(groupId));

  return {
    groups: createLocalRepository(services, notifyChange),
    memberships: {
      findGroupByCode: rejectOffline,
      claimName: rejectOffline,
      requestToJoin: rejectOffline,
      answerJoinRequest: rejectOffline,
      releaseName: rejectOffline,
      leaveGroup: rejectOffline,
      savePushToken: rejectOffline,
    },
    sync: { syncGroups: async () => undefined, startLiveUpdates: () => () => undefined },
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
