import { expect, type Page } from '@playwright/test';

import type { GroupSeed } from '../../dev/seedGroup';
import { openSeededGroup } from './groups';
import { getButton, tapButton, tapSheetButton } from './phone';

/** Longer than the 1.5 s that open a gift. */
const HOLD_TIMEOUT_MS = 15_000;

/** Launches the app with a drawn single-mode group, opens Pass the phone and returns the group. */
export async function openPassThePhone(page: Page, seed: GroupSeed = {}) {
  const group = await openSeededGroup(page, { isDrawn: true, ...seed });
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

/** Holds the gift until the card shows, and returns the receiver's name. */
export async function holdGift(page: Page) {
  await expect(getButton(page, 'Open gift')).toBeEnabled();
  await pressGift(page);
  const receiverName = page.getByTestId('receiverName');
  await expect(receiverName).toBeVisible({ timeout: HOLD_TIMEOUT_MS });
  await page.mouse.up();
  return receiverName.innerText();
}

/** Goes from a multi-mode group to its card, and returns the receiver's name. */
export async function openOwnGift(page: Page) {
  await tapButton(page, 'Open my gift');
  return holdGift(page);
}

/** Like `openOwnGift`, and then returns to the group. */
export async function revealOwnMatch(page: Page) {
  const receiverName = await openOwnGift(page);
  await tapButton(page, 'Hide and close');
  await expect(getButton(page, 'Open my gift again')).toBeVisible();
  return receiverName;
}
