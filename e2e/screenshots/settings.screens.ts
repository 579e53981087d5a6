import { expect, test } from '../support/fixtures';
import { getButton, getText, openApp, tapButton, tapSheetButton } from '../support/phone';
import { choosePhoto, createPortrait, openParticipantEditor } from '../support/photos';
import { captureScreen } from './captureScreen';

test('settings', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Settings');
  await captureScreen(page, 'settings');

  await tapButton(page, /^Reminder time/);
  await captureScreen(page, 'settings-time-picker');
  await tapSheetButton(page, 'Cancel');

  await tapButton(page, 'Your privacy');
  await captureScreen(page, 'settings-privacy');
  await tapSheetButton(page, 'Got it');

  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await page.evaluate(() => giftwinkDev.controls.setState({ storeUrl: 'https://example.com' }));
  await tapButton(page, 'Back');
  await tapButton(page, 'Settings');
  await tapButton(page, /^Rate the app/);
  await captureScreen(page, 'settings-rated');
});

test('settings with notifications denied', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() =>
    giftwinkDev.controls.setState({ permissions: { camera: 'denied', notifications: 'denied' } }),
  );
  await tapButton(page, 'Settings');
  await expect(getText(page, 'Notifications are off')).toBeVisible();
  await captureScreen(page, 'settings-notifications-denied');
});

test('photo', async ({ page }) => {
  await openParticipantEditor(page);
  await choosePhoto(page, await createPortrait(800, 600).jpeg().toBuffer());
  await expect(getButton(page, 'Change photo')).toBeEnabled();
  await captureScreen(page, 'photo');

  await tapButton(page, 'Change photo');
  await captureScreen(page, 'photo-menu');

  await page.evaluate(() =>
    giftwinkDev.controls.setState({ permissions: { camera: 'denied', notifications: 'denied' } }),
  );
  await tapButton(page, 'Take a photo');
  await expect(getText(page, 'Camera access is off')).toBeVisible();
  await captureScreen(page, 'photo-camera-denied');
  await tapSheetButton(page, 'Cancel');

  await choosePhoto(page, Buffer.from('not an image'));
  await expect(getText(page, /couldn’t be read/)).toBeVisible();
  await captureScreen(page, 'photo-unreadable');
});
