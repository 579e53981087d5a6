import { FAMILIES } from '../support/draw';
import { test } from '../support/fixtures';
import { seedGroup, SIX_NAMES } from '../support/groups';
import { getField, openApp, openGroup, tapButton, tapSheetButton } from '../support/phone';
import { captureScreen } from './captureScreen';
import { LONGEST_GROUP_NAME, LONGEST_NAME, LONGEST_WISH } from './samples';

test.beforeEach(({ page }) => openApp(page));

test('group editor', async ({ page }) => {
  await tapButton(page, 'New group');
  await getField(page, 'Group name').fill('Flat 4B');
  await captureScreen(page, 'editor');

  await page.getByRole('radio', { name: 'Own phones' }).click();
  await getField(page, 'Group name').fill(`${LONGEST_GROUP_NAME}ival`);
  await getField(page, 'Budget').fill('20-30');
  await tapButton(page, 'Create group');
  await captureScreen(page, 'editor-errors');

  await tapButton(page, 'Back');
  await captureScreen(page, 'editor-discard');
});

test('group editor with a date past the 90-day limit', async ({ page }) => {
  await seedGroup(page, { names: SIX_NAMES, daysUntilExchange: 120, revealStyle: 'fireside' });
  await openGroup(page, 'Cousins');
  await tapButton(page, 'More');
  await tapSheetButton(page, 'Edit group');
  await captureScreen(page, 'editor-edit');
  await tapButton(page, 'Save');
  await captureScreen(page, 'editor-early-deletion');
});

test('group without names', async ({ page }) => {
  await seedGroup(page, { revealStyle: 'frost' });
  await openGroup(page, 'Cousins');
  await captureScreen(page, 'group-empty');

  await getField(page, 'Add a name').fill(
    `1. Ana\n2. Ben\n3. Chloé\n4. ana\n5. ${LONGEST_NAME}hausen\n6. Dev`,
  );
  await captureScreen(page, 'group-pasted-list');
});

test('group before the draw', async ({ page }) => {
  await seedGroup(page, {
    revealStyle: 'northernLights',
    names: SIX_NAMES.slice(0, 4),
    households: [['Ana', 'Ben']],
  });
  await openGroup(page, 'Cousins');
  await captureScreen(page, 'group');

  await tapButton(page, 'More');
  await captureScreen(page, 'group-menu');
  await tapSheetButton(page, 'Delete group');
  await captureScreen(page, 'group-delete');
  await tapSheetButton(page, 'Cancel');

  await getField(page, 'Add a name').fill('ANA');
  await page.keyboard.press('Enter');
  await captureScreen(page, 'group-duplicate-name');
});

test('large group before the draw', async ({ page }) => {
  await seedGroup(page, { revealStyle: 'fireside', names: FAMILIES.flat().slice(0, 60) });
  await openGroup(page, 'Cousins');
  await getField(page, 'Add a name').fill('Zoe\n');
  await captureScreen(page, 'group-large');
});

test('drawn group with the longest names', async ({ page }) => {
  const names = [LONGEST_NAME, '李明', 'Jörg (Süd)', ...SIX_NAMES, 'Gus', 'Hana', 'Ivo', 'Jo'];
  await seedGroup(page, {
    name: LONGEST_GROUP_NAME,
    budgetAmount: 9999.5,
    currency: 'CHF',
    revealStyle: 'golden',
    names,
    households: [names.slice(0, 5)],
    isDrawn: true,
    seenNames: [LONGEST_NAME, 'Ana'],
  });
  await openGroup(page, LONGEST_GROUP_NAME);
  await captureScreen(page, 'group-drawn-longest');
  await page.getByTestId('participant-Dev').scrollIntoViewIfNeeded();
  await captureScreen(page, 'group-scrolled');
});

test('participant editor and wish list', async ({ page }) => {
  await seedGroup(page, { names: SIX_NAMES });
  await openGroup(page, 'Cousins');
  await page.getByTestId('participant-Chloé').click();
  await captureScreen(page, 'participant');

  await tapButton(page, /^Wish list/);
  await tapSheetButton(page, 'Yes, I’m Chloé');
  await captureScreen(page, 'wishes-empty');

  await getField(page, 'Add a wish').fill(
    `Wool socks, size 43\nAnything with ginger\n${LONGEST_WISH}\nTea`,
  );
  await getField(page, 'Add a wish').fill(`${LONGEST_WISH}, or a hat`);
  await captureScreen(page, 'wishes-longest');

  await getField(page, 'Add a wish').fill('');
  await tapButton(page, 'Remove wish 3');
  await captureScreen(page, 'wishes-undo');
});

test('wish list after the exchange date', async ({ page }) => {
  await seedGroup(page, {
    names: SIX_NAMES,
    daysUntilExchange: 0,
    isDrawn: true,
    wishes: { Ana: ['Wool socks', 'Tea'] },
  });
  await page.evaluate(() => giftwinkDev.controls.setState({ clockOffsetMs: 86_400_000 }));
  await openGroup(page, 'Cousins');
  await page.getByTestId('participant-Ana').click();
  await tapButton(page, /^Wish list/);
  await tapSheetButton(page, 'Yes, I’m Ana');
  await captureScreen(page, 'wishes-closed');
});
