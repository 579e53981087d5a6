import { getDeviceStateStore, type DeviceState } from '@/lib/device/deviceState';
import type { Services } from '@/lib/device/Services';
import type { Group } from '@/lib/domain/types';
import type { MembershipRepository } from '@/lib/groups/GroupRepository';

import { isJoinedGroup } from './announceDraws';

/** Requests notification permission once, when the first owned group awaits its draw. */
export async function requestReminderPermission(
  { database, notifications }: Services,
  groups: readonly Group[],
): Promise<void> {
  const store = getDeviceStateStore(database);
  const { reminderEnabled, hasRequestedReminderPermission } = await store.loadState();
  if (!reminderEnabled || hasRequestedReminderPermission) return;
  if (!groups.some(({ status, viewer }) => status === 'setup' && viewer.isOrganizer)) return;
  await store.updateState({ hasRequestedReminderPermission: true });
  await notifications.requestPermission();
}

/**
 * Sends the result of `PushGateway.register` for each new claim, and again if permission was
 * granted since. The repository queues the token while the phone is offline.
 */
export async function registerPushTokens(
  { database, notifications, pushGateway }: Services,
  memberships: MembershipRepository,
  groups: readonly Group[],
): Promise<void> {
  const store = getDeviceStateStore(database);
  const previousRegistrations = (await store.loadState()).pushRegistrations;
  const isPermitted = (await notifications.getPermission()) === 'granted';

  const pushRegistrations: DeviceState['pushRegistrations'] = {};
  for (const { id, viewer } of groups.filter(isJoinedGroup)) {
    const { participantId } = viewer;
    if (participantId === null) continue;
    const previous = previousRegistrations[id];
    if (previous?.participantId === participantId && (previous.hasToken || !isPermitted)) {
      pushRegistrations[id] = previous;
      continue;
    }
    const pushToken = await pushGateway.register();
    await memberships.savePushToken(id, pushToken);
    pushRegistrations[id] = { participantId, hasToken: pushToken !== null };
  }
  await store.updateState({ pushRegistrations });
}
