import { expect, type Page } from '@playwright/test';

import type { GroupSeed } from '../../dev/seedGroup';
import { claimName, openSeededGroup } from './groups';
import {
  getButton,
  getField,
  getText,
  openApp,
  openGroup,
  tapButton,
  tapSheetButton,
} from './phone';
import { test as serverTest } from './server';

export { expect };

export const GROUP_NAME = 'Cousins';

interface MultiModeFixtures {
  /** Creates a group of Ana (this phone), Ben and Cleo on `page`, and opens it there. */
  openOrganizerGroup(seed?: GroupSeed): Promise<{ groupId: string; joinCode: string }>;
  /** Launches the app on another phone. */
  launchPhone(): Promise<Page>;
  /** Launches the app on another phone, which has claimed `name`, and opens the group there. */
  launchMember(joinCode: string, name: string): Promise<Page>;
}

export const test = serverTest.extend<MultiModeFixtures>({
  openOrganizerGroup: ({ page, server }, provide) =>
    provide(async (seed) => {
      const group = await openSeededGroup(
        page,
        { name: GROUP_NAME, mode: 'multi', organizerName: 'Ana', names: ['Ben', 'Cleo'], ...seed },
        server.url,
      );
      return { groupId: group.id, joinCode: group.joinCode! };
    }),
  launchPhone: ({ createPhone, server }, provide) =>
    provide(async () => {
      const phone = await createPhone();
      await openApp(phone, server.url);
      return phone;
    }),
  launchMember: ({ launchPhone }, provide) =>
    provide(async (joinCode, name) => {
      const phone = await launchPhone();
      await claimName(phone, joinCode, name);
      await openGroup(phone, GROUP_NAME);
      return phone;
    }),
});

export function expectText(page: Page, text: string | RegExp) {
  return expect(getText(page, text).first()).toBeVisible();
}

/** Goes from Home to the list of unclaimed names. */
export async function enterJoinCode(page: Page, joinCode: string) {
  await tapButton(page, 'Join with code');
  await getField(page, 'Join code').pressSequentially(joinCode);
}

export async function pickName(page: Page, name: string) {
  await tapButton(page, name);
  await tapSheetButton(page, `Yes, I’m ${name}`);
}

export async function addWish(page: Page, wish: string) {
  await getField(page, 'Add a wish').fill(wish);
  await getField(page, 'Add a wish').press('Enter');
}

export async function chooseGroupOption(page: Page, option: string | RegExp) {
  await tapButton(page, 'More');
  await tapSheetButton(page, option);
}

async function listSecrets(page: Page) {
  return Object.values(await page.evaluate(() => giftwinkDev.controls.getState().secrets));
}

/** Expects Home without the group, and a phone without its secret. */
export async function expectGroupRemoved(page: Page) {
  await expect.poll(() => listSecrets(page)).toEqual([]);
  await expect(getButton(page, 'New group')).toBeVisible();
  await expect(page.getByRole('button', { name: GROUP_NAME })).toBeHidden();
}

/** Returns a function that sends GET requests with the secret of the phone's only group. */
export async function createPhoneFetch(page: Page) {
  const [secret] = await listSecrets(page);
  return (url: string) => fetch(url, { headers: { Authorization: `Bearer ${secret}` } });
}

/** Quits the app, runs `whileClosed`, and launches the app again. */
export async function runWhileClosed(page: Page, whileClosed: () => Promise<void>) {
  await page.goto('about:blank');
  await whileClosed();
  await openApp(page);
}

export async function enableAirplaneMode(page: Page) {
  await page.context().setOffline(true);
  await page.waitForFunction(() => !giftwinkDev.services.connectivity.isOnline());
}

/**
 * Restarts the app in airplane mode. Playwright serves its files, as an installed bundle would.
 * The HTML loads first, over the network: Chromium denies loopback access to a fulfilled document.
 */
export async function restartAppOffline(page: Page) {
  const { origin } = new URL(page.url());
  const context = page.context();
  let disconnection: Promise<void> | undefined;
  await runWhileClosed(page, async () => {
    await context.setOffline(false);
    await context.route(`${origin}/**`, async (route) => {
      if (route.request().isNavigationRequest()) return route.fallback();
      await (disconnection ??= context.setOffline(true));
      await route.fulfill({ response: await route.fetch() });
    });
  });
  expect(await page.evaluate(() => giftwinkDev.services.connectivity.isOnline())).toBe(false);
}

export async function disableAirplaneMode(page: Page) {
  await page.context().setOffline(false);
}
