import { shareAsync } from 'expo-sharing';

import type { FileSharing } from './fileSharing';

export function createDeviceFileSharing(): FileSharing {
  return {
    shareFile: ({ uri, fileName, mimeType }) =>
      shareAsync(uri, { mimeType, dialogTitle: fileName }),
  };
}
