import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { seedGroup } from './support/groups';
import {
  getButton,
  openApp,
  openGroup,
  restartApp,
  tapButton,
  tapSheetButton,
} from './support/phone';

test.use({ timezoneId: 'Europe/Berlin' });

function setNow(page: Page, localTime: string) {
  return page.evaluate((time) => giftwinkDev.controls.setNow(time), localTime);
}

function getStandInState(page: Page) {
  return page.evaluate(() => giftwinkDev.controls.getState());
}

async function getNextReminderTime(page: Page) {
  return (await getStandInState(page)).scheduledNotifications[0]?.fireAt;
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await setNow(page, '2027-12-01T08:00');
  await seedGroup(page, { names: ['Ana', 'Ben', 'Chloé'] });
  await expect.poll(() => getNextReminderTime(page)).toBe('2027-12-01T17:00:00.000Z');
});

test('acceptance check 11: one reminder fires at 09:00 that day, and none after the draw', async ({
  page,
}) => {
  await tapButton(page, 'Settings');
  await tapButton(page, /^Reminder time/);
  await page.getByLabel('Time', { exact: true }).fill('09:00');
  await tapSheetButton(page, 'Done');
  await expect.poll(() => getNextReminderTime(page)).toBe('2027-12-01T08:00:00.000Z');

  await setNow(page, '2027-12-01T08:50');
  expect((await getStandInState(page)).shownNotifications).toEqual([]);
  await setNow(page, '2027-12-01T09:00');
  await restartApp(page);
  await setNow(page, '2027-12-01T23:00');
  expect((await getStandInState(page)).shownNotifications).toMatchObject([
    { title: 'Cousins', body: 'Your group is waiting: invite friends or draw names.' },
  ]);

  await openGroup(page, 'Cousins');
  await tapButton(page, 'Draw names');
  await tapSheetButton(page, 'Draw now');
  await expect.poll(() => getNextReminderTime(page)).toBeUndefined();
  await setNow(page, '2027-12-10T12:00');
  expect((await getStandInState(page)).shownNotifications).toHaveLength(1);
});

test('tapping the reminder opens its group', async ({ page }) => {
  await setNow(page, '2027-12-01T18:00');
  await page.getByTestId('system-notification').click();
  await expect(getButton(page, 'Draw names')).toBeVisible();
});

test('switching the reminder off cancels it and survives a restart', async ({ page }) => {
  const reminderSwitch = page.getByRole('switch', { name: 'Daily reminder' });
  await tapButton(page, 'Settings');
  await reminderSwitch.click();
  await expect.poll(() => getNextReminderTime(page)).toBeUndefined();
  // Transactions run in order, so this one resolves after the setting is committed.
  await page.evaluate(() => giftwinkDev.repositories.groups.listGroups());

  await restartApp(page);
  await tapButton(page, 'Settings');
  await expect(reminderSwitch).not.toBeChecked();
});
