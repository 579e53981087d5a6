import { claimName, drawNames, seedGroup } from '../support/groups';
import { getText, openApp, openGroup, tapButton } from '../support/phone';
import { choosePhoto, createPortrait } from '../support/photos';
import { expect, test } from '../support/server';
import { captureScreen } from './captureScreen';

test('a member without notifications', async ({ page, createPhone, server }) => {
  const organizerPage = await createPhone();
  await openApp(organizerPage, server.url);
  const group = await seedGroup(organizerPage, {
    name: 'Northern Lights Running Club and Friends',
    mode: 'multi',
    revealStyle: 'northernLights',
    organizerName: 'Ana',
    names: ['Ben', 'Chloé'],
  });
  await openApp(page, server.url);
  await page.evaluate(() =>
    giftwinkDev.controls.setState({ permissions: { camera: 'denied', notifications: 'denied' } }),
  );
  await claimName(page, group.joinCode, 'Ben');
  await drawNames(organizerPage, group.id);
  await expect(getText(page, 'Names have been drawn')).toBeVisible();
  await captureScreen(page, 'home-draw-banner');

  await openGroup(page, group.name);
  await tapButton(page, /^Ben/);
  await page.context().setOffline(true);
  await choosePhoto(page, await createPortrait(800, 600).jpeg().toBuffer());
  await expect(getText(page, 'Waiting for connection').first()).toBeVisible();
  await captureScreen(page, 'photo-queued');
});
