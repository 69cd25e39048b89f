import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerResult as NativeResult,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { ImagePicker } from './imagePicker';

function getUris(result: NativeResult): string[] {
  return result.assets?.map((asset) => asset.uri) ?? [];
}

export function createDeviceImagePicker(): ImagePicker {
  return {
    async pickFromLibrary(maxCount) {
      const result = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        orderedSelection: true,
        selectionLimit: maxCount,
      });
      // Some Android gallery apps ignore selectionLimit.
      return { kind: 'picked', uris: getUris(result).slice(0, maxCount) };
    },
    async takePhoto() {
      const permission = await requestCameraPermissionsAsync();
      if (!permission.granted) return { kind: 'denied' };
      return { kind: 'picked', uris: getUris(await launchCameraAsync({ mediaTypes: 'images' })) };
    },
    async getPendingUris() {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? getUris(result) : [];
    },
    async releaseUri(uri) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
  };
}
