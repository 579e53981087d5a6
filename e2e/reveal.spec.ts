import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getButton, getText, openGroup, restartApp, tapButton } from './support/phone';
import { holdGift, openPassThePhone, pressGift, startReveal } from './support/reveal';

const HOLD_DURATION_MS = 1500;
/** Timers and animation frames round their timestamps differently. */
const CLOCK_TOLERANCE_MS = 20;
const NAMES = ['Ana', 'Ben', 'Chloé'];
const WISHES = Object.fromEntries(NAMES.map((name) => [name, [`Wish of ${name}`]]));

async function startAnasReveal(page: Page, wishes = WISHES) {
  const group = await openPassThePhone(page, { names: NAMES, wishes });
  await startReveal(page, 'Ana');
  return group;
}

/** Records, from the next pointer down, the gift's and the ring's poses until the card appears. */
function recordHold(page: Page) {
  return page.evaluateHandle(() => {
    const record = { giftAngles: [] as number[], ringAngles: [] as number[], durationMs: 0 };
    const findElement = (testId: string) => document.querySelector(`[data-testid=${testId}]`);
    function getAngle(testId: string) {
      const { a, b } = new DOMMatrix(getComputedStyle(findElement(testId)!).transform);
      return (Math.atan2(b, a) * 180) / Math.PI;
    }
    function recordFrame(startTime: number) {
      record.giftAngles.push(getAngle('giftBody'));
      record.ringAngles.push(getAngle('holdRingHead'));
      if (findElement('matchCard')) record.durationMs = performance.now() - startTime;
      else requestAnimationFrame(() => recordFrame(startTime));
    }
    addEventListener('pointerdown', () => recordFrame(performance.now()), {
      capture: true,
      once: true,
    });
    return record;
  });
}

function countConfettiPixels(page: Page) {
  return page
    .getByTestId('confetti')
    .locator('canvas')
    .evaluate((canvas: HTMLCanvasElement) => {
      const { data } = canvas.getContext('2d')!.getImageData(0, 0, canvas.width, canvas.height);
      let pixelCount = 0;
      for (let index = 3; index < data.length; index += 4) if (data[index]! > 0) pixelCount += 1;
      return pixelCount;
    });
}

async function expectMatchAbsent(page: Page) {
  expect(await page.locator('body').innerHTML()).not.toMatch(/giving to|Wish of/);
}

test('acceptance check 5: a 1.5 s hold shakes the gift, bursts confetti and shows the match, and hiding ticks the name', async ({
  page,
}) => {
  const group = await startAnasReveal(page);
  await expectMatchAbsent(page);
  expect(await countConfettiPixels(page)).toBe(0);

  const recording = await recordHold(page);
  const receiverName = await holdGift(page);
  await expect.poll(() => countConfettiPixels(page)).toBeGreaterThan(1000);
  const { giftAngles, durationMs } = await recording.jsonValue();
  expect(durationMs).toBeGreaterThan(HOLD_DURATION_MS - CLOCK_TOLERANCE_MS);
  expect(Math.min(...giftAngles)).toBeLessThan(-1);
  expect(Math.max(...giftAngles)).toBeGreaterThan(1);

  const { receiver } = await page.evaluate(
    ({ id, participants }) => giftwinkDev.repositories.groups.getMatch(id, participants[0]!.id),
    group,
  );
  expect(receiverName).toBe(receiver.name);
  await expect(getText(page, /^Wish of/)).toHaveText(`Wish of ${receiver.name}`);

  await tapButton(page, 'Hide and pass on');
  await expect(getText(page, 'Your secret is safe')).toBeVisible();
  await expectMatchAbsent(page);
  await tapButton(page, 'Next person');
  await expect(getButton(page, 'Ana, seen')).toBeVisible();
  await expect(getButton(page, 'Ben, not seen yet')).toBeVisible();
});

test('an early release keeps the gift closed, and the next hold starts from zero', async ({
  page,
}) => {
  await startAnasReveal(page);
  await pressGift(page);
  await page.waitForTimeout(300);
  await page.mouse.up();
  await expect(getText(page, 'Keep holding')).toBeVisible();
  await page.waitForTimeout(HOLD_DURATION_MS);
  await expectMatchAbsent(page);

  const recording = await recordHold(page);
  await holdGift(page);
  await expect
    .poll(async () => (await recording.jsonValue()).durationMs)
    .toBeGreaterThan(HOLD_DURATION_MS - CLOCK_TOLERANCE_MS);
});

