import type { LocalNotification, Notifications } from '@/lib/device/Services';

import { createPermissionGate } from './createPermissionGate';
import { getStandInTime, type StandInStore } from './standInState';

function deliverNotifications(store: StandInStore, notifications: LocalNotification[]): void {
  const { permissions, shownNotifications } = store.getState();
  if (permissions.notifications !== 'granted') return;
  store.setState({ shownNotifications: [...shownNotifications, ...notifications] });
}

export function deliverDueNotifications(store: StandInStore): void {
  const now = getStandInTime(store);
  const { scheduledNotifications } = store.getState();
  const dueNotifications = scheduledNotifications.filter(({ fireAt }) => Date.parse(fireAt) <= now);
  if (dueNotifications.length === 0) return;
  store.setState({
    scheduledNotifications: scheduledNotifications.filter(
      (entry) => !dueNotifications.includes(entry),
    ),
  });
  deliverNotifications(store, dueNotifications);
}

export function createNotificationsStandIn(store: StandInStore): Notifications {
  return {
    ...createPermissionGate(store, 'notifications'),
    showNotification: async (notification) => deliverNotifications(store, [notification]),
    async replaceSchedule(notifications) {
      deliverDueNotifications(store);
      store.setState({ scheduledNotifications: [...notifications] });
    },
    subscribeToTaps(listener) {
      function reportTap(): void {
        const { tappedGroupId } = store.getState();
        if (tappedGroupId === null) return;
        store.setState({ tappedGroupId: null });
        listener(tappedGroupId);
      }

      reportTap();
      return store.subscribe(reportTap);
    },
  };
}
