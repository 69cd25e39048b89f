import type { DateKey } from '@/types/entry';

import type { DiaryStorage } from '../diaryStorage';
import type { Bytes } from '../files/fileStorage';
import { logError } from '../logging';
import type { EntrySharing, ShareResult } from './entrySharing';

interface ImageShare {
  date: DateKey;
  jpegBytes: Bytes;
  message?: string;
}

/**
 * Shares `jpegBytes` through a temporary file, because other apps cannot read `images` on Android.
 * If the app is killed before the file is deleted, the next start-up deletes it.
 */
export async function shareImage(
  { files, createId }: DiaryStorage,
  entrySharing: EntrySharing,
  { date, jpegBytes, message }: ImageShare,
): Promise<ShareResult> {
  // The suffix keeps the pending deletion of an earlier share away from this file.
  const fileName = `Hanamaru-${date}-${createId().slice(0, 8)}.jpg`;
  const deleteFile = () => files.deleteFile('temporary', fileName).catch(logError);
  try {
    await files.writeFile('temporary', fileName, jpegBytes);
    const imageUri = files.getUri('temporary', fileName);
    const result = await entrySharing.openShareSheet({ message, imageUri });
    setTimeout(deleteFile, entrySharing.fileRetentionMs);
    return result;
  } catch (error) {
    await deleteFile();
    throw error;
  }
}