test('React does not render on each frame of the reveal', async ({ page }) => {
  // React reports every commit to this hook, in release builds too.
  await page.addInitScript(() => {
    const hook = {
      renderers: new Map(),
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => performance.mark('commit'),
      onCommitFiberUnmount() {},
    };
    Object.assign(globalThis, { __REACT_DEVTOOLS_GLOBAL_HOOK__: hook });
  });
  await startAnasReveal(page);
  await page.evaluate(() => performance.clearMarks('commit'));
  await holdGift(page);
  await expect(page.getByTestId('confetti')).toHaveCount(0);
  const commitCount = await page.evaluate(() => performance.getEntriesByName('commit').length);
  expect(commitCount).toBeGreaterThan(0);
  expect(commitCount).toBeLessThan(25);
});

test('a finger that drifts 50 points does not cancel the hold', async ({ page }) => {
  await startAnasReveal(page);
  const { x, y } = await pressGift(page);
  await page.mouse.move(x + 30, y + 40, { steps: 4 });
  await expect(page.getByTestId('receiverName')).toBeVisible();
});

test('a finger that slides off the gift cancels the hold', async ({ page }) => {
  await startAnasReveal(page);
  const { x, y } = await pressGift(page);
  await page.mouse.move(x, y + 250, { steps: 5 });
  await expect(getText(page, 'Keep holding')).toBeVisible();
  await expectMatchAbsent(page);
});

test('the card is covered, and stays covered, when the app goes to the background', async ({
  page,
}) => {
  await startAnasReveal(page);
  await holdGift(page);
  for (const value of ['hidden', 'visible']) {
    await page.evaluate((visibilityState) => {
      Object.defineProperty(document, 'visibilityState', {
        value: visibilityState,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
    await expect(getText(page, 'Your secret is safe')).toBeVisible();
    await expectMatchAbsent(page);
  }
});

test('a restart with the card open ticks the name, and the same match can be revealed again', async ({
  page,
}) => {
  await startAnasReveal(page);
  const receiverName = await holdGift(page);
  await expect(page.getByTestId('confetti')).toHaveCount(0);
  await restartApp(page);
  await openGroup(page, 'Cousins');
  await tapButton(page, 'Pass the phone');
  await expect(getButton(page, 'Ana, seen')).toBeVisible();
  await startReveal(page, 'Ana');
  await expectMatchAbsent(page);
  expect(await holdGift(page)).toBe(receiverName);
});

test('a new wish changes no screen outside the reveal', async ({ page }) => {
  const group = await openPassThePhone(page, { names: NAMES, seenNames: ['Ana'] });
  await expect(getButton(page, 'Ana, seen')).toBeVisible();
  // Home and Group view stay in the DOM below Pass the phone.
  const initialText = await page.locator('#root').textContent();
  await page.evaluate(async ({ id, participants }) => {
    const wishList = { items: ['A kite'], draft: '' };
    await giftwinkDev.repositories.groups.saveWishList(id, participants[1]!.id, wishList);
  }, group);
  await startReveal(page, 'Chloé');
  await tapButton(page, 'Close');
  await expect(getButton(page, 'Open gift')).toHaveCount(0);
  expect(await page.locator('#root').textContent()).toBe(initialText);
});

test('twenty wishes scroll inside the card on a small phone, and the button stays in view', async ({
  page,
}) => {
  const items = Array.from({ length: 20 }, (_, index) => `Wish number ${index + 1}`);
  await page.setViewportSize({ width: 320, height: 568 });
  await startAnasReveal(page, { Ben: items, Chloé: items });
  await holdGift(page);
  await expect(getText(page, 'Wish number 20')).not.toBeInViewport();
  await page.getByTestId('matchCard').hover();
  await page.mouse.wheel(0, 2000);
  await expect(getText(page, 'Wish number 20')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Hide and pass on')).toBeInViewport({ ratio: 1 });
});

test('with Reduce Motion the ring fills and the card fades in, without shake, confetti or moving scenery', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await startAnasReveal(page);
  const recording = await recordHold(page);
  await holdGift(page);
  await expect(page.getByTestId('confetti')).toHaveCount(0);
  expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
  const { giftAngles, ringAngles } = await recording.jsonValue();
  expect(Math.max(...giftAngles.map(Math.abs))).toBe(0);
  expect(new Set(ringAngles).size).toBeGreaterThan(3);
  await expect(page.getByTestId('matchCard').locator('..')).toHaveCSS('opacity', '1');
});
