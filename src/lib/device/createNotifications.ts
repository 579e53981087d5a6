import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { getPermissionStatus } from './getPermissionStatus';
import type { LocalNotification, Notifications } from './Services';

/** Android lists the channels by name in its settings, where each can be muted. */
const CHANNELS: Record<LocalNotification['channel'], ExpoNotifications.NotificationChannelInput> = {
  draws: { name: 'Names drawn', importance: ExpoNotifications.AndroidImportance.HIGH },
  reminders: { name: 'Daily reminder', importance: ExpoNotifications.AndroidImportance.DEFAULT },
};

/** Idempotent. Android 13 shows its permission prompt only after a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [channelId, channel] of Object.entries(CHANNELS)) {
    await ExpoNotifications.setNotificationChannelAsync(channelId, channel);
  }
}

function scheduleNotification(
  { id, title, body, groupId }: LocalNotification,
  trigger: ExpoNotifications.NotificationTriggerInput,
): Promise<string> {
  return ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { groupId } },
    trigger,
  });
}

export function createNotifications(): Notifications {
  // Without a handler, a notification that arrives in the foreground is discarded.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  /** The schedule that this process last registered in full, as JSON. */
  let registeredSchedule: string | null = null;

  return {
    getPermission: async () => getPermissionStatus(await ExpoNotifications.getPermissionsAsync()),

    async requestPermission() {
      await createChannels();
      const response = await ExpoNotifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
        android: {},
      });
      return response.granted;
    },

    async showNotification(notification) {
      await createChannels();
      await scheduleNotification(notification, { channelId: notification.channel });
    },

    async replaceSchedule(notifications) {
      // An unchanged schedule is skipped: a suspension midway would leave it partly canceled.
      const schedule = JSON.stringify(notifications);
      if (schedule === registeredSchedule) return;
      registeredSchedule = null;
      await createChannels();
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await Promise.all(
        notifications.map((notification) =>
          scheduleNotification(notification, {
            type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
            date: new Date(notification.fireAt),
            channelId: notification.channel,
          }),
        ),
      );
      registeredSchedule = schedule;
    },

    subscribeToTaps(listener) {
      function handleResponse(response: ExpoNotifications.NotificationResponse): void {
        ExpoNotifications.clearLastNotificationResponse();
        const groupId = response.notification.request.content.data?.groupId;
        if (typeof groupId === 'string') listener(groupId);
      }

      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
