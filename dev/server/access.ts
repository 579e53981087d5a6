import type { Schemas } from '@/lib/api/types';

import { RequestError } from './RequestError';
import {
  getGroup,
  getParticipant,
  listGroups,
  toGroupResponse,
  type DeviceRecord,
  type GroupRecord,
  type ParticipantRecord,
  type Store,
} from './store';

/** A request to a route whose `id` parameter names a group or a participant. */
interface ResourceRequest {
  store: Store;
  secret: string;
  path: { id: string };
}

export interface Access {
  group: GroupRecord;
  device: DeviceRecord;
}

export function authenticateSecret(group: GroupRecord, secret: string): Access {
  const device = group.devicesBySecret.get(secret);
  if (!device) throw new RequestError('unauthorized');
  return { group, device };
}

export function requireClaim({ participantId, revokedParticipantId }: DeviceRecord): string {
  if (participantId !== null) return participantId;
  throw new RequestError(revokedParticipantId === null ? 'forbidden' : 'claim_revoked');
}

export function assertMemberOrOrganizer(device: DeviceRecord): void {
  if (!device.isOrganizer) requireClaim(device);
}

export function assertOrganizer(device: DeviceRecord): void {
  assertMemberOrOrganizer(device);
  if (!device.isOrganizer) throw new RequestError('forbidden');
}

export function assertOwner(device: DeviceRecord, participantId: string): void {
  if (requireClaim(device) !== participantId) throw new RequestError('forbidden');
}

export function getGroupAccess({ store, secret, path }: ResourceRequest): Access {
  return authenticateSecret(getGroup(store, path.id), secret);
}

/** For a deleted participant it uses the secret's group, so that its owner gets `claim_revoked`. */
export function getParticipantAccess({ store, secret, path }: ResourceRequest): Access {
  const groups = listGroups(store);
  const group =
    groups.find(({ participants }) => participants.some(({ id }) => id === path.id)) ??
    groups.find(({ devicesBySecret }) => devicesBySecret.has(secret));
  if (!group) throw new RequestError('participant_not_found');
  return authenticateSecret(group, secret);
}

export function getOwnerAccess(request: ResourceRequest): Access & { participant: ParticipantRecord } {
  const access = getParticipantAccess(request);
  assertOwner(access.device, request.path.id);
  return { ...access, participant: getParticipant(access.group, request.path.id) };
}

/** Applies `change` for the organizer, publishes it, and returns the changed group. */
export function changeAsOrganizer(
  request: ResourceRequest,
  change: (group: GroupRecord) => void,
): Schemas['Group'] {
  const { group, device } = getGroupAccess(request);
  assertOrganizer(device);
  change(group);
  request.store.publishEvent(group.id, 'changed');
  return toGroupResponse(group, device);
}

/** Checks the join code, runs `operation`, and registers the secret if that succeeds. */
export function registerDevice(
  request: ResourceRequest & { body: { joinCode: string; deviceId: string } },
  operation: (access: Access) => void,
): Access {
  const { store, secret, path, body } = request;
  const group = getGroup(store, path.id);
  if (body.joinCode !== group.joinCode) throw new RequestError('forbidden', 'joinCode');
  const device = group.devicesBySecret.get(secret) ?? {
    deviceId: body.deviceId,
    isOrganizer: false,
    participantId: null,
    revokedParticipantId: null,
  };
  operation({ group, device });
  group.devicesBySecret.set(secret, device);
  return { group, device };
}

/** Returns the records of all secrets that the phone of `device` has registered. */
export function listPhoneRecords({ group, device }: Access): DeviceRecord[] {
  return [...group.devicesBySecret.values()].filter(({ deviceId }) => deviceId === device.deviceId);
}

export function assertPhoneHasNoClaim(access: Access): void {
  if (listPhoneRecords(access).some(({ participantId }) => participantId !== null)) {
    throw new RequestError('phone_already_has_claim');
  }
}
