import { test } from '../support/fixtures';
import { seedGroup, SIX_NAMES } from '../support/groups';
import { openApp } from '../support/phone';
import { captureScreen } from './captureScreen';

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
});
