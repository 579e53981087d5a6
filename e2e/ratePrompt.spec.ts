import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getButton, openGroup, restartApp, tapButton } from './support/phone';
import { holdGift, openPassThePhone, startReveal } from './support/reveal';

/** Twice the delay of the automatic request. */
const OBSERVATION_DURATION_MS = 3000;

function getReviewRequestCount(page: Page) {
  return page.evaluate(() => giftwinkDev.controls.getState().reviewRequestCount);
}

test('the rate prompt follows the last reveal, and does not repeat after a restart', async ({
  page,
}) => {
  await openPassThePhone(page, { names: ['Ana', 'Ben', 'Chloé'], seenNames: ['Ana', 'Ben'] });
  await startReveal(page, 'Chloé');
  await holdGift(page);
  await tapButton(page, 'Hide and pass on');
  await page.waitForTimeout(OBSERVATION_DURATION_MS);
  expect(await getReviewRequestCount(page)).toBe(0);

  await tapButton(page, 'Finish');
  await expect.poll(() => getReviewRequestCount(page)).toBe(1);

  await restartApp(page);
  await openGroup(page, 'Cousins');
  await tapButton(page, 'Pass the phone');
  await expect(getButton(page, 'Chloé, seen')).toBeVisible();
  await page.waitForTimeout(OBSERVATION_DURATION_MS);
  expect(await getReviewRequestCount(page)).toBe(1);
});
