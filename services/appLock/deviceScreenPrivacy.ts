import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from './screenPrivacy';

const MAX_BLUR_INTENSITY = 1;

export function createDeviceScreenPrivacy(): ScreenPrivacy {
  if (Platform.OS === 'ios') {
    return {
      enable: () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
      disable: disableAppSwitcherProtectionAsync,
    };
  }
  // FLAG_SECURE blanks the app switcher's preview. It blocks screenshots as well.
  return { enable: () => preventScreenCaptureAsync(), disable: () => allowScreenCaptureAsync() };
}
