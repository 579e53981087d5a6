import type { Services } from '@/lib/device/Services';

import { createEmitter } from './createEmitter';
import type { GroupRepository, Repositories } from './GroupRepository';
import { createLocalRepository } from './local/createLocalRepository';
import { deleteMembership } from './remote/cache';
import { createMembershipRepository } from './remote/createMembershipRepository';
import { createRemoteRepository } from './remote/createRemoteRepository';
import { createSyncEngine } from './remote/createSyncEngine';
import { createCredentials } from './remote/credentials';
import type { RemoteContext } from './remote/RemoteContext';
import { startLiveUpdates } from './remote/startLiveUpdates';

type GroupMethod<Arguments extends unknown[], Result> = (
  groupId: string,
  ...methodArguments: Arguments
) => Promise<Result>;

/** Routes each call to the repository of the group's mode. */
function combineRepositories(
  context: RemoteContext,
  local: GroupRepository,
  remote: GroupRepository,
): GroupRepository {
  function routeMethod<Arguments extends unknown[], Result>(
    selectMethod: (repository: GroupRepository) => GroupMethod<Arguments, Result>,
  ): GroupMethod<Arguments, Result> {
    return async (groupId, ...methodArguments) => {
      const rows = await context.database.runTransaction((connection) =>
        connection.runQuery('SELECT 1 FROM memberships WHERE group_id = ?', [groupId]),
      );
      return selectMethod(rows.length > 0 ? remote : local)(groupId, ...methodArguments);
    };
  }

  return {
    listGroups: async () => [...(await local.listGroups()), ...(await remote.listGroups())],

    async createGroup(newGroup) {
      if (newGroup.mode === 'multi') return remote.createGroup(newGroup);
      // A failed attempt in multi mode may have left a membership with the same id.
      await deleteMembership(context, newGroup.id);
      await local.createGroup(newGroup);
    },

    async deleteExpiredGroups() {
      await local.deleteExpiredGroups();
      await remote.deleteExpiredGroups();
    },

    getGroup: routeMethod((repository) => repository.getGroup),
    updateGroup: routeMethod((repository) => repository.updateGroup),
    deleteGroup: routeMethod((repository) => repository.deleteGroup),
    addParticipants: routeMethod((repository) => repository.addParticipants),
    renameParticipant: routeMethod((repository) => repository.renameParticipant),
    deleteParticipant: routeMethod((repository) => repository.deleteParticipant),
    setPhoto: routeMethod((repository) => repository.setPhoto),
    addExclusions: routeMethod((repository) => repository.addExclusions),
    removeExclusions: routeMethod((repository) => repository.removeExclusions),
    drawNames: routeMethod((repository) => repository.drawNames),
    getMatch: routeMethod((repository) => repository.getMatch),
    markSeen: routeMethod((repository) => repository.markSeen),
    getWishList: routeMethod((repository) => repository.getWishList),
    saveWishList: routeMethod((repository) => repository.saveWishList),
  };
}

export function createRepositories(services: Services): Repositories {
  const changes = createEmitter<string>();
  const context: RemoteContext = {
    ...services,
    credentials: createCredentials(services),
    notifyChange: changes.emit,
  };
  const engine = createSyncEngine(context);

  return {
    groups: combineRepositories(
      context,
      createLocalRepository(services, changes.emit),
      createRemoteRepository(context, engine),
    ),
    memberships: createMembershipRepository(context, engine),
    sync: {
      syncGroups: engine.syncGroups,
      startLiveUpdates: () => startLiveUpdates(context, engine, changes.subscribe),
    },
    subscribeToChanges: changes.subscribe,
  };
}
