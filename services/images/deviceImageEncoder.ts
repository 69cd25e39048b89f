import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { JPEG_QUALITY } from '@/constants/limits';
import { fitImageSize } from '@/utils/imageSize';

import type { ImageEncoder } from './imageEncoder';

export function createDeviceImageEncoder(): ImageEncoder {
  return {
    async encodeJpeg(uri, maxEdge) {
      const context = ImageManipulator.manipulate(uri);
      const nativeObjects: { release(): void }[] = [context];
      try {
        const original = await context.renderAsync();
        nativeObjects.push(original);
        const resized = await context.resize(fitImageSize(original, maxEdge)).renderAsync();
        nativeObjects.push(resized);
        const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
        const cacheFile = new File(saved.uri);
        const jpegBytes = await cacheFile.bytes().finally(() => cacheFile.delete());
        return { jpegBytes, width: saved.width, height: saved.height };
      } finally {
        nativeObjects.forEach((nativeObject) => nativeObject.release());
      }
    },
  };
}
