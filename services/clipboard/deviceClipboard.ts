import type { Clipboard } from './clipboard';

export function createDeviceClipboard(): Clipboard {
  return {};
}
