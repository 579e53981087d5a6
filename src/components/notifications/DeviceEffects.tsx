import { useEffect, useEffectEvent } from 'react';

import { useDeviceState, useDeviceStateStore } from '@/hooks/useDeviceState';
import { useGroups } from '@/hooks/useGroups';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useServices } from '@/hooks/useServices';
import type { Group } from '@/lib/domain/types';
import { getNotificationSync } from '@/lib/notifications/notificationSync';

/** Serializes the fields that notifications depend on, so that other edits cause no work. */
function getNotificationKey(groups: readonly Group[]): string {
  return JSON.stringify(
    groups.map(({ id, name, drawId, expiresAt, viewer }) => [id, name, drawId, expiresAt, viewer]),
  );
}

function logFailure(error: unknown): void {
  console.warn('Notification sync failed and runs again on the next foreground', error);
}

interface DeviceEffectsProps {
  /** Called when a notification is tapped. */
  onOpenGroup(groupId: string): void;
}

/** Keeps the OS's notifications consistent with the groups and settings. Mounted once. */
export function DeviceEffects({ onOpenGroup }: DeviceEffectsProps): null {
  const services = useServices();
  const store = useDeviceStateStore();
  const { data: groups } = useGroups();
  const notificationKey = groups && getNotificationKey(groups);
  const reminderEnabled = useDeviceState((state) => state.reminderEnabled);
  const reminderTime = useDeviceState((state) => state.reminderTime);
  // The permission, the time zone and the date can all change while the app is away.
  const isAppActive = useIsAppActive();

  useEffect(() => {
    store.loadState().catch(logFailure);
  }, [store]);

  useEffect(() => {
    if (notificationKey === undefined) return;
    const { syncNotifications, requestPermissions } = getNotificationSync(services);
    syncNotifications().catch(logFailure);
    if (isAppActive) requestPermissions().catch(logFailure);
  }, [services, notificationKey, reminderEnabled, reminderTime, isAppActive]);

  const openGroup = useEffectEvent(onOpenGroup);
  useEffect(
    () => services.notifications.subscribeToTaps((groupId) => openGroup(groupId)),
    [services],
  );

  return null;
}
