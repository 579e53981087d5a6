import { randomBytes } from 'node:crypto';
import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { expect, test } from './support/fixtures';
import {
  getButton,
  getText,
  openGroup,
  restartApp,
  tapButton,
  tapSheetButton,
} from './support/phone';
import { choosePhoto, createPortrait, openParticipantEditor } from './support/photos';

const MAX_BYTE_COUNT = 100_000;

async function readStoredPhotos(page: Page) {
  const dataUris = await page.evaluate(async () => {
    const { photoStore } = giftwinkDev.services;
    return (await photoStore.listFileNames()).map((name) => photoStore.getPhotoSource(name).uri);
  });
  return dataUris.map((uri) => Buffer.from(uri.split(',')[1]!, 'base64'));
}

/** Adds `original` as Ana's first photo and returns the stored file. */
async function addPhoto(page: Page, original: Buffer, mimeType?: string) {
  await choosePhoto(page, original, mimeType);
  await expect(getButton(page, 'Change photo')).toBeEnabled({ timeout: 60_000 });
  const photos = await readStoredPhotos(page);
  expect(photos).toHaveLength(1);
  return photos[0]!;
}

test.beforeEach(({ page }) => openParticipantEditor(page));

test('acceptance check 9: a 4000x3000 photo is stored with a longest side of 512 px', async ({
  page,
}) => {
  const photo = await addPhoto(page, await createPortrait(4000, 3000).jpeg().toBuffer());
  expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', width: 512, height: 384 });
  expect(photo.length).toBeLessThanOrEqual(MAX_BYTE_COUNT);
});

test('a photo with an EXIF rotation is stored upright', async ({ page }) => {
  // Orientation 6 turns the image clockwise, which moves the green band to the left edge.
  const original = createPortrait(1600, 1200).withMetadata({ orientation: 6 }).jpeg();
  const photo = await addPhoto(page, await original.toBuffer());
  expect(await sharp(photo).metadata()).toMatchObject({ width: 384, height: 512 });
  const [red, green, blue] = await sharp(photo)
    .extract({ left: 5, top: 5, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(green).toBeGreaterThan(Math.max(red!, blue!) + 30);
});

test('the location of a photo is not stored', async ({ page }) => {
  const original = await createPortrait(400, 300)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(original).metadata()).exif).toBeDefined();
  expect((await sharp(await addPhoto(page, original)).metadata()).exif).toBeUndefined();
});

test('a small PNG is converted to JPEG and not enlarged', async ({ page }) => {
  const photo = await addPhoto(page, await createPortrait(200, 150).png().toBuffer(), 'image/png');
  expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', width: 200, height: 150 });
});

test('a panorama keeps at least one row of pixels', async ({ page }) => {
  const photo = await addPhoto(page, await createPortrait(4000, 2).jpeg().toBuffer());
  expect(await sharp(photo).metadata()).toMatchObject({ width: 512, height: 1 });
});

test('a photo that exceeds 100 KB at quality 0.7 is encoded again to fit', async ({ page }) => {
  const raw = { width: 512, height: 512, channels: 3 } as const;
  const noise = sharp(randomBytes(512 * 512 * 3), { raw });
  const reference = await noise.clone().jpeg({ quality: 70 }).toBuffer();
  expect(reference.length).toBeGreaterThan(MAX_BYTE_COUNT);

  const photo = await addPhoto(page, await noise.png().toBuffer(), 'image/png');
  expect(photo.length).toBeLessThanOrEqual(MAX_BYTE_COUNT);
  expect(await sharp(photo).metadata()).toMatchObject({ width: 512, height: 512 });
});

test('an unreadable file shows an error and keeps the current photo', async ({ page }) => {
  const photo = await addPhoto(page, await createPortrait(400, 300).jpeg().toBuffer());
  await choosePhoto(page, Buffer.from('not an image'));
  await expect(getText(page, 'That photo couldn’t be read. Try a different one.')).toBeVisible();
  expect(await readStoredPhotos(page)).toEqual([photo]);
});

test('replacing a photo deletes the previous file', async ({ page }) => {
  await addPhoto(page, await createPortrait(400, 300).jpeg().toBuffer());
  await choosePhoto(page, await createPortrait(200, 150).jpeg().toBuffer());
  await expect
    .poll(async () =>
      Promise.all(
        (await readStoredPhotos(page)).map(async (photo) => (await sharp(photo).metadata()).width),
      ),
    )
    .toEqual([200]);
});

test('a photo survives a restart, and removing it deletes its file', async ({ page }) => {
  await addPhoto(page, await createPortrait(400, 300).jpeg().toBuffer());
  await restartApp(page);
  await openGroup(page, 'Cousins');
  await tapButton(page, /^Ana/);
  await expect(getButton(page, 'Change photo').locator('img')).toHaveJSProperty(
    'naturalWidth',
    400,
  );

  await tapButton(page, 'Change photo');
  await tapSheetButton(page, 'Remove photo');
  await expect(getButton(page, 'Add a photo')).toBeEnabled();
  expect(await readStoredPhotos(page)).toEqual([]);
});
