import { randomUUID } from 'node:crypto';

import { LIMITS } from '@/lib/domain/limits';
import { wishSchema } from '@/lib/domain/schemas';

import {
  assertMemberOrOrganizer,
  assertOwner,
  authenticateSecret,
  getOwnerAccess,
  getParticipantAccess,
} from './access';
import type { Handlers } from './Handlers';
import { RequestError } from './RequestError';
import { findClaimant, getParticipant, listGroups, type ParticipantRecord } from './store';
import { assertWithinLimit, isPastInEveryTimeZone, parseText } from './validation';

const MAX_PHOTO_BYTE_COUNT = 150 * 1024;
const JPEG_START_MARKER = 0xffd8;

function replacePhoto(
  request: Parameters<typeof getParticipantAccess>[0],
  photo: ParticipantRecord['photo'],
): void {
  const { group, device } = getParticipantAccess(request);
  assertMemberOrOrganizer(device);
  const participant = getParticipant(group, request.path.id);
  if (!device.isOrganizer || findClaimant(group, participant.id)) assertOwner(device, participant.id);
  participant.photo = photo;
  request.store.publishEvent(group.id, 'changed');
}

/** Checks the size and the start marker only. The Rust server decodes the image. */
function parseJpeg(bytes: ArrayBuffer | null): ArrayBuffer {
  if (!bytes) throw new RequestError('invalid_request', 'photo');
  if (bytes.byteLength > MAX_PHOTO_BYTE_COUNT) throw new RequestError('payload_too_large', 'photo');
  if (bytes.byteLength < 2 || new DataView(bytes).getUint16(0) !== JPEG_START_MARKER) {
    throw new RequestError('invalid_photo', 'photo');
  }
  return bytes;
}

export const participantHandlers = {
  '/participants/{id}/wishlist': {
    get: (request) => ({ wishItems: getOwnerAccess(request).participant.wishItems }),
    put(request) {
      const wishItems = request.body.wishItems.map((item) => parseText(wishSchema, item, 'wishItems'));
      assertWithinLimit('wishItems', wishItems.length, LIMITS.wishCount);
      const { group, participant } = getOwnerAccess(request);
      if (isPastInEveryTimeZone(group.details.exchangeDate, request.store.clock.getNow())) {
        throw new RequestError('wishlist_closed');
      }
      participant.wishItems = wishItems;
      return { wishItems };
    },
  },

  '/participants/{id}/push-token': {
    put(request) {
      getOwnerAccess(request).participant.pushToken = request.body.pushToken;
    },
  },

  '/participants/{id}/photo': {
    put(request) {
      const photoId = randomUUID();
      replacePhoto(request, { id: photoId, bytes: parseJpeg(request.body.photo) });
      return { photoId };
    },
    delete: (request) => replacePhoto(request, null),
  },

  '/photos/{id}': {
    get({ store, secret, path }) {
      for (const group of listGroups(store)) {
        const photo = group.participants.find((owner) => owner.photo?.id === path.id)?.photo;
        if (!photo) continue;
        assertMemberOrOrganizer(authenticateSecret(group, secret).device);
        return photo.bytes;
      }
      throw new RequestError('photo_not_found');
    },
  },
} satisfies Partial<Handlers>;
