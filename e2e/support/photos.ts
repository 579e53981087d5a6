import type { Page } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';

import { openSeededGroup } from './groups';
import { tapButton } from './phone';

/** A drawn portrait: a face on a sky-blue ground, with a green band along the bottom. */
export function createPortrait(width: number, height: number): Sharp {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 400 300" preserveAspectRatio="xMidYMid slice">
      <rect width="400" height="300" fill="#7DB9E8"/>
      <rect y="250" width="400" height="50" fill="#2E7D4F"/>
      <ellipse cx="200" cy="310" rx="100" ry="95" fill="#C8284B"/>
      <circle cx="200" cy="125" r="76" fill="#4A2C1A"/>
      <circle cx="200" cy="145" r="62" fill="#E9B48C"/>
      <circle cx="178" cy="138" r="6"/><circle cx="222" cy="138" r="6"/>
      <path d="M176 168q24 22 48 0" fill="none" stroke="#7A2B1E" stroke-width="6" stroke-linecap="round"/>
    </svg>`;
  return sharp(Buffer.from(svg));
}

/** Launches the app with a single-mode group and opens Ana's participant editor. */
export async function openParticipantEditor(page: Page) {
  await openSeededGroup(page, { names: ['Ana', 'Ben', 'Chloé'] });
  await tapButton(page, /^Ana/);
}

/** Opens the photo menu and answers the library picker with `buffer`. */
export async function choosePhoto(page: Page, buffer: Buffer, mimeType = 'image/jpeg') {
  await tapButton(page, /^(Add a|Change) photo$/);
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose from library');
  await (await fileChooser).setFiles({ name: 'photo', mimeType, buffer });
}
