import type { MembershipStatus } from '@/lib/domain/types';
import type { SqlConnection } from '@/lib/storage/Database';

import { deleteUnreferencedPhotos, purgePhotos } from '../photoFiles';
import {
  deleteMembershipRows,
  updateMembership,
  type Membership,
  type MembershipCondition,
} from './membershipTable';
import { deleteParticipantEntries, enqueueEdit } from './outboxTable';
import { runWithMembership, type RemoteContext } from './RemoteContext';
import { snapshotSchema, type GroupSnapshot } from './snapshot';

/** What the server reported about a group and this phone's access to it. */
export interface ServerState {
  status: MembershipStatus;
  snapshot: GroupSnapshot;
}

/** Deletes the queued edits of a claim that has ended, and queues the wish merge of a new one. */
async function updateOutbox(
  connection: SqlConnection,
  { groupId, lastParticipantId }: Membership,
  participantId: string | null,
): Promise<void> {
  if (lastParticipantId !== null) {
    await deleteParticipantEntries(connection, groupId, lastParticipantId);
  }
  if (participantId !== null) {
    await enqueueEdit(connection, { groupId, participantId, kind: 'wishMerge', payload: null });
  }
}

/** Returns whether the claimed participant changed. */
async function applyServerState(
  connection: SqlConnection,
  membership: Membership,
  { status, snapshot }: ServerState,
): Promise<boolean> {
  const { participantId } = snapshot.viewer;
  const { drawId: storedDrawId = null, viewer: storedViewer } = membership.snapshot ?? {};
  const storedParticipantId = storedViewer
    ? storedViewer.participantId
    : membership.lastParticipantId;
  const hasClaimChanged = participantId !== storedParticipantId;
  const hasDrawChanged = snapshot.drawId !== storedDrawId;
  if (hasClaimChanged) await updateOutbox(connection, membership, participantId);
  await updateMembership(connection, membership, {
    status,
    snapshot,
    revision: membership.revision + 1,
    joinRequestIds: status === 'active' ? [] : membership.joinRequestIds,
    lastParticipantId: participantId ?? membership.lastParticipantId,
    isRedrawn: hasDrawChanged
      ? storedDrawId !== null && snapshot.drawId !== null
      : membership.isRedrawn,
    assignment: hasClaimChanged || hasDrawChanged ? null : membership.assignment,
  });
  return hasClaimChanged;
}

/**
 * Stores `state`, the response to a request that was sent after `membership` was read.
 * Returns false, and stores nothing, if a different response was stored meanwhile: the order in
 * which the server handled two overlapping requests is unknown, so the caller must refetch.
 */
export async function storeServerState(
  context: RemoteContext,
  { groupId, revision }: Membership,
  { status, snapshot: response }: ServerState,
): Promise<boolean> {
  const snapshot = snapshotSchema.parse(response);
  const outcome = await runWithMembership(context, groupId, async (connection, current) => {
    if (
      status === current.status &&
      JSON.stringify(snapshot) === JSON.stringify(current.snapshot)
    ) {
      await updateMembership(connection, current, { revision: current.revision + 1 });
      return 'unchanged';
    }
    if (current.revision !== revision) return 'conflict';
    const hasClaimChanged = await applyServerState(connection, current, { status, snapshot });
    return hasClaimChanged ? 'claimChanged' : 'changed';
  });
  if (outcome === 'conflict') return false;
  if (outcome !== 'unchanged') context.notifyChange(groupId);
  if (outcome === 'claimChanged') await deleteUnreferencedPhotos(context);
  return true;
}

/** Removes the matching groups from this phone: rows, queued edits, secrets and photos. */
export async function deleteMemberships(
  context: RemoteContext,
  condition: MembershipCondition,
  value: string,
): Promise<void> {
  const groupIds = await context.database.runTransaction((connection) =>
    deleteMembershipRows(connection, condition, value),
  );
  if (groupIds.length === 0) return;
  for (const groupId of groupIds) context.notifyChange(groupId);
  await purgePhotos(context);
  for (const groupId of groupIds) await context.credentials.deleteSecret(groupId);
}

export function deleteMembership(context: RemoteContext, groupId: string): Promise<void> {
  return deleteMemberships(context, 'group_id = ?', groupId);
}
