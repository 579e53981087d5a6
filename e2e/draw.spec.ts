import type { Page } from '@playwright/test';

import {
  confirmDraw,
  dragRow,
  expectDrawnHeading,
  FAMILIES,
  openExclusions,
  selectNames,
} from './support/draw';
import { expect, test } from './support/fixtures';
import { drawNames, openSeededGroup } from './support/groups';
import {
  getButton,
  getText,
  openGroup,
  restartApp,
  tapButton,
  tapSheetButton,
} from './support/phone';

const THREE_NAMES = ['Ana', 'Ben', 'Chloé'];

function readGroup(page: Page, groupId: string) {
  return page.evaluate(
    async (id) => (await giftwinkDev.repositories.groups.getGroup(id))!,
    groupId,
  );
}

/** Returns the stored receiver's name for each giver's name. */
async function readMatches(page: Page, groupId: string): Promise<Record<string, string>> {
  return page.evaluate(async (id) => {
    const { groups } = giftwinkDev.repositories;
    const { participants } = (await groups.getGroup(id))!;
    const entries = participants.map(async (giver) => [
      giver.name,
      (await groups.getMatch(id, giver.id)).receiver.name,
    ]);
    return Object.fromEntries(await Promise.all(entries));
  }, groupId);
}

async function addExclusions(page: Page, names: string[]) {
  await tapButton(page, 'Keep people apart');
  await selectNames(page, names);
  await tapButton(page, 'Keep apart');
}

test('acceptance check 2: each of 3 participants gets one distinct receiver other than themselves', async ({
  page,
}) => {
  const { id } = await openSeededGroup(page, { names: THREE_NAMES });
  await confirmDraw(page);
  await expectDrawnHeading(page);

  const matches = await readMatches(page, id);
  expect(Object.values(matches).sort()).toEqual(THREE_NAMES);
  for (const name of THREE_NAMES) expect(matches[name]).not.toBe(name);

  await tapButton(page, 'Pass the phone');
  await expect(getButton(page, 'Ana, not seen yet')).toBeVisible();
});

test('acceptance check 3: an impossible draw is explained and the status stays setup', async ({
  page,
}) => {
  const { id } = await openExclusions(page, { names: THREE_NAMES });
  await addExclusions(page, ['Ana', 'Ben']);
  await addExclusions(page, ['Ana', 'Chloé']);
  await expect(getText(page, 'Kept apart · 2 pairs')).toBeVisible();
  await tapButton(page, 'Back');
  await tapButton(page, 'Draw names');

  const sheet = page.getByRole('dialog');
  await expect(getText(sheet, 'These exclusions make a draw impossible')).toBeVisible();
  await expect(getText(sheet, /^Ana is the hardest to match/)).toBeVisible();
  await expect(getButton(sheet, 'Draw now')).toBeHidden();
  expect((await readGroup(page, id)).status).toBe('setup');
});

test('acceptance check 4: an excluded couple is never matched in 50 draws', async ({ page }) => {
  const { id } = await openExclusions(page, { names: [...THREE_NAMES, 'Dev'] });
  await addExclusions(page, ['Ana', 'Ben']);
  await expect(getText(page, 'Kept apart · 1 pair')).toBeVisible();

  const drawIds = new Set();
  for (let drawIndex = 0; drawIndex < 50; drawIndex++) {
    await drawNames(page, id);
    drawIds.add((await readGroup(page, id)).drawId);
    const matches = await readMatches(page, id);
    expect([matches.Ana, matches.Ben].sort()).toEqual(['Chloé', 'Dev']);
  }
  expect(drawIds.size).toBe(50);
});

test('a double tap on "Draw now" draws once', async ({ page }) => {
  const { id } = await openSeededGroup(page, {});
  await tapButton(page, 'Draw names');
  await getButton(page, 'Draw now').dblclick();
  await expectDrawnHeading(page);
  expect(await readGroup(page, id)).toMatchObject({ status: 'drawn', isRedrawn: false });
});

test('a confirmed redraw replaces the draw', async ({ page }) => {
  const { id, drawId } = await openSeededGroup(page, { isDrawn: true });
  await tapButton(page, 'More');
  await tapSheetButton(page, /^Redraw/);
  await tapSheetButton(page, 'Redraw');
  await expectDrawnHeading(page);
  expect((await readGroup(page, id)).drawId).not.toBe(drawId);
});

