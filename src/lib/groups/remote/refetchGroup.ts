import { millisecondsInHour } from 'date-fns/constants';

import { hasServerCode, ignoreServerCodes } from '@/lib/api/errors';
import { sendRequest } from '@/lib/api/sendRequest';
import type { Services } from '@/lib/device/Services';
import { getErrorCode } from '@/lib/domain/errors';
import type { GroupPreview, MembershipStatus } from '@/lib/domain/types';

import { deleteMembership, storeServerState, type ServerState } from './cache';
import type { Membership } from './membershipTable';
import { getMembership, sendGroupRequest, type RemoteContext } from './RemoteContext';
import { createPublicSnapshot } from './snapshot';

/** How long an unconfirmed create, claim or join request may still be applied by the server. */
const PROVISIONAL_TIMEOUT_MS = millisecondsInHour;

export async function fetchPreview(services: Services, joinCode: string): Promise<GroupPreview> {
  const summary = await sendRequest(services, (client) =>
    client.GET('/groups/by-code/{code}', { params: { path: { code: joinCode } } }),
  );
  return { ...summary, joinCode };
}

/** Returns null unless a join request of this phone is pending or declined. */
async function fetchJoinRequestStatus(
  context: RemoteContext,
  { groupId, joinRequestIds }: Membership,
): Promise<MembershipStatus | null> {
  for (const requestId of joinRequestIds) {
    const request = await sendGroupRequest(context, groupId, (client) =>
      client.GET('/groups/{id}/join-requests/{requestId}', {
        params: { path: { id: groupId, requestId } },
      }),
    ).catch(ignoreServerCodes('join_request_not_found'));
    if (request?.status === 'pending') return 'requestPending';
    if (request?.status === 'declined') return 'requestDeclined';
  }
  return null;
}

/** The join code still shows the details, such as a moved date, to a phone without access. */
async function fetchPublicState(
  context: RemoteContext,
  { snapshot }: Membership,
  status: MembershipStatus,
): Promise<ServerState | null> {
  if (!snapshot) return null;
  const preview = await fetchPreview(context, snapshot.joinCode).catch(() => snapshot);
  return { status, snapshot: createPublicSnapshot(preview) };
}

/** Returns null if the server has no record of a provisional membership. */
async function fetchServerState(
  context: RemoteContext,
  membership: Membership,
): Promise<ServerState | null> {
  const { groupId, status } = membership;
  try {
    const requestStatus = await fetchJoinRequestStatus(context, membership);
    if (requestStatus) return await fetchPublicState(context, membership, requestStatus);
    const snapshot = await sendGroupRequest(context, groupId, (client) =>
      client.GET('/groups/{id}', { params: { path: { id: groupId } } }),
    );
    return { status: 'active', snapshot };
  } catch (error) {
    const isAccessDenied = ['claim_revoked', 'forbidden'].includes(getErrorCode(error));
    if (status === 'provisional' && (isAccessDenied || hasServerCode(error, 'group_not_found'))) {
      return null;
    }
    if (isAccessDenied) return fetchPublicState(context, membership, 'released');
    throw error;
  }
}

/** Brings the cache of `groupId` up to date, or deletes it if the server has deleted the group. */
export async function refetchGroup(context: RemoteContext, groupId: string): Promise<void> {
  for (;;) {
    const membership = await getMembership(context, groupId);
    let state: ServerState | null;
    try {
      state = await fetchServerState(context, membership);
    } catch (error) {
      if (hasServerCode(error, 'group_not_found')) return deleteMembership(context, groupId);
      throw error;
    }
    if (state === null) return deleteIfTimedOut(context, groupId);
    if (await storeServerState(context, membership, state)) return;
  }
}

async function deleteIfTimedOut(context: RemoteContext, groupId: string): Promise<void> {
  const { status, requestedAt } = await getMembership(context, groupId);
  const elapsedMs = context.clock.getNow().getTime() - Date.parse(requestedAt);
  if (status === 'provisional' && elapsedMs > PROVISIONAL_TIMEOUT_MS) {
    await deleteMembership(context, groupId);
  }
}
