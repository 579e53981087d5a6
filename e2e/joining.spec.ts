import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';

import { claimName, drawNames } from './support/groups';
import {
  addWish,
  chooseGroupOption,
  enterJoinCode,
  expect,
  expectGroupRemoved,
  expectText,
  pickName,
  test,
} from './support/multiMode';
import {
  getButton,
  getField,
  openApp,
  tapButton,
  tapSheetButton,
  typeNames,
} from './support/phone';

const MAX_CLAIM_DELAY_MS = 5000;

async function decodeQrCode(page: Page) {
  const screenshot = await page.screenshot();
  const { data, info } = await sharp(screenshot)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

async function sendJoinRequest(page: Page, joinCode: string, name: string) {
  await enterJoinCode(page, joinCode);
  await tapButton(page, 'I’m not listed');
  await getField(page, 'Your name').fill(name);
  await tapSheetButton(page, 'Send request');
  await expectText(page, 'Waiting for approval');
}

test('acceptance check 6: a name claimed on a second phone shows as claimed within 5 s', async ({
  page,
  server,
  launchPhone,
}) => {
  await openApp(page, server.url);
  await tapButton(page, 'New group');
  await getField(page, 'Group name').fill('Cousins');
  await page.getByRole('radio', { name: 'Own phones' }).click();
  await getField(page, 'Your name').fill('Ana');
  await tapButton(page, 'Create group');
  await typeNames(page, ['Ben', 'Cleo']);
  const [group] = await page.evaluate(() => giftwinkDev.repositories.groups.listGroups());
  await expect(page.getByTestId('participant-Ben')).toContainText('Not joined');
  const ben = await launchPhone();

  await enterJoinCode(ben, group!.joinCode!.toLowerCase());
  await pickName(ben, 'Ben');

  await expect(page.getByTestId('participant-Ben')).toContainText('Joined', {
    timeout: MAX_CLAIM_DELAY_MS,
  });
  await expect(page.getByTestId('participant-Cleo')).toContainText('Not joined');
  await expectText(ben, 'You’re in, Ben!');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the QR code in ${colorScheme} mode decodes to the join code`, async ({
    page,
    openOrganizerGroup,
  }) => {
    await page.emulateMedia({ colorScheme });
    const { joinCode } = await openOrganizerGroup();

    await tapButton(page, /^Invite/);

    await expect.poll(() => decodeQrCode(page)).toBe(joinCode);
  });
}

test('a scanned code leads to a claim, which the invite counts live', async ({
  page,
  openOrganizerGroup,
  launchPhone,
}) => {
  const { joinCode } = await openOrganizerGroup();
  await tapButton(page, /^Invite/);
  await expectText(page, '1 of 3 joined');
  const ben = await launchPhone();

  await tapButton(ben, 'Join with code');
  await tapButton(ben, 'Scan QR code');
  await expectText(ben, 'Scan the QR code');
  await ben.evaluate((text) => giftwinkDev.controls.scanQrCode(text), joinCode);
  await pickName(ben, 'Ben');

  await expectText(page, '2 of 3 joined');
});

test('an unknown code shows "Group not found"', async ({ page, server }) => {
  await openApp(page, server.url);

  await enterJoinCode(page, 'ZZZZZZ');

  await expectText(page, 'Group not found');
});

test('the second claim of a name shows "Already claimed" and refreshes the list', async ({
  openOrganizerGroup,
  launchPhone,
}) => {
  const { joinCode } = await openOrganizerGroup();
  const [firstPhone, secondPhone] = [await launchPhone(), await launchPhone()];
  await enterJoinCode(secondPhone, joinCode);
  await tapButton(secondPhone, 'Ben');
  await claimName(firstPhone, joinCode, 'Ben');

  await tapSheetButton(secondPhone, 'Yes, I’m Ben');

  await expectText(secondPhone, /^Already claimed/);
  await expect(getButton(secondPhone, 'Ben')).toBeHidden();
  await pickName(secondPhone, 'Cleo');
  await expectText(secondPhone, 'You’re in, Cleo!');
});

test('after a wrong claim the phone picks the right name and keeps its wishes', async ({
  page,
  server,
  openOrganizerGroup,
  launchMember,
}) => {
  const { groupId, joinCode } = await openOrganizerGroup();
  const cleo = await launchMember(joinCode, 'Ben');
  await tapButton(cleo, 'Write my wishes');
  await addWish(cleo, 'Wool socks');
  await expectText(cleo, 'Saved');
  await tapButton(cleo, 'Done');

  await page.getByTestId('participant-Ben').click();
  await tapButton(page, /^Release name/);
  await tapSheetButton(page, /^Wrong person/);
  await expectText(cleo, 'Your name was released');
  await tapButton(cleo, 'Pick my name');
  await pickName(cleo, 'Cleo');
  await tapButton(cleo, 'Write my wishes');

  await expect(getField(cleo, 'Wish 1')).toHaveValue('Wool socks');
  const sql = `SELECT name, wish_items FROM participants WHERE group_id = $1 AND wish_items <> '{}'`;
  expect(await server.runQuery(sql, [groupId])).toEqual([
    { name: 'Cleo', wish_items: ['Wool socks'] },
  ]);
});

test('a member who leaves before the draw releases their name', async ({
  page,
  openOrganizerGroup,
  launchMember,
}) => {
  const { joinCode } = await openOrganizerGroup();
  const ben = await launchMember(joinCode, 'Ben');
  await expectText(page, '2 of 3 joined');

  await chooseGroupOption(ben, 'Leave group');
  await tapSheetButton(ben, 'Leave group');

  await expectText(page, '1 of 3 joined');
  await expectGroupRemoved(ben);
});

test('an unlisted person becomes a member once the organizer approves', async ({
  page,
  openOrganizerGroup,
  launchPhone,
}) => {
  const { joinCode } = await openOrganizerGroup();
  const dev = await launchPhone();
  await sendJoinRequest(dev, joinCode, 'Dev');

  await tapButton(page, 'Approve Dev');

  await expect(page.getByTestId('participant-Dev')).toContainText('Joined');
  await expectText(dev, 'Dev (you)');
});

test('the draw declines a pending request, and "I’m not listed" then says why', async ({
  page,
  openOrganizerGroup,
  launchPhone,
}) => {
  const { groupId, joinCode } = await openOrganizerGroup();
  const dev = await launchPhone();
  await sendJoinRequest(dev, joinCode, 'Dev');

  await drawNames(page, groupId);

  await expectText(dev, 'Request declined');
  await tapButton(dev, 'Pick my name');
  await expect(getButton(dev, 'Names have been drawn')).toBeDisabled();
});
