import { REVEAL_STYLE_IDS } from '../../src/lib/domain/types';
import {
  confirmDraw,
  dragRow,
  expectDrawnHeading,
  FAMILIES,
  openExclusions,
  selectNames,
} from '../support/draw';
import { claimName, openSeededGroup, SIX_NAMES } from '../support/groups';
import { getButton, getText, openApp, tapButton, tapSheetButton } from '../support/phone';
import { expect, test } from '../support/server';
import { captureScreen } from './captureScreen';
import { LONGEST_NAMES } from './samples';

test('exclusions', async ({ page }) => {
  await openExclusions(page, { names: [...SIX_NAMES, 'Greta', 'Hugo'] });
  await captureScreen(page, 'exclusions-empty');
  await tapButton(page, 'Keep people apart');
  await captureScreen(page, 'exclusion-picker-empty');
  await selectNames(page, ['Ana', 'Ben', 'Chloé', 'Dev', 'Elif']);
  await captureScreen(page, 'exclusion-picker-impossible');
  await selectNames(page, ['Dev', 'Elif']);
  await captureScreen(page, 'exclusion-picker-household');
  await tapButton(page, 'Keep apart');
  for (const couple of [
    ['Dev', 'Elif'],
    ['Greta', 'Hugo'],
  ]) {
    await tapButton(page, 'Keep people apart');
    await selectNames(page, couple);
    await tapButton(page, 'Keep apart');
  }
  await captureScreen(page, 'exclusions-possible');
  await dragRow(page, 'Dev and Elif', 150);
  await page.screenshot({ path: 'screenshots/exclusions-swipe.light.390.png' });
  await page.mouse.up();
  await tapButton(page, /^Ana, Ben and Chloé/);
  await captureScreen(page, 'exclusions-expanded');
  await tapButton(page, 'How the draw works');
  await captureScreen(page, 'draw-help');
});

test('impossible', async ({ page }) => {
  const names = SIX_NAMES.slice(0, 5);
  await openSeededGroup(page, { names, households: [names.slice(0, 3)] });
  await captureScreen(page, 'draw-action-impossible');
  await tapButton(page, 'Draw names');
  await captureScreen(page, 'draw-impossible');
  await tapSheetButton(page, 'Edit exclusions');
  await captureScreen(page, 'exclusions-impossible');
  await tapButton(page, 'Remove that exclusion');
  await expect(getButton(page, 'Undo')).toBeVisible();
  await tapButton(page, 'Keep people apart');
  await selectNames(page, ['Ana', 'Dev']);
  await captureScreen(page, 'exclusion-picker-forced');
  await tapButton(page, 'Keep apart');
  await captureScreen(page, 'exclusions-forced');
  await tapButton(page, 'Back');
  await tapButton(page, 'Draw names');
  await captureScreen(page, 'draw-confirm-forced');
});

test('long names', async ({ page }) => {
  await openSeededGroup(page, {
    names: LONGEST_NAMES,
    households: [LONGEST_NAMES.slice(0, 4), LONGEST_NAMES.slice(3)],
  });
  await tapButton(page, 'Draw names');
  await captureScreen(page, 'draw-impossible-long-names');
  await tapSheetButton(page, 'Edit exclusions');
  await captureScreen(page, 'exclusions-long-names');
  await tapButton(page, 'Keep people apart');
  await selectNames(page, [LONGEST_NAMES[0]!, LONGEST_NAMES[4]!]);
  await captureScreen(page, 'exclusion-picker-long-names');
});

test('large group', async ({ page }) => {
  await openExclusions(page, { names: FAMILIES.flat(), households: FAMILIES });
  await captureScreen(page, 'exclusions-large');
  await tapButton(page, 'Keep people apart');
  await page.getByRole('textbox', { name: 'Search names' }).fill('rossi');
  await selectNames(page, ['Ana Rossi', 'Ben Rossi']);
  await captureScreen(page, 'exclusion-picker-search');
});

