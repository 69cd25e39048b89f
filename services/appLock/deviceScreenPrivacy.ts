import type { ScreenPrivacy } from './screenPrivacy';

export function createDeviceScreenPrivacy(): ScreenPrivacy {
  return {};
}
