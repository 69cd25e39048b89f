import { Platform } from 'react-native';

import { createDeviceScreenPrivacy } from '@/services/appLock/deviceScreenPrivacy';

const mockWindow = { blurIntensity: 0, isSecure: false };

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: async (intensity) => (mockWindow.blurIntensity = intensity),
  disableAppSwitcherProtectionAsync: async () => (mockWindow.blurIntensity = 0),
  preventScreenCaptureAsync: async () => (mockWindow.isSecure = true),
  allowScreenCaptureAsync: async () => (mockWindow.isSecure = false),
}));

it('blurs the window on iOS and marks it secure on Android', async () => {
  await createDeviceScreenPrivacy().enable();

  expect(mockWindow).toEqual(
    Platform.select({
      ios: { blurIntensity: 1, isSecure: false },
      android: { blurIntensity: 0, isSecure: true },
    }),
  );
});

it('removes the protection when disabled', async () => {
  const screenPrivacy = createDeviceScreenPrivacy();
  await screenPrivacy.enable();

  await screenPrivacy.disable();

  expect(mockWindow).toEqual({ blurIntensity: 0, isSecure: false });
});