test('too few people', async ({ page }) => {
  await openSeededGroup(page, { names: ['Ana', 'Ben'] });
  await tapButton(page, 'Draw names');
  await captureScreen(page, 'draw-too-few');
});

test('single-mode draw', async ({ page }) => {
  await openSeededGroup(page, { households: [['Ana', 'Ben']] });
  await tapButton(page, 'Draw names');
  await captureScreen(page, 'draw-confirm');
  await page.evaluate(() =>
    giftwinkDev.controls.setState({ databaseFault: { statements: 'writes', effect: 'fail' } }),
  );
  await tapSheetButton(page, 'Draw now');
  await expect(getText(page, 'The draw didn’t finish')).toBeVisible();
  await captureScreen(page, 'draw-failed');
  await page.evaluate(() => giftwinkDev.controls.setState({ databaseFault: null }));
  await tapButton(page, 'Try again');
  await expectDrawnHeading(page);
  await captureScreen(page, 'draw-complete');
  await tapButton(page, 'Close');
  await tapButton(page, /^Exclusions/);
  await expect(getButton(page, 'Keep people apart')).toBeHidden();
  await captureScreen(page, 'exclusions-read-only');
});

test('multi-mode draw', async ({ page, createPhone, server }) => {
  const { joinCode } = await openSeededGroup(
    page,
    { mode: 'multi', revealStyle: 'frost', organizerName: 'Ana', names: SIX_NAMES.slice(1) },
    server.url,
  );
  const [member, requester] = [await createPhone(), await createPhone()];
  await openApp(member, server.url);
  await claimName(member, joinCode, 'Ben');
  await openApp(requester, server.url);
  await requester.evaluate(async (code) => {
    const { memberships } = giftwinkDev.repositories;
    await memberships.requestToJoin(await memberships.findGroupByCode(code), 'Zoe');
  }, joinCode!);

  await page.context().setOffline(true);
  await tapButton(page, 'Draw names');
  await captureScreen(page, 'draw-offline');
  await page.context().setOffline(false);
  await expect(getText(page, 'Zoe asked to join')).toBeVisible();
  await captureScreen(page, 'draw-confirm-unclaimed');

  await page.route('**/draw', (route) => route.abort());
  await tapSheetButton(page, 'Draw anyway');
  await expect(getText(page, 'The draw didn’t finish')).toBeVisible();
  await captureScreen(page, 'draw-server-unavailable');
  await page.unroute('**/draw');
  await tapButton(page, 'Try again');
  await expectDrawnHeading(page);
  await captureScreen(page, 'draw-complete-multi');

  await tapButton(page, 'Close');
  await tapButton(page, 'More');
  await tapSheetButton(page, 'Redraw');
  await captureScreen(page, 'draw-redraw');
});

for (const [index, revealStyle] of REVEAL_STYLE_IDS.entries()) {
  test(`animation in ${revealStyle}`, async ({ page }) => {
    await page.clock.install();
    await openSeededGroup(page, {
      revealStyle,
      names: FAMILIES[0]!
        .slice(0, 3 + index * 2)
        .map((name) => (index === 5 ? name : name.split(' ')[0]!)),
    });
    await tapButton(page, 'Draw names');
    await getButton(page, 'Draw now').hover();
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
    await page.mouse.down();
    await page.mouse.up();
    for (let frame = 0; frame < 14; frame++) {
      await page.clock.runFor(290);
      await page.screenshot({
        path: `screenshots/draw-animation-${revealStyle}-${String(frame).padStart(2, '0')}.png`,
        scale: 'css',
      });
    }
  });
}

test('Reduce Motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openSeededGroup(page, { revealStyle: 'fireside' });
  await page.evaluate(() =>
    giftwinkDev.controls.setState({ databaseFault: { statements: 'writes', effect: 'hang' } }),
  );
  await confirmDraw(page);
  await captureScreen(page, 'draw-reduced-motion-pending');
  await page.evaluate(() => giftwinkDev.controls.setState({ databaseFault: null }));
  await expectDrawnHeading(page);
  await captureScreen(page, 'draw-reduced-motion-complete');
});
