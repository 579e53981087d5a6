import type { Page } from '@playwright/test';

import { REVEAL_STYLE_IDS } from '../../src/lib/domain/types';
import { claimName, drawNames, seedGroup, SIX_NAMES } from '../support/groups';
import {
  getButton,
  getText,
  openApp,
  openGroup,
  tapButton,
  tapSheetButton,
} from '../support/phone';
import { createPortrait } from '../support/photos';
import { holdGift, openPassThePhone, pressGift, startReveal, tapName } from '../support/reveal';
import { expect, test } from '../support/server';
import { captureScreen } from './captureScreen';
import { LONGEST_NAME, LONGEST_NAMES, LONGEST_WISH } from './samples';

const WISH_ITEMS = ['Wool socks, size 43', 'Anything with ginger', 'A pocket sketchbook'];

function assignWishes(names: string[], items: string[]) {
  return Object.fromEntries(names.map((name) => [name, items]));
}

async function captureOpenCard(page: Page, name: string) {
  await holdGift(page);
  await expect(page.getByTestId('confetti')).toHaveCount(0);
  await captureScreen(page, name);
}

for (const revealStyle of REVEAL_STYLE_IDS) {
  test(`reveal in the style ${revealStyle}`, async ({ page }) => {
    await openPassThePhone(page, { revealStyle, wishes: assignWishes(SIX_NAMES, WISH_ITEMS) });
    await startReveal(page, 'Chloé');
    await captureScreen(page, `reveal-${revealStyle}-rest`);
    await captureOpenCard(page, `reveal-${revealStyle}-open`);
  });
}

test('reveal with the longest names and wishes', async ({ page }) => {
  const wishes = assignWishes(LONGEST_NAMES, Array<string>(20).fill(LONGEST_WISH));
  await openPassThePhone(page, { revealStyle: 'frost', names: LONGEST_NAMES, wishes });
  await captureScreen(page, 'pass-the-phone-longest');
  await startReveal(page, LONGEST_NAME);
  await pressGift(page);
  await page.mouse.up();
  await captureScreen(page, 'reveal-longest-released-early');
  await captureOpenCard(page, 'reveal-longest-open');
  await tapButton(page, 'Hide and pass on');
  await captureScreen(page, 'reveal-longest-cover');
});

test('reveal with a photo and no wishes', async ({ page }) => {
  const group = await openPassThePhone(page, { revealStyle: 'golden' });
  const photo = await createPortrait(512, 384).jpeg().toBuffer();
  await page.evaluate(
    async ({ id, participants, imageUri }) => {
      for (const participant of participants) {
        await giftwinkDev.repositories.groups.setPhoto(id, participant.id, imageUri);
      }
    },
    { ...group, imageUri: `data:image/jpeg;base64,${photo.toString('base64')}` },
  );
  await startReveal(page, 'Ana');
  await captureOpenCard(page, 'reveal-photo-no-wishes');
  await tapButton(page, 'Hide and pass on');
  await captureScreen(page, 'reveal-cover');
});

test('reveal on an own phone', async ({ page, createPhone, server }) => {
  const organizerPage = await createPhone();
  await openApp(organizerPage, server.url);
  const group = await seedGroup(organizerPage, {
    mode: 'multi',
    revealStyle: 'northernLights',
    organizerName: 'Ana',
    names: ['Ben', 'Chloé', 'Dev'],
    households: [
      ['Ben', 'Chloé'],
      ['Ben', 'Dev'],
    ],
    wishes: {
      Ana: [
        'Wool socks https://www.shop.example/socks?size=43',
        'https://books.example/dune',
        'Anything with ginger',
      ],
    },
  });
  await openApp(page, server.url);
  await claimName(page, group.joinCode, 'Ben');
  await drawNames(organizerPage, group.id);
  await openGroup(page, group.name);
  await expect(getButton(page, 'Open my gift')).toBeVisible();

  await page.route('**/assignment', (route) => route.abort());
  await tapButton(page, 'Open my gift');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'reveal-error');
  await page.unroute('**/assignment');
  await tapButton(page, 'Try again');
  await captureOpenCard(page, 'reveal-links');

  await organizerPage.evaluate(
    ({ id, participants }) =>
      giftwinkDev.repositories.memberships.releaseName(id, participants[1]!.id, 'newPhone'),
    group,
  );
  await expect(getText(page, /no longer belongs to this phone/)).toBeVisible();
  await captureScreen(page, 'reveal-released');
});

test('pass the phone in progress', async ({ page }) => {
  await openPassThePhone(page, { seenNames: ['Ana', 'Ben'] });
  await captureScreen(page, 'pass-the-phone');
  await tapName(page, 'Ana');
  await captureScreen(page, 'pass-the-phone-question');
  await tapSheetButton(page, 'No, go back');
});

test('pass the phone when everyone has seen', async ({ page }) => {
  await openPassThePhone(page, { seenNames: SIX_NAMES });
  await captureScreen(page, 'pass-the-phone-finished');
});

test('pass the phone in a large group', async ({ page }) => {
  await openPassThePhone(page, {
    names: Array.from({ length: 300 }, (_, index) => `Guest ${index + 1}`),
  });
  await captureScreen(page, 'pass-the-phone-large');
  await page.getByLabel('Search names').filter({ visible: true }).fill('Zed');
  await captureScreen(page, 'pass-the-phone-no-result');
});
