import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from './createNotifications';
import type { ScheduledNotification } from './Services';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expo = jest.mocked(ExpoNotifications);
const REMINDER: ScheduledNotification = {
  id: 'reminder-2027-12-01',
  channel: 'reminders',
  title: 'Cousins',
  body: 'Waiting',
  groupId: 'cousins',
  fireAt: '2027-12-01T08:00:00.000Z',
};

beforeEach(() => jest.clearAllMocks());

it('creates the channels on Android only', async () => {
  await createNotifications().requestPermission();
  expect(expo.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId)).toEqual(
    Platform.OS === 'android' ? ['draws', 'reminders'] : [],
  );
});

it('cancels the pending notifications before it schedules date triggers', async () => {
  await createNotifications().replaceSchedule([REMINDER]);
  expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: REMINDER.id,
    content: { title: 'Cousins', body: 'Waiting', sound: true, data: { groupId: 'cousins' } },
    trigger: { type: 'date', date: new Date(REMINDER.fireAt), channelId: 'reminders' },
  });
  expect(expo.cancelAllScheduledNotificationsAsync.mock.invocationCallOrder[0]).toBeLessThan(
    expo.scheduleNotificationAsync.mock.invocationCallOrder[0]!,
  );
});

it('registers an unchanged schedule again only after a failure', async () => {
  const notifications = createNotifications();
  expo.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Rejected trigger'));
  await expect(notifications.replaceSchedule([REMINDER])).rejects.toThrow('Rejected trigger');
  await notifications.replaceSchedule([REMINDER]);
  await notifications.replaceSchedule([REMINDER]);
  expect(expo.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
});

it('reports and clears the tap that launched the app', () => {
  expo.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { groupId: 'cousins' } } } },
  } as never);
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([['cousins']]);
  expect(expo.clearLastNotificationResponse).toHaveBeenCalled();
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission response %j to %s', async (response, expectedStatus) => {
  expo.getPermissionsAsync.mockResolvedValueOnce(response as never);
  expect(await createNotifications().getPermission()).toBe(expectedStatus);
});
