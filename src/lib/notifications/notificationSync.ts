import type { Services } from '@/lib/device/Services';
import { getRepositories } from '@/lib/groups/getRepositories';
import { memoizeByIdentity } from '@/lib/memoizeByIdentity';
import { createTaskQueue } from '@/lib/storage/createTaskQueue';

import { announceDraws, isJoinedGroup } from './announceDraws';
import { registerPushTokens, requestReminderPermission } from './requestPermissions';
import { scheduleReminders } from './scheduleReminders';

interface NotificationSync {
  /** Synchronizes reminders, draw announcements and the background task with stored groups. */
  syncNotifications(): Promise<void>;
  /** Shows the permission prompt if a new group or claim requires it. Foreground only. */
  requestPermissions(): Promise<void>;
}

function createNotificationSync(services: Services): NotificationSync {
  const { groups, memberships } = getRepositories(services);
  // Separate queues: an unanswered prompt must not delay a cancellation.
  const enqueueSync = createTaskQueue();
  const enqueueRequest = createTaskQueue();

  function syncNotifications(): Promise<void> {
    return enqueueSync(async () => {
      const storedGroups = await groups.listGroups();
      const results = await Promise.allSettled([
        announceDraws(services, storedGroups),
        scheduleReminders(services, storedGroups),
        services.backgroundTask.setEnabled(storedGroups.some(isJoinedGroup)),
      ]);
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
    });
  }

  function requestPermissions(): Promise<void> {
    return enqueueRequest(async () => {
      const storedGroups = await groups.listGroups();
      const previousPermission = await services.notifications.getPermission();
      await requestReminderPermission(services, storedGroups);
      await registerPushTokens(services, memberships, storedGroups);
      const permission = await services.notifications.getPermission();
      if (permission !== previousPermission) await syncNotifications();
    });
  }

  return { syncNotifications, requestPermissions };
}

/** Returns the one instance for `services`, which the views and the background task share. */
export const getNotificationSync = memoizeByIdentity(createNotificationSync);

/** The background task: refetches the groups and announces any new draw. */
export async function checkForDraws(services: Services): Promise<void> {
  await getRepositories(services).sync.syncGroups();
  await getNotificationSync(services).syncNotifications();
}
