import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from './screenReader';

export function createDeviceScreenReader(): ScreenReader {
  return {
    isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
}
