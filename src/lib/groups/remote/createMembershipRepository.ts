import { hasServerCode, ignoreServerCodes } from '@/lib/api/errors';
import { assertOnline } from '@/lib/api/sendRequest';
import { AppError } from '@/lib/domain/errors';
import { extractJoinCode, isJoinCode } from '@/lib/domain/joinCode';
import type { GroupPreview } from '@/lib/domain/types';

import type { MembershipRepository, ReleaseReason } from '../GroupRepository';
import { parseParticipantName } from '../rules';
import { deleteMembership, storeServerState } from './cache';
import type { SyncEngine } from './createSyncEngine';
import { updateMembership } from './membershipTable';
import { enqueueEdit } from './outboxTable';
import { fetchPreview } from './refetchGroup';
import { getMembership, runWithMembership, type RemoteContext } from './RemoteContext';
import { createPublicSnapshot } from './snapshot';

export function createMembershipRepository(
  context: RemoteContext,
  engine: SyncEngine,
): MembershipRepository {
  const { connectivity, credentials, random } = context;

  /** Stores what a sync needs to recover a lost response, and returns the device id. */
  async function prepareJoin(preview: GroupPreview, newRequestIds: string[]): Promise<string> {
    await engine.prepareRegistration(preview.id);
    await runWithMembership(context, preview.id, async (connection, membership) => {
      if (membership.status === 'active') return;
      await updateMembership(connection, membership, {
        snapshot: createPublicSnapshot(preview),
        joinRequestIds: [...newRequestIds, ...membership.joinRequestIds],
      });
    });
    return credentials.getDeviceId();
  }

  async function sendRelease(groupId: string, id: string, reason: ReleaseReason): Promise<void> {
    await engine.sendChange(groupId, (client) =>
      client.DELETE('/participants/{id}/claim', { params: { path: { id }, query: { reason } } }),
    );
  }

  /** Releases this phone's claim, before the draw, or withdraws its join request. */
  async function releaseMembership(id: string): Promise<void> {
    const { status, snapshot, joinRequestIds } = await getMembership(context, id);
    if (snapshot?.viewer.isOrganizer) {
      throw new AppError('forbidden', `The organizer cannot leave group ${id}`);
    }
    if (snapshot?.viewer.participantId && snapshot.drawId === null) {
      await sendRelease(id, snapshot.viewer.participantId, 'leave');
    }
    if (status !== 'requestPending') return;
    for (const requestId of joinRequestIds) {
      await engine.sendChange(id, (client) =>
        client.DELETE('/groups/{id}/join-requests/{requestId}', {
          params: { path: { id, requestId } },
        }),
      );
    }
  }

  return {
    async findGroupByCode(text) {
      assertOnline(connectivity);
      const joinCode = extractJoinCode(text);
      if (!isJoinCode(joinCode)) throw new AppError('group_not_found', 'joinCode is malformed');
      return fetchPreview(context, joinCode);
    },

    async claimName(preview, participantId) {
      const { id, joinCode } = preview;
      const deviceId = await prepareJoin(preview, []);
      await engine.changeGroup(id, (client) =>
        client.POST('/groups/{id}/claim', {
          params: { path: { id } },
          body: { joinCode, participantId, deviceId },
        }),
      );
      // Merges the name's stored wishes before the wish list can be opened.
      await engine.deliverEdits(id);
    },

    async requestToJoin(preview, text) {
      const { id, joinCode } = preview;
      const name = parseParticipantName(text);
      const requestId = random.createUuid();
      const deviceId = await prepareJoin(preview, [requestId]);
      const membership = await getMembership(context, id);
      await engine.sendChange(id, (client) =>
        client.POST('/groups/{id}/join-requests', {
          params: { path: { id } },
          body: { id: requestId, joinCode, deviceId, name },
        }),
      );
      const snapshot = createPublicSnapshot(preview);
      const isStored =
        membership.status !== 'active' &&
        (await storeServerState(context, membership, { status: 'requestPending', snapshot }));
      if (!isStored) await engine.syncGroup(id);
    },

    async answerJoinRequest(id, requestId, decision) {
      await engine.changeGroup(id, (client) =>
        client.PUT('/groups/{id}/join-requests/{requestId}', {
          params: { path: { id, requestId } },
          body: { decision },
        }),
      );
    },

    async releaseName(groupId, participantId, reason) {
      await sendRelease(groupId, participantId, reason);
      await engine.syncGroup(groupId);
    },

    async leaveGroup(groupId) {
      await releaseMembership(groupId)
        .catch((error: unknown) => {
          // The approval came first. The failure has synced the claim, which is released instead.
          if (hasServerCode(error, 'phone_already_has_claim')) return releaseMembership(groupId);
          throw error;
        })
        .catch(ignoreServerCodes('group_not_found', 'participant_not_found', 'claim_revoked'));
      await deleteMembership(context, groupId);
    },

    async savePushToken(groupId, payload) {
      await runWithMembership(context, groupId, async (connection, { snapshot }) => {
        const participantId = snapshot?.viewer.participantId;
        if (!participantId) return;
        await enqueueEdit(connection, { groupId, participantId, kind: 'pushToken', payload });
      });
      void engine.deliverEdits(groupId);
    },
  };
}
