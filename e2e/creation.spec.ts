import { expectDrawnHeading } from './support/draw';
import { expect, test } from './support/fixtures';
import { seedGroup, SIX_NAMES } from './support/groups';
import {
  getButton,
  getField,
  getText,
  openApp,
  openGroup,
  restartApp,
  tapButton,
  tapSheetButton,
  typeNames,
} from './support/phone';

test.beforeEach(({ page }) => openApp(page));

test('acceptance check 1: a fresh install shows the empty state with both buttons', async ({
  page,
}) => {
  await expect(page.getByRole('heading', { name: 'Who will you surprise?' })).toBeVisible();
  await expect(getButton(page, 'New group')).toBeVisible();
  await expect(getButton(page, 'Join with code')).toBeVisible();
});

test('a group of six is created and drawn offline in four taps', async ({ page, context }) => {
  await context.setOffline(true);
  await tapButton(page, 'New group');
  await expect(getField(page, 'Group name')).toBeFocused();
  await page.keyboard.type('Flat 4B');
  await tapButton(page, 'Create group');
  await typeNames(page, SIX_NAMES);
  await tapButton(page, 'Draw names');
  await tapSheetButton(page, 'Draw now');
  await expectDrawnHeading(page);
});

test('a list pasted from the clipboard adds everyone', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await seedGroup(page, {});
  await openGroup(page, 'Cousins');
  await expect(getField(page, 'Add a name')).toBeFocused();
  await page.evaluate(() =>
    navigator.clipboard.writeText("1. Jörg (Süd)\r\n2. O'Neil\r\n\r\n3. 李明\r\n4. <b>\r\n"),
  );
  await page.keyboard.press('ControlOrMeta+V');
  await tapButton(page, 'Add 4 people');
  await expect(page.getByTestId(/^participant-/)).toContainText([
    'Jörg (Süd)',
    "O'Neil",
    '李明',
    '<b>',
  ]);
});

test('the entry field stays in view while names are added', async ({ page }) => {
  await seedGroup(page, {});
  await openGroup(page, 'Cousins');
  await typeNames(
    page,
    Array.from({ length: 16 }, (_, index) => `Person ${index + 1}`),
  );
  await expect(getField(page, 'Add a name')).toBeInViewport({ ratio: 1 });
});

test('a group and a wish survive a restart', async ({ page }) => {
  async function openWishList() {
    await openGroup(page, 'Cousins');
    await page.getByTestId('participant-Ben').click();
    await tapButton(page, /^Wish list/);
    await tapSheetButton(page, 'Yes, I’m Ben');
  }
  await seedGroup(page, { names: SIX_NAMES });
  await openWishList();
  await getField(page, 'Add a wish').fill('Wool socks');
  await expect(getText(page, 'Saved')).toBeVisible();

  await restartApp(page);
  await openWishList();
  await expect(getField(page, 'Wish 1')).toHaveValue('Wool socks');
});

test('a sheet takes the focus and returns it when it closes', async ({ page }) => {
  await seedGroup(page, { names: SIX_NAMES });
  await openGroup(page, 'Cousins');
  await tapButton(page, 'More');
  await expect(page.getByRole('dialog').locator(':focus')).toBeAttached();
  await tapSheetButton(page, 'Cancel');
  await expect(getButton(page, 'More')).toBeFocused();
});
