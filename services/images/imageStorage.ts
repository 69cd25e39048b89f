import type { EntryImage } from '@/types/entry';

import type { DiaryStorage } from '../diaryStorage';
import type { EncodedImage } from './imageEncoder';

/** Writes a new file in `images`. The caller then commits a row that references it. */
export async function storeImage(
  storage: DiaryStorage,
  { jpegBytes, width, height }: EncodedImage,
): Promise<EntryImage> {
  const id = storage.createId();
  const localPath = `${id}.jpg`;
  storage.recentImageFileNames.add(localPath);
  try {
    await storage.files.writeFile('images', localPath, jpegBytes);
  } catch (error) {
    await storage.files.deleteFile('images', localPath);
    throw error;
  }
  return { id, localPath, width, height, bytes: jpegBytes.length };
}
