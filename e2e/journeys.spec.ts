import { randomBytes, randomUUID } from 'node:crypto';

import { confirmDraw, expectDrawnHeading, FAMILIES, selectNames } from './support/draw';
import {
  chooseGroupOption,
  enterJoinCode,
  expect,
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
import { holdGift, revealOwnMatch, startReveal } from './support/reveal';

test.describe.configure({ timeout: 600_000 });

test('a family of 15 in three households draws and reveals on one phone', async ({ page }) => {
  const households = [
    ['Ana', 'Ben', 'Chloé', 'Dev', 'Elif', 'Farid', 'Greta'],
    ['Hugo', 'Imani', 'Jonas', 'Keiko', 'Luis'],
    ['Mara', 'Nils', 'Omar'],
  ];
  const names = households.flat();
  await openApp(page);
  await tapButton(page, 'New group');
  await getField(page, 'Group name').fill('Okafor family');
  await tapButton(page, 'Create group');
  await typeNames(page, names);

  await tapButton(page, /^Exclusions/);
  for (const household of households) {
    await tapButton(page, 'Keep people apart');
    await selectNames(page, household);
    await tapButton(page, 'Keep apart');
    // The picker closes itself after the write. Until then, Back would only close the picker.
    await expect(getButton(page, 'Keep people apart')).toBeVisible();
  }
  await tapButton(page, 'Back');
  await confirmDraw(page);
  await tapButton(page, 'Pass the phone');

  const receiverNames = [];
  for (const household of households) {
    for (const name of household) {
      await getField(page, 'Search names').fill(name);
      await startReveal(page, name);
      receiverNames.push(await holdGift(page));
      expect(household).not.toContain(receiverNames.at(-1));
      await tapButton(page, 'Hide and pass on');
      await tapButton(page, /^(Next person|Finish)$/);
    }
  }
  expect(receiverNames.sort()).toEqual(names);
  await expectText(page, /^Everyone has seen/);
});

/** Claims every unclaimed name except `keptName` over HTTP, each with a secret of its own. */
async function claimOtherNames(serverUrl: string, joinCode: string, keptName: string) {
  const preview = await (await fetch(`${serverUrl}/groups/by-code/${joinCode}`)).json();
  for (const { id, name } of preview.unclaimedParticipants) {
    if (name === keptName) continue;
    const response = await fetch(`${serverUrl}/groups/${preview.id}/claim`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${randomBytes(32).toString('hex')}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify({ joinCode, participantId: id, deviceId: randomUUID() }),
    });
    expect(response.ok).toBe(true);
  }
}

test('an office of 60 recovers from a wrong claim, a latecomer and a redraw', async ({
  page,
  server,
  launchPhone,
}) => {
  const colleagues = FAMILIES.flat().slice(0, 58);
  await openApp(page, server.url);
  await tapButton(page, 'New group');
  await getField(page, 'Group name').fill('Office');
  await page.getByRole('radio', { name: 'Own phones' }).click();
  await getField(page, 'Your name').fill('Pat');
  await tapButton(page, 'Create group');
  await getField(page, 'Add a name').fill(colleagues.join('\n'));
  await tapButton(page, 'Add 58 people');
  const joinCode = (await getButton(page, /^Invite/).getAttribute('aria-label'))!.slice(-6);

  const member = await launchPhone();
  await test.step('a wrong claim is released by the organizer', async () => {
    await enterJoinCode(member, joinCode);
    await getField(member, 'Search names').fill('ben b');
    await pickName(member, 'Ben Baker');
    await tapButton(member, 'Later');
    await getField(page, 'Search names').fill('ben b');
    await page.getByTestId('participant-Ben Baker').click();
    await tapButton(page, /^Release name/);
    await tapSheetButton(page, /^Wrong person/);
    await tapButton(page, 'Done');
    await tapButton(member, 'Pick my name');
    await claimOtherNames(server.url, joinCode, 'Ben Adler');
    await pickName(member, 'Ben Adler');
    await tapButton(member, 'Later');
  });

  const latecomer = await launchPhone();
  await test.step('a latecomer is approved', async () => {
    await enterJoinCode(latecomer, joinCode);
    await tapButton(latecomer, 'I’m not listed');
    await getField(latecomer, 'Your name').fill('Zoe');
    await tapButton(latecomer, 'Send request');
    await tapButton(page, 'Approve Zoe');
    await expectText(page, '60 of 60 joined');
  });

  await confirmDraw(page);
  await expectDrawnHeading(page);
  expect([...colleagues, 'Pat']).toContain(await revealOwnMatch(latecomer));
  await revealOwnMatch(member);

  await test.step('a redraw reaches the members', async () => {
    await tapButton(page, 'Open my gift');
    await tapButton(page, 'Close');
    await chooseGroupOption(page, 'Redraw');
    await tapSheetButton(page, 'Redraw');
    await expectText(member, 'Names were redrawn');
    expect(await revealOwnMatch(member)).not.toBe('Ben Adler');
  });
});
