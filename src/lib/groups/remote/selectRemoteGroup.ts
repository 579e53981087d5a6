import { createAuthorizationHeaders } from '@/lib/api/sendRequest';
import type { Schemas } from '@/lib/api/types';
import { isExpired } from '@/lib/domain/expiry';
import type { Group, Participant, PhotoSource } from '@/lib/domain/types';
import type { SqlConnection } from '@/lib/storage/Database';

import type { Membership } from './membershipTable';
import { findEntry, getDeliveryState, selectOutbox } from './outboxTable';
import type { RemoteContext } from './RemoteContext';

/** Returns a function from a photo id of the group to its authorized image source. */
export async function createPhotoResolver(
  { credentials, server }: RemoteContext,
  groupId: string,
): Promise<(photoId: string | null) => PhotoSource | null> {
  // If the keychain is unreadable, photos fail to load but the group is still listed.
  const secret = await credentials.getSecret(groupId).catch(() => null);
  return (photoId) =>
    photoId === null || secret === null
      ? null
      : { uri: `${server.baseUrl}/photos/${photoId}`, headers: createAuthorizationHeaders(secret) };
}

/** Returns the cached group with its queued edits applied, or null if it is not to be listed. */
export async function selectRemoteGroup(
  connection: SqlConnection,
  context: RemoteContext,
  { groupId, status, snapshot, isRedrawn }: Membership,
): Promise<Group | null> {
  if (status === 'provisional' || !snapshot) return null;
  if (isExpired(snapshot.expiresAt, context.clock.getNow())) return null;
  const outbox = await selectOutbox(connection, groupId);
  const resolvePhoto = await createPhotoResolver(context, groupId);

  const toParticipant = ({ photoId, ...participant }: Schemas['Participant']): Participant => {
    const photoEntry = findEntry(outbox, participant.id, 'photo');
    const seenDrawId = findEntry(outbox, participant.id, 'seen')?.payload;
    const queuedPhoto = photoEntry?.payload
      ? context.photoStore.getPhotoSource(photoEntry.payload)
      : null;
    const photoDelivery = getDeliveryState(photoEntry);
    return {
      ...participant,
      photo: photoDelivery.status === 'queued' ? queuedPhoto : resolvePhoto(photoId),
      photoDelivery,
      seen: participant.seen || (snapshot.drawId !== null && seenDrawId === snapshot.drawId),
    };
  };

  return {
    ...snapshot,
    mode: 'multi',
    isRedrawn,
    participants: snapshot.participants.map(toParticipant),
    viewer: { ...snapshot.viewer, membershipStatus: status },
  };
}
