import { JPEG_QUALITY } from '@/constants/limits';
import type { EncodedImage, ImageEncoder } from '@/services/images/imageEncoder';
import { fitImageSize } from '@/utils/imageSize';

export async function encodeCanvas(canvas: OffscreenCanvas): Promise<EncodedImage> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return {
    jpegBytes: new Uint8Array(await blob.arrayBuffer()),
    width: canvas.width,
    height: canvas.height,
  };
}

export async function loadBitmap(uri: string): Promise<ImageBitmap> {
  return createImageBitmap(await (await fetch(uri)).blob());
}

export class BrowserImageEncoder implements ImageEncoder {
  async encodeJpeg(uri: string, maxEdge: number): Promise<EncodedImage> {
    const bitmap = await loadBitmap(uri);
    const { width, height } = fitImageSize(bitmap, maxEdge);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    return encodeCanvas(canvas);
  }
}
