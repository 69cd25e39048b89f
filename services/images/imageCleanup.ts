import type { EntryImage } from '@/types/entry';

import type { DiaryStorage } from '../diaryStorage';
import { logError } from '../logging';
import { APPEARANCE_SETTING, DRAFT_SETTING } from '../settings/settingDefinitions';
import { readSetting } from '../settings/settingsRepository';

// A failed read rejects before any file is deleted.
async function deleteUnreferencedFiles(storage: DiaryStorage, fileNames: string[]): Promise<void> {
  const referencedFileNames = await storage.database.runTransaction(async (transaction) => {
    const entryImages = await transaction.query<{ localPath: string }>(
      `SELECT local_path AS localPath FROM images
       WHERE local_path IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(fileNames)],
    );
    const draft = await readSetting(transaction, DRAFT_SETTING);
    const appearance = await readSetting(transaction, APPEARANCE_SETTING);
    const images = [...entryImages, ...(draft?.images ?? [])];
    return new Set([...images.map((image) => image.localPath), appearance.backgroundRef]);
  });
  for (const fileName of fileNames) {
    if (!referencedFileNames.has(fileName)) await storage.files.deleteFile('images', fileName);
  }
}

/**
 * Deletes the files of `images` that no entry, draft or setting references, once any running backup
 * has finished. After a failure, the next start-up deletes them.
 */
export function scheduleImageDeletion(
  storage: DiaryStorage,
  images: Pick<EntryImage, 'localPath'>[],
): void {
  if (images.length === 0) return;
  const fileNames = images.map((image) => image.localPath);
  storage.runExclusive(() => deleteUnreferencedFiles(storage, fileNames)).catch(logError);
}

export function deleteOrphanedImages(storage: DiaryStorage): Promise<void> {
  return storage.runExclusive(async () => {
    const fileNames = await storage.files.listFileNames('images');
    const candidates = fileNames.filter((fileName) => !storage.recentImageFileNames.has(fileName));
    await deleteUnreferencedFiles(storage, candidates);
  });
}
