import { isTransientError } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { AppError, getErrorCode } from '@/lib/domain/errors';
import type { SqlConnection } from '@/lib/storage/Database';

import { deleteUnreferencedPhotos } from '../photoFiles';
import { updateMembership, type Membership } from './membershipTable';
import {
  deleteEntry,
  enqueueEdit,
  markEntryRefused,
  selectOutbox,
  type OutboxEntry,
} from './outboxTable';
import {
  getMembership,
  runWithMembership,
  sendGroupRequest,
  type RemoteContext,
} from './RemoteContext';
import { patchParticipant } from './snapshot';

/** Updates the cache in the transaction that deletes a delivered entry. */
type CacheUpdate = (connection: SqlConnection, membership: Membership) => Promise<void>;

type SendEdit = (context: RemoteContext, entry: OutboxEntry) => Promise<CacheUpdate | null>;

function createParticipantUpdate(
  participantId: string,
  patch: Partial<Schemas['Participant']>,
): CacheUpdate {
  return (connection, membership) =>
    updateMembership(connection, membership, {
      revision: membership.revision + 1,
      snapshot: membership.snapshot && patchParticipant(membership.snapshot, participantId, patch),
    });
}

/** A new claim may have wishes on the server, and this phone may have wishes from an earlier one. */
const mergeWishes: SendEdit = async (context, { groupId, participantId: id }) => {
  const { wishItems: serverItems } = await sendGroupRequest(context, groupId, (client) =>
    client.GET('/participants/{id}/wishlist', { params: { path: { id } } }),
  );
  return async (connection, membership) => {
    if (membership.snapshot?.viewer.participantId !== id) return;
    const localItems = membership.wishItems.filter((item) => !serverItems.includes(item));
    await updateMembership(connection, membership, { wishItems: [...serverItems, ...localItems] });
    if (localItems.length === 0) return;
    await enqueueEdit(connection, { groupId, participantId: id, kind: 'wishes', payload: null });
  };
};

const sendWishes: SendEdit = async (context, { groupId, participantId: id }) => {
  const { wishItems } = await getMembership(context, groupId);
  await sendGroupRequest(context, groupId, (client) =>
    client.PUT('/participants/{id}/wishlist', { params: { path: { id } }, body: { wishItems } }),
  );
  return null;
};

const sendPhoto: SendEdit = async (context, { groupId, participantId: id, payload: fileName }) => {
  const params = { path: { id } };
  if (fileName === null) {
    await sendGroupRequest(context, groupId, (client) =>
      client.DELETE('/participants/{id}/photo', { params }),
    );
    return createParticipantUpdate(id, { photoId: null });
  }
  const file = await context.photoStore.readPhoto(fileName);
  if (!file) throw new AppError('invalid_photo', `The queued file ${fileName} is missing`);
  const formData = new FormData();
  formData.append('photo', file);
  const { photoId } = await sendGroupRequest(context, groupId, (client) =>
    client.PUT('/participants/{id}/photo', {
      params,
      // The generated type of a binary part is `string`; the serializer supplies the file.
      body: { photo: fileName },
      bodySerializer: () => formData,
    }),
  );
  return createParticipantUpdate(id, { photoId });
};

const sendSeen: SendEdit = async (context, { groupId, participantId: id, payload: drawId }) => {
  if (drawId === null) return null;
  await sendGroupRequest(context, groupId, (client) =>
    client.PUT('/participants/{id}/seen', { params: { path: { id } }, body: { drawId } }),
  );
  return async (connection, membership) => {
    if (membership.snapshot?.drawId !== drawId) return;
    await createParticipantUpdate(id, { seen: true })(connection, membership);
  };
};

const sendPushToken: SendEdit = async (context, { groupId, participantId: id, payload }) => {
  await sendGroupRequest(context, groupId, (client) =>
    client.PUT('/participants/{id}/push-token', {
      params: { path: { id } },
      body: { pushToken: payload },
    }),
  );
  return null;
};

const SENDERS: Record<OutboxEntry['kind'], SendEdit> = {
  wishMerge: mergeWishes,
  wishes: sendWishes,
  photo: sendPhoto,
  seen: sendSeen,
  pushToken: sendPushToken,
};

/** Returns false if the server refused the entry permanently. */
async function deliverEntry(context: RemoteContext, entry: OutboxEntry): Promise<boolean> {
  try {
    const updateCache = await SENDERS[entry.kind](context, entry);
    await runWithMembership(context, entry.groupId, async (connection, membership) => {
      await deleteEntry(connection, entry.id);
      await updateCache?.(connection, membership);
    });
    return true;
  } catch (error) {
    if (isTransientError(error)) throw error;
    await context.database.runTransaction((connection) =>
      markEntryRefused(connection, entry.id, getErrorCode(error)),
    );
    return false;
  }
}

/**
 * Sends the queued edits of `groupId` in order. Rejects at the first transient failure, which
 * leaves that edit and the later ones queued. Calls `onRefusal` after each refused edit.
 */
export async function deliverOutbox(
  context: RemoteContext,
  groupId: string,
  onRefusal: () => Promise<void>,
): Promise<void> {
  for (;;) {
    const outbox = await context.database.runTransaction((connection) =>
      selectOutbox(connection, groupId),
    );
    const entry = outbox.find(({ errorCode }) => errorCode === null);
    if (!entry) return;
    const isAccepted = await deliverEntry(context, entry);
    context.notifyChange(groupId);
    if (entry.kind === 'photo') await deleteUnreferencedPhotos(context);
    if (!isAccepted) await onRefusal();
  }
}
