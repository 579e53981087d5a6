import { expect, type Page } from '@playwright/test';

import type { GroupSeed } from '../../dev/seedGroup';
import { openSeededGroup, SIX_NAMES } from './groups';
import { tapButton, tapSheetButton } from './phone';

const FIRST_NAMES = [
  ...SIX_NAMES,
  'Greta',
  'Hugo',
  'Imani',
  'Jonas',
  'Keiko',
  'Luis',
  'Mara',
  'Nils',
  'Omar',
];
const LAST_NAMES =
  'Adler Baker Costa Diaz Eze Fox Gill Haas Ito Jain Kim Lund Moss Nagy Ott Park Quinn Rossi Shah Tran'.split(
    ' ',
  );

/** 20 families of 15, which is the largest group. */
export const FAMILIES = LAST_NAMES.map((lastName) =>
  FIRST_NAMES.map((firstName) => `${firstName} ${lastName}`),
);

export async function openExclusions(page: Page, seed: GroupSeed) {
  const group = await openSeededGroup(page, seed);
  await tapButton(page, /^Exclusions/);
  return group;
}

export async function selectNames(page: Page, names: readonly string[]) {
  for (const name of names) await page.getByRole('checkbox', { name, exact: true }).click();
}

export async function confirmDraw(page: Page) {
  await tapButton(page, 'Draw names');
  await tapSheetButton(page, 'Draw now');
}

export async function expectDrawnHeading(page: Page) {
  await expect(page.getByRole('heading', { name: 'Names are drawn' })).toBeVisible();
}

/** Drags the row titled `title` to the left by `distance` and leaves the pointer down. */
export async function dragRow(page: Page, title: string, distance: number) {
  const rowTitle = page.getByText(title, { exact: true });
  await rowTitle.hover();
  const bounds = await rowTitle.boundingBox();
  if (!bounds) throw new Error(`The row "${title}" has no bounding box.`);
  const x = bounds.x + bounds.width - 20;
  await page.mouse.move(x, bounds.y);
  await page.mouse.down();
  await page.mouse.move(x - distance, bounds.y, { steps: 10 });
}
