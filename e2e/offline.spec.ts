import { readdir } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { drawNames } from './support/groups';
import {
  addWish,
  disableAirplaneMode,
  enableAirplaneMode,
  enterJoinCode,
  expect,
  expectText,
  createPhoneFetch,
  expectGroupRemoved,
  restartAppOffline,
  runWhileClosed,
  GROUP_NAME,
  test,
} from './support/multiMode';
import { getButton, getField, openGroup, restartApp, tapButton } from './support/phone';
import { choosePhoto, createPortrait } from './support/photos';
import { holdGift, revealOwnMatch } from './support/reveal';
import type { TestServer } from './support/serverProcess';

/** Longer than the longest backoff. */
const RECOVERY_OPTIONS = { timeout: 30_000 };

async function readStoredBen(server: TestServer, groupId: string) {
  const [row] = await server.runQuery<{ wishItems: string[]; photoId: string | null }>(
    `SELECT wish_items AS "wishItems", photo_id AS "photoId" FROM participants
    WHERE group_id = $1 AND name = 'Ben'`,
    [groupId],
  );
  return row!;
}

async function chooseBenPhoto(page: Page) {
  await page.getByTestId('participant-Ben').click();
  await choosePhoto(page, await createPortrait(1200, 900).jpeg().toBuffer());
  await expect(getButton(page, 'Change photo')).toBeVisible();
}

test('acceptance check 12: Join in airplane mode shows "Connection needed"', async ({
  openOrganizerGroup,
  launchPhone,
}) => {
  const { joinCode } = await openOrganizerGroup();
  const ben = await launchPhone();
  await enableAirplaneMode(ben);

  await enterJoinCode(ben, joinCode);
  await tapButton(ben, 'Join');

  await expectText(ben, 'Connection needed');
  await disableAirplaneMode(ben);
  await ben.waitForFunction(() => giftwinkDev.services.connectivity.isOnline());
  await expect(getField(ben, 'Join code')).toHaveValue(joinCode);
  await tapButton(ben, 'Join');
  await expectText(ben, 'Who are you?');
});

test('an offline cold start opens the cached group, and Draw needs a connection', async ({
  page,
  openOrganizerGroup,
}) => {
  await openOrganizerGroup();

  await restartAppOffline(page);
  await openGroup(page, GROUP_NAME);

  await expect(page.getByTestId('participant-Cleo')).toBeVisible();
  await tapButton(page, 'Draw names');
  await expect(page.getByRole('dialog')).toContainText('Connection needed');
});

test('a match that was opened once opens again after an offline cold start', async ({
  page,
  openOrganizerGroup,
}) => {
  const { groupId } = await openOrganizerGroup();
  await drawNames(page, groupId);
  const expectedName = await revealOwnMatch(page);

  await restartAppOffline(page);
  await openGroup(page, GROUP_NAME);
  await tapButton(page, 'Open my gift again');

  expect(await holdGift(page)).toBe(expectedName);
});

test('a wish typed offline survives a restart and is sent on reconnect', async ({
  server,
  openOrganizerGroup,
  launchMember,
}) => {
  const { groupId, joinCode } = await openOrganizerGroup();
  const ben = await launchMember(joinCode, 'Ben');
  await enableAirplaneMode(ben);
  await tapButton(ben, 'Write my wishes');
  await addWish(ben, 'Wool socks');
  await expectText(ben, 'Waiting for connection');

  await restartAppOffline(ben);
  await openGroup(ben, GROUP_NAME);
  await expectText(ben, 'Waiting for connection');
  await disableAirplaneMode(ben);

  await expect
    .poll(() => readStoredBen(server, groupId))
    .toMatchObject({ wishItems: ['Wool socks'] });
  await expectText(ben, '1 wish');
});

test('killing the server during a photo upload and wish edits loses nothing', async ({
  page,
  server,
  openOrganizerGroup,
  launchMember,
}) => {
  const { groupId, joinCode } = await openOrganizerGroup();
  const ben = await launchMember(joinCode, 'Ben');
  await tapButton(ben, 'Write my wishes');
  await addWish(ben, 'Wool socks');
  await expect
    .poll(() => readStoredBen(server, groupId))
    .toMatchObject({ wishItems: ['Wool socks'] });
  await tapButton(ben, 'Done');

  // The lock stalls the upload inside the server, so that the kill interrupts it there.
  const releaseLock = await server.lockGroup(groupId);
  await chooseBenPhoto(ben);
  await expect.poll(server.countBlockedQueries).toBeGreaterThan(0);
  await server.runWhileStopped(async () => {
    await releaseLock();
    await tapButton(ben, /^My wish list/);
    await addWish(ben, 'Green tea');
    await expectText(ben, 'Waiting for connection');
    await restartApp(ben);
    await openGroup(ben, GROUP_NAME);
    await tapButton(ben, 'Write my wishes');
    await addWish(ben, 'A kite');
    await expectText(ben, 'Waiting for connection');
    expect(await readStoredBen(server, groupId)).toEqual({
      wishItems: ['Wool socks'],
      photoId: null,
    });
  });

  await expect
    .poll(() => readStoredBen(server, groupId), RECOVERY_OPTIONS)
    .toEqual({ wishItems: ['Wool socks', 'Green tea', 'A kite'], photoId: expect.any(String) });
  await expectText(ben, 'Saved');
  const photoOnOrganizerPhone = page.getByTestId('participant-Ben').locator('img');
  await expect(photoOnOrganizerPhone).toHaveJSProperty('naturalWidth', 512, RECOVERY_OPTIONS);
});

test('acceptance check 10: opening the app removes an expired group, whose photo is not found', async ({
  page,
  server,
  openOrganizerGroup,
}) => {
  const { groupId } = await openOrganizerGroup();
  await chooseBenPhoto(page);
  await expect.poll(async () => (await readStoredBen(server, groupId)).photoId).not.toBeNull();
  const { photoId } = await readStoredBen(server, groupId);
  const fetchPhoto = await createPhoneFetch(page);
  const photoUrl = `${server.url}/photos/${photoId}`;
  const listPhotoFiles = async () =>
    (await readdir(server.photoDirectory, { recursive: true })).join();
  expect((await fetchPhoto(photoUrl)).status).toBe(200);
  expect(await listPhotoFiles()).toContain(photoId);

  await runWhileClosed(page, () => server.expireGroup(groupId));

  await expectGroupRemoved(page);
  expect((await fetchPhoto(photoUrl)).status).toBe(404);
  await expect.poll(listPhotoFiles).not.toContain(photoId);
});
