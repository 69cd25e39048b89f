import type { EncodedImage, ImageEncoder } from '@/services/images/imageEncoder';
import { fitImageSize } from '@/utils/imageSize';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff, 0xe0];
const SOURCE_SIZE = { width: 4000, height: 3000 };

/** Returns a JPEG signature followed by the URI, so that each source gives distinct bytes. */
export class FakeImageEncoder implements ImageEncoder {
  readonly unreadableUris = new Set<string>();

  async encodeJpeg(uri: string, maxEdge: number): Promise<EncodedImage> {
    if (this.unreadableUris.has(uri)) throw new Error(`Cannot decode image at ${uri}`);
    const jpegBytes = Uint8Array.from([...JPEG_SIGNATURE, ...new TextEncoder().encode(uri)]);
    return { jpegBytes, ...fitImageSize(SOURCE_SIZE, maxEdge) };
  }
}
