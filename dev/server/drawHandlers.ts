import type { Schemas } from '@/lib/api/types';
import { MIN_PARTICIPANT_COUNT } from '@/lib/domain/limits';

import { assertOrganizer, getGroupAccess, getOwnerAccess, requireClaim } from './access';
import type { Handlers } from './Handlers';
import { RequestError } from './RequestError';
import { findClaimant, getParticipant, toGroupResponse, type GroupRecord } from './store';

/** Returns the receiver of each giver if `assignments` is a valid draw of `group`. */
function parseAssignments(
  { participants, exclusions }: GroupRecord,
  assignments: readonly Schemas['NewAssignment'][],
): Map<string, string> {
  const receivers = new Map(assignments.map(({ giverId, receiverId }) => [giverId, receiverId]));
  const isDerangement =
    assignments.length >= MIN_PARTICIPANT_COUNT &&
    new Set(receivers.values()).size === assignments.length &&
    assignments.every(({ giverId, receiverId }) => giverId !== receiverId && receivers.has(receiverId));
  if (!isDerangement) throw new RequestError('invalid_draw', 'assignments');
  const isValidForGroup =
    participants.length === receivers.size &&
    participants.every(({ id }) => receivers.has(id)) &&
    exclusions.every(({ aId, bId }) => receivers.get(aId) !== bId && receivers.get(bId) !== aId);
  if (!isValidForGroup) throw new RequestError('group_changed', 'assignments');
  return receivers;
}

export const drawHandlers = {
  '/groups/{id}/draw': {
    post(request) {
      const { store, body } = request;
      const { group, device } = getGroupAccess(request);
      assertOrganizer(device);
      if (group.drawId === body.drawId) return toGroupResponse(group, device);
      if (group.drawId !== body.previousDrawId) throw new RequestError('stale_draw', 'previousDrawId');
      const receivers = parseAssignments(group, body.assignments);
      if (!body.allowUnclaimed && group.participants.some(({ id }) => !findClaimant(group, id))) {
        throw new RequestError('unclaimed_participants', 'allowUnclaimed');
      }
      group.drawId = body.drawId;
      group.drawnAt = store.clock.getNow().toISOString();
      for (const participant of group.participants) {
        participant.receiverId = receivers.get(participant.id) ?? null;
        participant.seen = false;
      }
      for (const joinRequest of group.joinRequests) {
        if (joinRequest.status === 'pending') joinRequest.status = 'declined';
      }
      store.publishEvent(group.id, 'changed');
      store.publishEvent(group.id, 'drawn');
      return toGroupResponse(group, device);
    },
  },

  '/groups/{id}/assignment': {
    get(request) {
      const { group, device } = getGroupAccess(request);
      const { receiverId } = getParticipant(group, requireClaim(device));
      if (group.drawId === null || receiverId === null) throw new RequestError('not_drawn');
      const { id, name, photo, wishItems } = getParticipant(group, receiverId);
      return { drawId: group.drawId, receiver: { id, name, photoId: photo?.id ?? null, wishItems } };
    },
  },

  '/participants/{id}/seen': {
    put(request) {
      const { group, participant } = getOwnerAccess(request);
      if (request.body.drawId !== group.drawId) return;
      participant.seen = true;
      request.store.publishEvent(group.id, 'changed');
    },
  },
} satisfies Partial<Handlers>;
