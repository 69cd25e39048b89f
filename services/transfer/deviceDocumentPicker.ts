import { getDocumentAsync } from 'expo-document-picker';
import { FileMode } from 'expo-file-system';

import { moveToTemporaryDirectory } from './deviceTemporaryFile';
import type { DocumentPicker } from './documentPicker';

export function createDeviceDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      // No type filter: providers report CSV under many MIME types. The cache copy is seekable.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;
      const file = await moveToTemporaryDirectory(asset.uri);
      return {
        name: asset.name,
        // Some Android providers report no asset.size.
        byteCount: file.size,
        async readRange(offset, length) {
          const handle = file.open(FileMode.ReadOnly);
          try {
            handle.offset = offset;
            return handle.readBytes(length);
          } finally {
            handle.close();
          }
        },
        async release() {
          if (file.exists) file.delete();
        },
      };
    },
  };
}
