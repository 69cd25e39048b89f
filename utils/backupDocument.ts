import { DEFAULT_APPEARANCE } from '@/types/appearance';
import type { BackupDocument } from '@/types/backupDocument';

import { getBackgroundFileName } from './appearance';

/** Maps each file that `document` references to its size. The background's size is not recorded. */
export function getDocumentFiles(document: BackupDocument): Map<string, number | null> {
  const images = document.entries.flatMap((entry) => entry.images);
  const files = new Map<string, number | null>(
    images.map((image) => [image.localPath, image.bytes]),
  );
  const backgroundFileName = getBackgroundFileName(document.appearance);
  if (backgroundFileName !== null) files.set(backgroundFileName, null);
  return files;
}

/** Removes the references to `fileNames`. A removed background becomes the default one. */
export function omitDocumentFiles(
  document: BackupDocument,
  fileNames: Set<string>,
): BackupDocument {
  if (fileNames.size === 0) return document;
  const { backgroundKind, backgroundRef } = fileNames.has(
    getBackgroundFileName(document.appearance) ?? '',
  )
    ? DEFAULT_APPEARANCE
    : document.appearance;
  return {
    ...document,
    appearance: { ...document.appearance, backgroundKind, backgroundRef },
    entries: document.entries.map((entry) => ({
      ...entry,
      images: entry.images.filter((image) => !fileNames.has(image.localPath)),
    })),
  };
}
