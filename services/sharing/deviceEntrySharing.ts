import type { EntrySharing } from './entrySharing';

export function createDeviceEntrySharing(): EntrySharing {
  return {};
}
