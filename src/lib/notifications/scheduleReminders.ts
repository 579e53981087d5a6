import { getDeviceStateStore } from '@/lib/device/deviceState';
import type { ScheduledNotification, Services } from '@/lib/device/Services';
import { toCalendarDate } from '@/lib/domain/dates';
import {
  getLastFiredDate,
  getReminderSchedule,
  type Reminder,
} from '@/lib/domain/reminderSchedule';
import { formatNameList } from '@/lib/domain/text';
import type { Group } from '@/lib/domain/types';

const MAX_TITLE_NAME_COUNT = 2;

function toNotification({ fireAt, groups }: Reminder): ScheduledNotification {
  const subject = groups.length === 1 ? 'Your group is' : 'Your groups are';
  return {
    id: `reminder-${toCalendarDate(fireAt)}`,
    channel: 'reminders',
    title: formatNameList(
      groups.map(({ name }) => name),
      MAX_TITLE_NAME_COUNT,
    ),
    body: `${subject} waiting: invite friends or draw names.`,
    groupId: groups[0].id,
    fireAt: fireAt.toISOString(),
  };
}

/** Replaces the pending reminders with the schedule for `groups` and the settings. */
export async function scheduleReminders(
  { database, clock, notifications }: Services,
  groups: readonly Group[],
): Promise<void> {
  const store = getDeviceStateStore(database);
  const isPermitted = (await notifications.getPermission()) === 'granted';
  const state = await store.loadState();
  const now = clock.getNow();
  const lastReminderDate =
    getLastFiredDate(state.scheduledReminderTimes, now) ?? state.lastReminderDate;
  const reminders =
    isPermitted && state.reminderEnabled
      ? getReminderSchedule(groups, { ...state, lastReminderDate }, now).map(toNotification)
      : [];

  await notifications.replaceSchedule(reminders);
  await store.updateState({
    lastReminderDate,
    scheduledReminderTimes: reminders.map(({ fireAt }) => fireAt),
  });
}
