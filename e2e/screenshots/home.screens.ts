import { expect, test } from '../support/fixtures';
import { seedGroup, SIX_NAMES } from '../support/groups';
import { getText, openApp } from '../support/phone';
import { captureScreen } from './captureScreen';
import { LONGEST_GROUP_NAME } from './samples';

test('home', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'home-empty');

  await seedGroup(page, {
    name: 'Okafor family',
    names: SIX_NAMES,
    isDrawn: true,
    seenNames: ['Ana', 'Ben'],
  });
  await seedGroup(page, {
    name: 'Studio party',
    revealStyle: 'candyCane',
    daysUntilExchange: 5,
    names: ['Mia', 'Noah'],
  });
  await seedGroup(page, {
    name: 'Flat 4B',
    revealStyle: 'frost',
    daysUntilExchange: 7,
    names: ['Sam', 'Kai', 'Jo'],
  });
  await captureScreen(page, 'home-full');

  await seedGroup(page, {
    name: LONGEST_GROUP_NAME,
    revealStyle: 'golden',
    daysUntilExchange: 0,
    names: SIX_NAMES,
    isDrawn: true,
    seenNames: SIX_NAMES,
  });
  await seedGroup(page, {
    name: 'Book club',
    revealStyle: 'fireside',
    daysUntilExchange: 1,
    names: ['Ana', 'Ben', 'Jo'],
    households: [['Ana', 'Ben']],
  });
  await seedGroup(page, { name: 'Cousins', revealStyle: 'northernLights', daysUntilExchange: 2 });
  await captureScreen(page, 'home-longest');
});

for (const [effect, name] of [
  ['hang', 'home-loading'],
  ['fail', 'home-error'],
] as const) {
  test(name, async ({ page }) => {
    await openApp(page);
    await page.evaluate(
      (faultEffect) =>
        giftwinkDev.controls.setState({
          databaseFault: { statements: 'reads', effect: faultEffect },
        }),
      effect,
    );
    await page.reload();
    await expect(getText(page, 'New group')).toBeVisible();
    await captureScreen(page, name);
  });
}
