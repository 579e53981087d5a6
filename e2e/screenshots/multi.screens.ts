import type { Page } from '@playwright/test';

import { claimName, drawNames, seedGroup } from '../support/groups';
import { getField, getText, openApp, openGroup, tapButton, tapSheetButton } from '../support/phone';
import { expect, test } from '../support/server';
import { captureScreen } from './captureScreen';

const STUDIO_PARTY = {
  name: 'Studio party',
  mode: 'multi',
  revealStyle: 'candyCane',
  organizerName: 'Mia',
  names: ['Noah', 'Lea', 'Arjun', 'Kim', 'Sofia'],
} as const;

async function enterCode(page: Page, code: string | null) {
  await tapButton(page, 'Join with code');
  await getField(page, 'Join code').fill(code ?? '');
}

test.beforeEach(({ page, server }) => openApp(page, server.url));

test('join', async ({ page, context }) => {
  await enterCode(page, 'K7M');
  await captureScreen(page, 'join');

  await getField(page, 'Join code').fill('K7M4XP');
  await expect(getText(page, 'Group not found')).toBeVisible();
  await captureScreen(page, 'join-not-found');

  await page.route('**/groups/by-code/*', (route) =>
    route.fulfill({ status: 429, json: { code: 'rate_limited', message: '', field: null } }),
  );
  await tapButton(page, 'Join');
  await expect(getText(page, 'Too many attempts')).toBeVisible();
  await captureScreen(page, 'join-too-many-attempts');

  await tapButton(page, 'Scan QR code');
  await expect(getText(page, 'Scan the QR code')).toBeVisible();
  await page.evaluate(() => giftwinkDev.controls.scanQrCode('https://example.com'));
  await captureScreen(page, 'join-scanner');

  await tapButton(page, 'Type the code');
  await page.evaluate(() =>
    giftwinkDev.controls.setState({ permissions: { camera: 'denied', notifications: 'granted' } }),
  );
  await tapButton(page, 'Scan QR code');
  await context.setOffline(true);
  await captureScreen(page, 'join-offline-camera-denied');
});

test('organizer', async ({ page, server, createPhone }) => {
  const group = await seedGroup(page, STUDIO_PARTY);
  const [member, latecomer] = [await createPhone(), await createPhone()];
  await openApp(member, server.url);
  await claimName(member, group.joinCode, 'Noah');
  await openGroup(page, group.name);
  await captureScreen(page, 'organizer');

  await tapButton(page, /^Invite/);
  await captureScreen(page, 'invite');
  await tapButton(page, 'Back');

  await openApp(latecomer, server.url);
  await enterCode(latecomer, group.joinCode);
  await tapButton(latecomer, 'I’m not listed');
  await getField(latecomer, 'Your name').fill('Zoe');
  await captureScreen(latecomer, 'claim-not-listed');
  await tapButton(latecomer, 'Send request');
  await expect(getText(latecomer, 'Withdraw request')).toBeVisible();
  await captureScreen(latecomer, 'member-request-pending');
  await captureScreen(page, 'organizer-join-request');
  await tapButton(page, 'Decline Zoe');
  await expect(latecomer.getByRole('heading', { name: 'Request declined' })).toBeVisible();
  await captureScreen(latecomer, 'member-request-declined');

  await page.getByTestId('participant-Noah').click();
  await captureScreen(page, 'organizer-participant');
  await tapButton(page, /^Release name/);
  await captureScreen(page, 'organizer-release');
  await openGroup(member, group.name);
  await tapSheetButton(page, /^New phone/);
  await expect(getText(member, 'Your name was released')).toBeVisible();
  await captureScreen(member, 'member-released');
});

test('member', async ({ page, context, server, createPhone }) => {
  const organizer = await createPhone();
  await openApp(organizer, server.url);
  const group = await seedGroup(organizer, STUDIO_PARTY);
  await page.evaluate(() =>
    giftwinkDev.controls.setState({ permissions: { camera: 'granted', notifications: 'denied' } }),
  );

  await enterCode(page, group.joinCode);
  await expect(getText(page, 'Who are you?')).toBeVisible();
  await captureScreen(page, 'claim');
  await tapButton(page, 'Lea');
  await tapSheetButton(page, 'Yes, I’m Lea');
  await expect(getText(page, 'You’re in, Lea!')).toBeVisible();
  await captureScreen(page, 'welcome');
  await tapButton(page, 'Later');
  await captureScreen(page, 'member-waiting');

  await context.setOffline(true);
  await tapButton(page, 'Write my wishes');
  await getField(page, 'Add a wish').fill('A pocket sketchbook\n');
  await captureScreen(page, 'wishes-offline');
  await tapButton(page, 'Done');
  await captureScreen(page, 'member-offline');
  await context.setOffline(false);

  await drawNames(organizer, group.id);
  await expect(getText(page, 'Open my gift')).toBeVisible();
  await captureScreen(page, 'member-match-ready');
  await drawNames(organizer, group.id);
  await expect(getText(page, 'Names were redrawn')).toBeVisible();
  await captureScreen(page, 'member-redrawn');

  await tapButton(page, 'Back');
  await context.setOffline(true);
  await captureScreen(page, 'home-offline-banner');
  await context.setOffline(false);

  await openGroup(page, group.name);
  await organizer.evaluate(
    (groupId) => giftwinkDev.repositories.groups.deleteGroup(groupId),
    group.id,
  );
  await expect(getText(page, 'This group is gone')).toBeVisible();
  await captureScreen(page, 'member-group-deleted');
});
