import type { SecureStore } from './secureStore';

export function createDeviceSecureStore(): SecureStore {
  return {};
}
