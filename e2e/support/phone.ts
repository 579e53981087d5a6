import { expect, type Locator, type Page } from '@playwright/test';

import type {} from '../../dev/devApi';

const LAUNCH_TIMEOUT_MS = 60_000;

async function waitForHome(page: Page) {
  await expect(getButton(page, 'New group')).toBeVisible({ timeout: LAUNCH_TIMEOUT_MS });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
}

/** Launches the app and waits for Home. `serverUrl` is needed for multi mode only. */
export async function openApp(page: Page, serverUrl?: string) {
  await page.goto(serverUrl ? `/?server=${encodeURIComponent(serverUrl)}` : '/');
  await waitForHome(page);
}

/** Restarts the app. Its storage stays. */
export async function restartApp(page: Page) {
  await page.reload();
  await waitForHome(page);
}

/** A string `name` must match in full. */
export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** Screens below the top one stay in the DOM, so only visible text counts. */
export function getText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export async function tapButton(scope: Page | Locator, name: string | RegExp) {
  await getButton(scope, name).click();
}

/** Taps a button of the open sheet and waits until that sheet is gone. */
export async function tapSheetButton(page: Page, name: string | RegExp) {
  const button = await getButton(page.getByRole('dialog'), name).elementHandle();
  await button?.click();
  await button?.waitForElementState('hidden');
}

/** Opens a group from Home. */
export async function openGroup(page: Page, groupName: string) {
  await page.getByRole('button', { name: `${groupName}, ` }).click();
  await expect(page.getByRole('heading', { name: groupName, exact: true })).toBeVisible();
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Types `names` into the focused entry field, with Return after each. */
export async function typeNames(page: Page, names: readonly string[]) {
  await expect(getField(page, 'Add a name')).toBeFocused();
  for (const name of names) {
    await page.keyboard.type(name);
    await page.keyboard.press('Enter');
  }
  await expect(page.getByTestId(`participant-${names.at(-1)}`)).toBeVisible();
}
