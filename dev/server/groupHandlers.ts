import type { Schemas } from '@/lib/api/types';
import { getExpiresAt } from '@/lib/domain/expiry';
import { LIMITS } from '@/lib/domain/limits';
import type { ExclusionPair, NamedEntry } from '@/lib/domain/types';

import {
  assertMemberOrOrganizer,
  assertOrganizer,
  changeAsOrganizer,
  getGroupAccess,
} from './access';
import type { Handlers } from './Handlers';
import { RequestError } from './RequestError';
import {
  findClaimant,
  getParticipant,
  insertParticipant,
  listGroups,
  revokeClaim,
  toGroupResponse,
  toPublicFields,
  type GroupRecord,
  type Store,
} from './store';
import { assertNotDrawn, assertWithinLimit, parseDetails, parseNewName } from './validation';

function insertGroup(store: Store, secret: string, body: Schemas['CreateGroupRequest']): void {
  const { id, joinCode, deviceId, organizerParticipant: entry } = body;
  const now = store.clock.getNow();
  const details = parseDetails(body, now);
  if (listGroups(store).some((group) => group.joinCode === joinCode)) {
    throw new RequestError('join_code_taken', 'joinCode');
  }
  const participantId = entry?.id ?? null;
  const device = { deviceId, isOrganizer: true, participantId, revokedParticipantId: null };
  const group: GroupRecord = {
    id,
    joinCode,
    details,
    createdAt: now.toISOString(),
    expiresAt: getExpiresAt(details.exchangeDate, now.toISOString()),
    drawId: null,
    drawnAt: null,
    devicesBySecret: new Map([[secret, device]]),
    participants: [],
    exclusions: [],
    joinRequests: [],
  };
  if (entry) insertParticipant(group, { id: entry.id, name: parseNewName(entry.name, []) });
  store.groups.set(id, group);
}

function getPairKey({ aId, bId }: ExclusionPair): string {
  return [aId, bId].sort().join();
}

export const groupHandlers = {
  '/groups': {
    post({ store, secret, body }) {
      if (!store.groups.has(body.id)) insertGroup(store, secret, body);
      const { group, device } = getGroupAccess({ store, secret, path: body });
      assertOrganizer(device);
      return toGroupResponse(group, device);
    },
  },

  '/groups/by-code/{code}': {
    get({ store, path }) {
      const group = listGroups(store).find(({ joinCode }) => joinCode === path.code);
      if (!group) throw new RequestError('group_not_found');
      return {
        ...toPublicFields(group),
        participantCount: group.participants.length,
        unclaimedParticipants: group.participants
          .filter(({ id }) => !findClaimant(group, id))
          .map(({ id, name }) => ({ id, name })),
      };
    },
  },

  '/groups/{id}': {
    get(request) {
      const { group, device } = getGroupAccess(request);
      assertMemberOrOrganizer(device);
      return toGroupResponse(group, device);
    },
    patch: (request) =>
      changeAsOrganizer(request, (group) => {
        const now = request.store.clock.getNow();
        group.details = parseDetails(request.body, now, group.details.exchangeDate);
        group.expiresAt = getExpiresAt(group.details.exchangeDate, group.createdAt);
      }),
    delete(request) {
      changeAsOrganizer(request, (group) => request.store.groups.delete(group.id));
    },
  },

  '/groups/{id}/participants': {
    post: (request) =>
      changeAsOrganizer(request, (group) => {
        assertNotDrawn(group);
        const batch: NamedEntry[] = [];
        for (const { id, name } of request.body.participants) {
          if (group.participants.some((stored) => stored.id === id)) continue;
          batch.push({ id, name: parseNewName(name, [...group.participants, ...batch]) });
        }
        for (const entry of batch) insertParticipant(group, entry);
      }),
  },

  '/groups/{id}/participants/{participantId}': {
    patch: (request) =>
      changeAsOrganizer(request, (group) => {
        assertNotDrawn(group);
        const participant = getParticipant(group, request.path.participantId);
        const others = group.participants.filter((other) => other !== participant);
        participant.name = parseNewName(request.body.name, others);
      }),
    delete: (request) =>
      changeAsOrganizer(request, (group) => {
        assertNotDrawn(group);
        const { participantId } = request.path;
        revokeClaim(group, participantId);
        group.participants = group.participants.filter(({ id }) => id !== participantId);
        group.exclusions = group.exclusions.filter(
          ({ aId, bId }) => aId !== participantId && bId !== participantId,
        );
      }),
  },

  '/groups/{id}/exclusions': {
    post: (request) =>
      changeAsOrganizer(request, (group) => {
        assertNotDrawn(group);
        const byPair = new Map(group.exclusions.map((stored) => [getPairKey(stored), stored]));
        for (const exclusion of request.body.exclusions) {
          if (getParticipant(group, exclusion.aId) === getParticipant(group, exclusion.bId)) {
            throw new RequestError('invalid_request', 'exclusions');
          }
          if (!byPair.has(getPairKey(exclusion))) byPair.set(getPairKey(exclusion), exclusion);
        }
        assertWithinLimit('exclusions', byPair.size, LIMITS.exclusionCount);
        group.exclusions = [...byPair.values()];
      }),
  },

  '/groups/{id}/exclusions/remove': {
    post: (request) =>
      changeAsOrganizer(request, (group) => {
        assertNotDrawn(group);
        const exclusionIds = new Set(request.body.exclusionIds);
        group.exclusions = group.exclusions.filter(({ id }) => !exclusionIds.has(id));
      }),
  },
} satisfies Partial<Handlers>;
