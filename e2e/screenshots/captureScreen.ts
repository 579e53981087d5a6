import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { PALETTES } from '@/ui/tokens';

const OUTPUT_DIRECTORY = 'screenshots';
const COLOR_SCHEMES = ['dark', 'light'] as const;
/** The last device is the default one, so that the page is left as it was. */
const DEVICES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];
/** Long enough for a transition, or the layout after a resize, to end. */
const SETTLE_DURATION_MS = 500;
const MIN_TARGET_SIZE = 44;

async function setColorScheme(page: Page, colorScheme: 'dark' | 'light') {
  await page.emulateMedia({ colorScheme });
  await expect(
    page
      .locator(`#root [style*="--color-background: ${PALETTES[colorScheme].background}"]`)
      .first(),
  ).toBeAttached();
  await page.waitForTimeout(SETTLE_DURATION_MS);
}

async function expectNoSeriousViolation(page: Page, label: string) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`),
    );
  expect.soft(faults, `axe-core on ${label}`).toEqual([]);
}

async function expectLargeTargets(page: Page, label: string) {
  const controls = page.locator(
    'button, [role=button], [role=radio], [role=checkbox], [role=link]',
  );
  const smallTargets = await controls.evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements
        .filter((element) => element.checkVisibility())
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map((element) => element.ariaLabel ?? element.innerText),
    MIN_TARGET_SIZE,
  );
  expect.soft(smallTargets, `Targets under ${MIN_TARGET_SIZE} points on ${label}`).toEqual([]);
}

/**
 * Approximates the system's 200% text size, which a browser does not pass on to React Native.
 * The factors mirror `maxFontSizeMultiplier` in `ui/Text`. Returns a handle that undoes it.
 */
function enlargeText(page: Page) {
  return page.evaluateHandle(() => {
    const factorsByFontSize: Record<string, number> = {
      '36px': 1.3,
      '28px': 1.4,
      '22px': 1.5,
      '17px': 1.5,
      '16px': 2,
      '15px': 2,
      '13px': 2,
      '12px': 2,
    };
    const elements = document.querySelectorAll<HTMLElement>('[style*=Sora]');
    const animations = Array.from(elements).flatMap((element) => {
      const { fontSize, lineHeight } = element.style;
      const factor = factorsByFontSize[fontSize];
      // An avatar's initial does not scale. It alone has a letter spacing of 0.
      if (!factor || element.style.letterSpacing === '0px') return [];
      const enlarged = {
        fontSize: `calc(${fontSize} * ${factor})`,
        lineHeight: lineHeight ? `calc(${lineHeight} * ${factor})` : 'normal',
      };
      return element.animate(enlarged, { fill: 'forwards' });
    });
    return { undo: () => animations.forEach((animation) => animation.cancel()) };
  });
}

/**
 * Writes the current state as NAME.{light,dark}.{390,320}.png and NAME.large-text.png,
 * and checks it with axe-core and for the size of its targets.
 */
export async function captureScreen(page: Page, name: string) {
  const session = await page.context().newCDPSession(page);
  await page.mouse.move(0, 0);
  for (const { width, height, insets } of DEVICES) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    // A render that reads the color scheme just as it changes makes Chromium drop the event.
    await page.waitForTimeout(SETTLE_DURATION_MS);
    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${colorScheme}.${width}.png` });
    }
    await expectLargeTargets(page, `${name} at width ${width}`);
  }

  const enlargement = await enlargeText(page);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.large-text.png` });
  await enlargement.evaluate(({ undo }) => undo());

  for (const colorScheme of COLOR_SCHEMES) {
    await setColorScheme(page, colorScheme);
    await expectNoSeriousViolation(page, `${name} in ${colorScheme}`);
  }
}
