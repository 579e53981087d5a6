import { hasServerCode, ignoreServerCodes } from '@/lib/api/errors';
import { assertOnline } from '@/lib/api/sendRequest';
import type { Schemas } from '@/lib/api/types';
import { generateJoinCode } from '@/lib/domain/joinCode';
import type { Group, GroupDetails } from '@/lib/domain/types';
import { createRandomIntGenerator } from '@/lib/draw/randomInt';

import type { GroupRepository } from '../GroupRepository';
import {
  computeAssignments,
  parseDetails,
  parseParticipantName,
  requireGroup,
  selectNewExclusions,
} from '../rules';
import { deleteMembership } from './cache';
import type { SyncEngine } from './createSyncEngine';
import { runWithMembership, type RemoteContext } from './RemoteContext';
import { selectRemoteGroup } from './selectRemoteGroup';

const MAX_JOIN_CODE_ATTEMPTS = 5;

type OrganizerMethods = Pick<
  GroupRepository,
  | 'createGroup'
  | 'updateGroup'
  | 'deleteGroup'
  | 'addParticipants'
  | 'renameParticipant'
  | 'deleteParticipant'
  | 'addExclusions'
  | 'removeExclusions'
  | 'drawNames'
>;

/** The changes that need a connection. The server enforces their rules. */
export function createOrganizerMethods(
  context: RemoteContext,
  engine: SyncEngine,
): OrganizerMethods {
  const { clock, connectivity, credentials, random } = context;
  /** The last batch that the server may hold unconfirmed. Repeating it reuses its ids. */
  let unconfirmedBatch: { key: string; participants: Schemas['NewParticipant'][] } | null = null;

  function getCachedGroup(groupId: string): Promise<Group> {
    return runWithMembership(context, groupId, async (connection, membership) =>
      requireGroup(await selectRemoteGroup(connection, context, membership), groupId),
    );
  }

  async function sendDetails(id: string, body: GroupDetails): Promise<void> {
    await engine.changeGroup(id, (client) =>
      client.PATCH('/groups/{id}', { params: { path: { id } }, body }),
    );
  }

  async function sendNewGroup(
    request: Omit<Schemas['CreateGroupRequest'], 'joinCode'>,
  ): Promise<Schemas['Group']> {
    const getRandomInt = createRandomIntGenerator((bytes) => random.fillRandomBytes(bytes));
    for (let attemptCount = 1; ; attemptCount++) {
      const body = { ...request, joinCode: generateJoinCode(getRandomInt) };
      try {
        return await engine.changeGroup(request.id, (client) => client.POST('/groups', { body }));
      } catch (error) {
        const canRetry = attemptCount < MAX_JOIN_CODE_ATTEMPTS;
        if (!canRetry || !hasServerCode(error, 'join_code_taken')) throw error;
      }
    }
  }

  return {
    async createGroup(newGroup) {
      const { id, organizerName } = newGroup;
      const details = parseDetails(newGroup, clock.getNow());
      const organizerParticipant =
        organizerName === null
          ? null
          : { id: random.createUuid(), name: parseParticipantName(organizerName) };
      await engine.prepareRegistration(id);
      const deviceId = await credentials.getDeviceId();
      const group = await sendNewGroup({ ...details, id, deviceId, organizerParticipant });
      // A repeated create returns the group of the first attempt, whose details may be outdated.
      const fields = Object.keys(details) as (keyof GroupDetails)[];
      if (fields.some((field) => group[field] !== details[field])) await sendDetails(id, details);
      void engine.deliverEdits(id);
    },

    async updateGroup(id, details) {
      const { exchangeDate } = await getCachedGroup(id);
      await sendDetails(id, parseDetails(details, clock.getNow(), exchangeDate));
    },

    async deleteGroup(id) {
      await engine
        .sendChange(id, (client) => client.DELETE('/groups/{id}', { params: { path: { id } } }))
        .catch(ignoreServerCodes('group_not_found'));
      await deleteMembership(context, id);
    },

    async addParticipants(id, names) {
      const key = JSON.stringify([id, names]);
      const participants =
        unconfirmedBatch?.key === key
          ? unconfirmedBatch.participants
          : names.map((name) => ({ id: random.createUuid(), name: parseParticipantName(name) }));
      unconfirmedBatch = { key, participants };
      await engine.changeGroup(id, (client) =>
        client.POST('/groups/{id}/participants', {
          params: { path: { id } },
          body: { participants },
        }),
      );
      if (unconfirmedBatch?.key === key) unconfirmedBatch = null;
    },

    async renameParticipant(id, participantId, name) {
      const body = { name: parseParticipantName(name) };
      // The renamed participant may be from that batch, whose id must then not be sent again.
      unconfirmedBatch = null;
      await engine.changeGroup(id, (client) =>
        client.PATCH('/groups/{id}/participants/{participantId}', {
          params: { path: { id, participantId } },
          body,
        }),
      );
    },

    async deleteParticipant(id, participantId) {
      await engine.changeGroup(id, (client) =>
        client.DELETE('/groups/{id}/participants/{participantId}', {
          params: { path: { id, participantId } },
        }),
      );
    },

    async addExclusions(id, pairs) {
      // The cache may not reflect a queued removal yet, so only the server skips existing pairs.
      const newPairs = selectNewExclusions(
        { ...(await getCachedGroup(id)), exclusions: [] },
        pairs,
      );
      const exclusions = newPairs.map((pair) => ({ id: random.createUuid(), ...pair }));
      await engine.changeGroup(id, (client) =>
        client.POST('/groups/{id}/exclusions', { params: { path: { id } }, body: { exclusions } }),
      );
    },

    async removeExclusions(id, exclusionIds) {
      await engine.changeGroup(id, (client) =>
        client.POST('/groups/{id}/exclusions/remove', {
          params: { path: { id } },
          body: { exclusionIds: [...exclusionIds] },
        }),
      );
    },

    async drawNames(id, { previousDrawId, allowUnclaimed }) {
      assertOnline(connectivity);
      const group = await getCachedGroup(id);
      if (previousDrawId !== group.drawId) return;
      const assignments = computeAssignments(group, allowUnclaimed, random);
      const body = { drawId: random.createUuid(), previousDrawId, allowUnclaimed, assignments };
      await engine
        .changeGroup(id, (client) =>
          client.POST('/groups/{id}/draw', { params: { path: { id } }, body }),
        )
        // Only this phone can draw, so a stale draw id means that an earlier attempt was stored.
        .catch(ignoreServerCodes('stale_draw'));
    },
  };
}
