import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from './Services';

const MAX_BLUR_INTENSITY = 1;

/** iOS blurs its app switcher snapshot. Android blanks it through FLAG_SECURE. */
function setProtected(isProtected: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isProtected
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  }
  return isProtected ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}

/** Screens overlap during a transition, so protection ends with its last holder. */
let holderCount = 0;

export const screenPrivacy: ScreenPrivacy = {
  protectScreen() {
    if (holderCount++ === 0) setProtected(true).catch(console.error);
    return () => {
      if (--holderCount === 0) setProtected(false).catch(console.error);
    };
  },
};
