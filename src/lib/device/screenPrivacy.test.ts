import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { screenPrivacy } from './screenPrivacy';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(async () => {}),
  preventScreenCaptureAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}));

it('protects the screen until the last holder releases it', () => {
  const [enableProtection, disableProtection] =
    Platform.OS === 'ios'
      ? [
          ScreenCapture.enableAppSwitcherProtectionAsync,
          ScreenCapture.disableAppSwitcherProtectionAsync,
        ]
      : [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync];
  const releaseFirst = screenPrivacy.protectScreen();
  const releaseSecond = screenPrivacy.protectScreen();
  expect(enableProtection).toHaveBeenCalledTimes(1);

  releaseFirst();
  expect(disableProtection).not.toHaveBeenCalled();
  releaseSecond();
  expect(disableProtection).toHaveBeenCalledTimes(1);
});
