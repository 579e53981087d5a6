import { isTransientError } from '@/lib/api/errors';
import type { RequestOptions } from '@/lib/api/sendRequest';
import type { Schemas } from '@/lib/api/types';
import { AppError } from '@/lib/domain/errors';
import type { DeliveryState, Group } from '@/lib/domain/types';
import type { SqlConnection } from '@/lib/storage/Database';

import type { GroupRepository } from '../GroupRepository';
import { deleteUnreferencedPhotos, savePhotoFile } from '../photoFiles';
import { parseChangedWishItems, requireGroup, requireParticipant } from '../rules';
import { deleteMemberships } from './cache';
import { createOrganizerMethods } from './createOrganizerMethods';
import type { SyncEngine } from './createSyncEngine';
import { selectMemberships, updateMembership, type Membership } from './membershipTable';
import { enqueueEdit, findEntry, getDeliveryState, selectOutbox } from './outboxTable';
import {
  getMembership,
  runWithMembership,
  sendGroupRequest,
  type RemoteContext,
} from './RemoteContext';
import { createPhotoResolver, selectRemoteGroup } from './selectRemoteGroup';
import { assignmentSchema } from './snapshot';

/** With a cached match to fall back on, an unresponsive server must not delay the reveal. */
const CACHED_MATCH_REQUEST_OPTIONS: RequestOptions = { timeoutMs: 2000, retryCount: 0 };

type GroupEdit = (connection: SqlConnection, group: Group, membership: Membership) => Promise<void>;

function hasClaim({ snapshot }: Membership, participantId: string): boolean {
  return snapshot?.viewer.participantId === participantId;
}

/** Passes for a released claim too, because its wishes stay on the phone. */
function assertOwnParticipant({ lastParticipantId }: Membership, participantId: string): void {
  if (participantId === lastParticipantId) return;
  throw new AppError('forbidden', `This phone has not claimed participant ${participantId}`);
}

function assertClaim(membership: Membership, participantId: string): void {
  assertOwnParticipant(membership, participantId);
  if (hasClaim(membership, participantId)) return;
  throw new AppError('claim_revoked', `The claim on participant ${participantId} has ended`);
}

async function selectWishDelivery(
  connection: SqlConnection,
  membership: Membership,
  participantId: string,
): Promise<DeliveryState> {
  if (!hasClaim(membership, participantId))
    return { status: 'refused', errorCode: 'claim_revoked' };
  const outbox = await selectOutbox(connection, membership.groupId);
  const mergeEntry =
    membership.wishItems.length > 0 ? findEntry(outbox, participantId, 'wishMerge') : undefined;
  return getDeliveryState(findEntry(outbox, participantId, 'wishes') ?? mergeEntry);
}

/** The multi-mode groups: read from the cache, changed on the server or through the outbox. */
export function createRemoteRepository(
  context: RemoteContext,
  engine: SyncEngine,
): GroupRepository {
  const { clock, database, notifyChange } = context;

  function selectGroups(groupId: string | null): Promise<Group[]> {
    return database.runTransaction(async (connection) => {
      const groups: Group[] = [];
      for (const membership of await selectMemberships(connection, groupId)) {
        const group = await selectRemoteGroup(connection, context, membership);
        if (group) groups.push(group);
      }
      return groups;
    });
  }

  /** Resolves once `edit` is stored on the phone. Its delivery continues in the background. */
  async function queueEdit(groupId: string, edit: GroupEdit): Promise<void> {
    await runWithMembership(context, groupId, async (connection, membership) => {
      const group = await selectRemoteGroup(connection, context, membership);
      await edit(connection, requireGroup(group, groupId), membership);
    });
    notifyChange(groupId);
    void engine.deliverEdits(groupId);
  }

  async function fetchAssignment(
    { groupId, snapshot, assignment: cached }: Membership,
    giverId: string,
  ): Promise<Schemas['Assignment']> {
    const assignment = assignmentSchema.parse(
      await sendGroupRequest(
        context,
        groupId,
        (client) => client.GET('/groups/{id}/assignment', { params: { path: { id: groupId } } }),
        cached ? CACHED_MATCH_REQUEST_OPTIONS : undefined,
      ),
    );
    if (assignment.drawId !== snapshot?.drawId) await engine.syncGroup(groupId);
    await runWithMembership(context, groupId, async (connection, membership) => {
      assertClaim(membership, giverId);
      const isCurrent = assignment.drawId === membership.snapshot?.drawId;
      await updateMembership(connection, membership, { assignment: isCurrent ? assignment : null });
    });
    return assignment;
  }

  return {
    ...createOrganizerMethods(context, engine),

    listGroups: () => selectGroups(null),

    getGroup: async (groupId) => (await selectGroups(groupId))[0] ?? null,

    deleteExpiredGroups: () =>
      deleteMemberships(context, 'delete_at <= ?', clock.getNow().toISOString()),

    setPhoto: (groupId, participantId, imageUri) =>
      queueEdit(groupId, async (connection, group, membership) => {
        const isOrganizerEdit =
          group.viewer.isOrganizer && !requireParticipant(group, participantId).isClaimed;
        if (!isOrganizerEdit) assertClaim(membership, participantId);
        const payload = imageUri === null ? null : await savePhotoFile(context, imageUri);
        await enqueueEdit(connection, { groupId, participantId, kind: 'photo', payload });
      }).finally(() => deleteUnreferencedPhotos(context)),

    async getMatch(groupId, giverId) {
      const membership = await getMembership(context, groupId);
      assertClaim(membership, giverId);
      const { drawId, receiver } = await fetchAssignment(membership, giverId).catch(
        async (error: unknown) => {
          if (!isTransientError(error)) await engine.syncGroup(groupId);
          else if (membership.assignment) return membership.assignment;
          throw error;
        },
      );
      const { photoId, ...details } = receiver;
      const resolvePhoto = await createPhotoResolver(context, groupId);
      return { drawId, receiver: { ...details, photo: resolvePhoto(photoId) } };
    },

    markSeen: (groupId, participantId, drawId) =>
      queueEdit(groupId, async (connection, group, membership) => {
        if (drawId !== group.drawId) return;
        assertClaim(membership, participantId);
        await enqueueEdit(connection, { groupId, participantId, kind: 'seen', payload: drawId });
      }),

    getWishList: (groupId, participantId) =>
      runWithMembership(context, groupId, async (connection, membership) => {
        assertOwnParticipant(membership, participantId);
        const delivery = await selectWishDelivery(connection, membership, participantId);
        return { items: membership.wishItems, draft: membership.wishDraft, delivery };
      }),

    saveWishList: (groupId, participantId, { items, draft }) =>
      queueEdit(groupId, async (connection, { exchangeDate }, membership) => {
        assertOwnParticipant(membership, participantId);
        const { wishItems } = membership;
        const newItems = parseChangedWishItems(items, wishItems, exchangeDate, clock.getNow());
        await updateMembership(connection, membership, {
          wishItems: newItems ?? wishItems,
          wishDraft: draft,
        });
        if (newItems === null || !hasClaim(membership, participantId)) return;
        await enqueueEdit(connection, { groupId, participantId, kind: 'wishes', payload: null });
      }),
  };
}
