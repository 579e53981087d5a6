import type { Schemas } from '@/lib/api/types';
import type { Clock } from '@/lib/device/Services';
import { isExpired } from '@/lib/domain/expiry';

import { RequestError } from './RequestError';

export interface DeviceRecord {
  deviceId: string;
  isOrganizer: boolean;
  participantId: string | null;
  revokedParticipantId: string | null;
}

export interface ParticipantRecord {
  id: string;
  name: string;
  photo: { id: string; bytes: ArrayBuffer } | null;
  pushToken: string | null;
  seen: boolean;
  wishItems: string[];
  receiverId: string | null;
}

export interface JoinRequestRecord {
  id: string;
  name: string;
  status: Schemas['JoinRequestStatus'];
  device: DeviceRecord;
}

export interface GroupRecord {
  id: string;
  joinCode: string;
  details: Schemas['UpdateGroupRequest'];
  createdAt: string;
  expiresAt: string;
  drawId: string | null;
  drawnAt: string | null;
  devicesBySecret: Map<string, DeviceRecord>;
  participants: ParticipantRecord[];
  exclusions: Schemas['Exclusion'][];
  joinRequests: JoinRequestRecord[];
}

/** The data of the in-memory server, and what its handlers depend on. */
export interface Store {
  groups: Map<string, GroupRecord>;
  clock: Clock;
  publishEvent(groupId: string, type: 'changed' | 'drawn'): void;
}

export function listGroups({ groups, clock }: Store): GroupRecord[] {
  return [...groups.values()].filter(({ expiresAt }) => !isExpired(expiresAt, clock.getNow()));
}

export function getGroup(store: Store, groupId: string): GroupRecord {
  const group = listGroups(store).find(({ id }) => id === groupId);
  if (!group) throw new RequestError('group_not_found');
  return group;
}

export function getParticipant(group: GroupRecord, participantId: string): ParticipantRecord {
  const participant = group.participants.find(({ id }) => id === participantId);
  if (!participant) throw new RequestError('participant_not_found');
  return participant;
}

export function insertParticipant(group: GroupRecord, entry: Schemas['NewParticipant']): void {
  group.participants.push({
    ...entry,
    photo: null,
    pushToken: null,
    seen: false,
    wishItems: [],
    receiverId: null,
  });
}

export function findClaimant(group: GroupRecord, participantId: string): DeviceRecord | undefined {
  return [...group.devicesBySecret.values()].find((device) => device.participantId === participantId);
}

export function bindClaim(device: DeviceRecord, participantId: string): void {
  Object.assign(device, { participantId, revokedParticipantId: null });
}

export function revokeClaim(group: GroupRecord, participantId: string): void {
  const device = findClaimant(group, participantId);
  if (device) Object.assign(device, { participantId: null, revokedParticipantId: participantId });
}

export function toPublicFields(
  group: GroupRecord,
): Omit<Schemas['GroupSummary'], 'participantCount' | 'unclaimedParticipants'> {
  const { id, details, createdAt, expiresAt, drawId } = group;
  return { id, ...details, createdAt, expiresAt, status: drawId === null ? 'setup' : 'drawn' };
}

export function toGroupResponse(group: GroupRecord, device: DeviceRecord): Schemas['Group'] {
  const { joinCode, drawId, drawnAt, exclusions } = group;
  const { isOrganizer, participantId } = device;
  return {
    ...toPublicFields(group),
    joinCode,
    drawId,
    drawnAt,
    exclusions,
    participants: group.participants.map(({ id, name, photo, seen }) => ({
      id,
      name,
      seen,
      photoId: photo?.id ?? null,
      isClaimed: findClaimant(group, id) !== undefined,
    })),
    joinRequests: group.joinRequests
      .filter(({ status }) => isOrganizer && status === 'pending')
      .map(({ id, name }) => ({ id, name })),
    viewer: { isOrganizer, participantId },
  };
}