test('the suggested removal makes an impossible draw possible', async ({ page }) => {
  await openSeededGroup(page, {
    names: [...THREE_NAMES, 'Dev', 'Elif'],
    households: [THREE_NAMES],
  });
  await tapButton(page, 'Draw names');
  await expect(getText(page, /^Ana, Ben and Chloé can only give to Dev and Elif\./)).toBeVisible();
  await tapSheetButton(page, 'Remove that exclusion');
  await expect(getText(page, '2 pairs kept apart')).toBeVisible();
  await confirmDraw(page);
  await expectDrawnHeading(page);
});

test('households of 3 and 4 take two steps and survive a restart', async ({ page }) => {
  const family = ['Dev', 'Elif', 'Farid', 'Greta'];
  const { name } = await openExclusions(page, { names: [...THREE_NAMES, ...family, 'Hugo'] });
  await addExclusions(page, THREE_NAMES);
  await addExclusions(page, family);
  await expect(getText(page, 'Kept apart · 9 pairs')).toBeVisible();
  await expect(getText(page, 'A draw is possible')).toBeVisible();

  await restartApp(page);
  await openGroup(page, name);
  await expect(getText(page, '9 pairs kept apart')).toBeVisible();
});

test('a swipe removes a pair and Undo restores it', async ({ page }) => {
  await openExclusions(page, { households: [['Ana', 'Ben']] });
  await dragRow(page, 'Ana and Ben', 160);
  await page.mouse.up();
  await expect(getText(page, 'Anyone can draw anyone')).toBeVisible();
  await tapButton(page, 'Undo');
  await expect(getText(page, 'Ana and Ben')).toBeInViewport({ ratio: 1 });
});

test('a swiped row returns if the removal fails', async ({ page }) => {
  await openExclusions(page, { households: [['Ana', 'Ben']] });
  await page.evaluate(() =>
    giftwinkDev.controls.setState({ databaseFault: { statements: 'writes', effect: 'fail' } }),
  );
  await dragRow(page, 'Ana and Ben', 160);
  await page.mouse.up();
  await expect(page.getByRole('alert')).toContainText('nothing was changed');
  await expect(getText(page, 'Ana and Ben')).toBeInViewport({ ratio: 1 });
});

test('deleting a participant removes their exclusions', async ({ page }) => {
  const { id, participants } = await openExclusions(page, { households: [THREE_NAMES] });
  await page.evaluate(
    (ids) => giftwinkDev.repositories.groups.deleteParticipant(ids.id, ids.participantId),
    { id, participantId: participants[0]!.id },
  );
  await expect(getText(page, 'Kept apart · 1 pair')).toBeVisible();
  await expect(getText(page, 'Ben and Chloé')).toBeVisible();
});

test('a group of 300 with 2,100 pairs is searchable and virtualized', async ({ page }) => {
  await openExclusions(page, { names: FAMILIES.flat(), households: FAMILIES });
  await tapButton(page, 'Keep people apart');
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(100);

  const searchField = page.getByRole('textbox', { name: 'Search names' });
  await searchField.fill('chloe t');
  await selectNames(page, ['Chloé Tran']);
  await searchField.fill('omar shah');
  await selectNames(page, ['Omar Shah']);
  await tapButton(page, 'Keep apart');

  await expect(getText(page, 'Kept apart · 2,101 pairs')).toBeVisible();
  await searchField.fill('omar shah');
  await expect(getText(page, 'Omar Shah and Chloé Tran')).toBeVisible();
});

test('the picker names the limit of 10,000 exclusions', async ({ page }) => {
  const names = FAMILIES.flat().slice(0, 161);
  // 9,870 + 120 + 6 = 9,996 pairs.
  const households = [names.slice(0, 141), names.slice(141, 157), names.slice(157)];
  await openSeededGroup(page, { names: ['A', 'B', 'C', 'D', ...names], households });
  await tapButton(page, /^Exclusions/);
  await tapButton(page, 'Keep people apart');
  await selectNames(page, ['A', 'B', 'C', 'D']);
  await expect(getText(page, /up to 10,000 exclusions/)).toBeVisible();
  await expect(getButton(page, 'Keep apart')).toBeDisabled();
});
