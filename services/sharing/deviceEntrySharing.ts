import { Platform } from 'react-native';
import { toByteArray } from 'react-native-quick-base64';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import type { EntrySharing } from './entrySharing';

const ANDROID_FILE_RETENTION_MS = 15 * 60_000;
const CAPTURE_QUALITY = 0.92;

export function createDeviceEntrySharing(): EntrySharing {
  return {
    // iOS resolves when the receiving app has finished. Android does not wait for it.
    fileRetentionMs: Platform.OS === 'android' ? ANDROID_FILE_RETENTION_MS : 0,

    async openShareSheet({ message, imageUri }) {
      const { success } = await Share.open({
        message,
        // On Android, `urls` would send ACTION_SEND_MULTIPLE, which fewer apps accept.
        ...(imageUri && { url: imageUri, type: 'image/jpeg' }),
        failOnCancel: false,
      });
      return success ? 'shared' : 'dismissed';
    },

    async captureView(view) {
      const base64 = await captureRef(view, {
        format: 'jpg',
        quality: CAPTURE_QUALITY,
        // On Android, `tmpfile` can write to external storage, outside the share FileProvider.
        result: 'base64',
        // The default iOS strategy returns a blank image for a tall view.
        useRenderInContext: true,
      });
      return new Uint8Array(toByteArray(base64));
    },
  };
}
