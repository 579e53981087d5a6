import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/lib/api/types';

import {
  assertOrganizer,
  assertOwner,
  assertPhoneHasNoClaim,
  changeAsOrganizer,
  getGroupAccess,
  getParticipantAccess,
  listPhoneRecords,
  registerDevice,
  type Access,
} from './access';
import type { Handlers } from './Handlers';
import { RequestError } from './RequestError';
import {
  bindClaim,
  findClaimant,
  getParticipant,
  insertParticipant,
  revokeClaim,
  toGroupResponse,
  type GroupRecord,
  type JoinRequestRecord,
} from './store';
import { assertNotDrawn, parseNewName } from './validation';

function findJoinRequest(group: GroupRecord, requestId: string): JoinRequestRecord | undefined {
  return group.joinRequests.find(({ id }) => id === requestId);
}

function getJoinRequest(group: GroupRecord, requestId: string): JoinRequestRecord {
  const joinRequest = findJoinRequest(group, requestId);
  if (!joinRequest) throw new RequestError('join_request_not_found');
  return joinRequest;
}

function getOwnJoinRequest({ group, device }: Access, requestId: string): Schemas['JoinRequest'] {
  const { device: requester, ...joinRequest } = getJoinRequest(group, requestId);
  if (requester !== device) throw new RequestError('forbidden');
  return joinRequest;
}

function deleteOwnJoinRequest({ group, device }: Access): void {
  group.joinRequests = group.joinRequests.filter((joinRequest) => joinRequest.device !== device);
}

function claimParticipant(access: Access, participantId: string): void {
  const { group, device } = access;
  const isOrganizerPhone = listPhoneRecords(access).some(({ isOrganizer }) => isOrganizer);
  if (isOrganizerPhone && group.drawId !== null) throw new RequestError('forbidden');
  if (findClaimant(group, getParticipant(group, participantId).id)) {
    throw new RequestError('already_claimed', 'participantId');
  }
  assertPhoneHasNoClaim(access);
  bindClaim(device, participantId);
  deleteOwnJoinRequest(access);
}

function insertJoinRequest(access: Access, id: string, text: string): void {
  const { group, device } = access;
  assertNotDrawn(group);
  assertPhoneHasNoClaim(access);
  const name = parseNewName(text, group.participants);
  deleteOwnJoinRequest(access);
  group.joinRequests.push({ id, name, status: 'pending', device });
}

export const claimHandlers = {
  '/groups/{id}/claim': {
    post(request) {
      const { participantId } = request.body;
      const { group, device } = registerDevice(request, (access) => {
        if (access.device.participantId !== participantId) claimParticipant(access, participantId);
      });
      request.store.publishEvent(group.id, 'changed');
      return toGroupResponse(group, device);
    },
  },

  '/participants/{id}/claim': {
    delete(request) {
      const { group, device } = getParticipantAccess(request);
      const { id } = request.path;
      const { reason } = request.query;
      if (reason === 'leave') {
        if (device.revokedParticipantId === id) return;
        assertOwner(device, id);
        assertNotDrawn(group);
      } else {
        assertOrganizer(device);
        if (device.participantId === id) throw new RequestError('forbidden', 'reason');
      }
      const participant = getParticipant(group, id);
      if (!findClaimant(group, id)) return;
      revokeClaim(group, id);
      participant.pushToken = null;
      if (reason !== 'newPhone') Object.assign(participant, { photo: null, wishItems: [], seen: false });
      request.store.publishEvent(group.id, 'changed');
    },
  },

  '/groups/{id}/join-requests': {
    post(request) {
      const { id, name } = request.body;
      const access = registerDevice(request, (requester) => {
        if (!findJoinRequest(requester.group, id)) insertJoinRequest(requester, id, name);
      });
      request.store.publishEvent(access.group.id, 'changed');
      return getOwnJoinRequest(access, id);
    },
  },

  '/groups/{id}/join-requests/{requestId}': {
    get: (request) => getOwnJoinRequest(getGroupAccess(request), request.path.requestId),
    put: (request) =>
      changeAsOrganizer(request, (group) => {
        const { decision } = request.body;
        const joinRequest = getJoinRequest(group, request.path.requestId);
        if (joinRequest.status === decision) return;
        assertNotDrawn(group);
        if (joinRequest.status !== 'pending') throw new RequestError('group_changed');
        if (decision === 'approved') {
          assertPhoneHasNoClaim({ group, device: joinRequest.device });
          const name = parseNewName(joinRequest.name, group.participants);
          const id = randomUUID();
          insertParticipant(group, { id, name });
          bindClaim(joinRequest.device, id);
        }
        joinRequest.status = decision;
      }),
    delete(request) {
      const access = getGroupAccess(request);
      const { requestId } = request.path;
      if (!findJoinRequest(access.group, requestId)) return;
      getOwnJoinRequest(access, requestId);
      if (access.device.participantId !== null) throw new RequestError('phone_already_has_claim');
      deleteOwnJoinRequest(access);
      request.store.publishEvent(access.group.id, 'changed');
    },
  },
} satisfies Partial<Handlers>;
