import { getDeviceStateStore, type DeviceState } from '@/lib/device/deviceState';
import type { Services } from '@/lib/device/Services';
import type { Group } from '@/lib/domain/types';

type KnownDraws = DeviceState['knownDraws'];

/** Whether the draw of `group` happens on another phone. */
export function isJoinedGroup({ viewer }: Group): boolean {
  return !viewer.isOrganizer;
}

function hasUnopenedMatch({ drawId, participants, viewer }: Group): boolean {
  return (
    drawId !== null && participants.some(({ id, seen }) => id === viewer.participantId && !seen)
  );
}

/** Returns whether the notification was shown. */
async function showDrawnNotification(
  { notifications, pushGateway }: Services,
  { id, name, isRedrawn }: Group,
): Promise<boolean> {
  if ((await notifications.getPermission()) !== 'granted') return false;
  try {
    await pushGateway.notifyDrawn(id, { name, isRedrawn });
    return true;
  } catch (error) {
    console.warn('notifyDrawn failed; the in-app banner is shown instead', error);
    return false;
  }
}

/** Announces each new draw once: by notification if possible, otherwise by the in-app banner. */
export async function announceDraws(services: Services, groups: readonly Group[]): Promise<void> {
  const store = getDeviceStateStore(services.database);
  const { knownDraws } = await store.loadState();
  const joinedGroups = groups.filter(isJoinedGroup);

  const newDraws: KnownDraws = {};
  for (const group of joinedGroups) {
    const knownDraw = knownDraws[group.id];
    if (knownDraw?.drawId === group.drawId) continue;
    const isUnopened = hasUnopenedMatch(group);
    // A draw that precedes the claim gets no notification: the member is in the app already.
    const isNotified =
      isUnopened && knownDraw !== undefined && (await showDrawnNotification(services, group));
    newDraws[group.id] = { drawId: group.drawId, hasBanner: isUnopened && !isNotified };
  }

  const entries = Object.entries({ ...store.getState().knownDraws, ...newDraws });
  await store.updateState({
    knownDraws: Object.fromEntries(
      entries.filter(([groupId]) => joinedGroups.some(({ id }) => id === groupId)),
    ),
  });
}

/** Returns the groups whose draw is unopened and was announced by no notification. */
export function getBannerGroups(groups: readonly Group[], knownDraws: KnownDraws): Group[] {
  return groups.filter((group) => knownDraws[group.id]?.hasBanner && hasUnopenedMatch(group));
}
