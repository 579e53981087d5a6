import { expect, type Page } from '@playwright/test';

import type { GroupSeed } from '../../dev/seedGroup';
import { seedGroup, SIX_NAMES } from './groups';
import { getButton, openApp, openGroup, tapButton, tapSheetButton } from './phone';

/** Launches the app with a drawn single-mode group, opens Pass the phone and returns the group. */
export async function openPassThePhone(page: Page, seed: GroupSeed = {}) {
  await openApp(page);
  const group = await seedGroup(page, { names: SIX_NAMES, isDrawn: true, ...seed });
  await openGroup(page, group.name);
  await tapButton(page, 'Pass the phone');
  return group;
}

export async function tapName(page: Page, name: string) {
  await getButton(page, `${name}, seen`)
    .or(getButton(page, `${name}, not seen yet`))
    .click();
}

/** Goes from Pass the phone to the wrapped gift of `name`. */
export async function startReveal(page: Page, name: string) {
  await tapName(page, name);
  await tapSheetButton(page, `Yes, I’m ${name}`);
  await expect(getButton(page, 'Open gift')).toBeEnabled();
}

/** Puts the pointer down on the gift and returns its position. */
export async function pressGift(page: Page) {
  const bounds = await getButton(page, 'Open gift').boundingBox();
  if (!bounds) throw new Error('The gift has no bounding box.');
  const center = { x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2 };
  await page.mouse.move(center.x, center.y);
  await page.mouse.down();
  return center;
}
