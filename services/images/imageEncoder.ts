import type { ImageSize } from '@/utils/imageSize';

import type { Bytes } from '../files/fileStorage';

export interface EncodedImage extends ImageSize {
  jpegBytes: Bytes;
}

export interface ImageEncoder {
  /** Re-encodes the image at `uri` upright, without EXIF, with a long edge of at most `maxEdge`. */
  encodeJpeg(uri: string, maxEdge: number): Promise<EncodedImage>;
}
