import type { Entry } from '@/types/entry';
import { getFilterBounds } from '@/utils/diaryFilter';

import type { DiaryStorage } from '../diaryStorage';
import { listEntries } from '../entries/entryRepository';
import type { FileStorage } from '../files/fileStorage';
import type { SharedFile } from '../sharing/fileSharing';

export interface ExportedFile extends SharedFile {
  entryCount: number;
  /** Photos whose file is missing or unreadable. */
  omittedPhotoCount: number;
}

export function getExportFileName(label: string | number, extension: 'pdf' | 'zip'): string {
  return `Hanamaru-${label}.${extension}`;
}

/** Runs `write`, which creates `fileName` in `temporary`. A failure leaves no partial file. */
export async function writeExportFile(
  files: FileStorage,
  fileName: string,
  write: () => Promise<Omit<ExportedFile, 'uri' | 'fileName'>>,
): Promise<ExportedFile> {
  try {
    const summary = await write();
    return { ...summary, fileName, uri: files.getUri('temporary', fileName) };
  } catch (error) {
    await files.deleteFile('temporary', fileName);
    throw error;
  }
}

export function listYearEntries({ database }: DiaryStorage, year: number): Promise<Entry[]> {
  return listEntries(database, getFilterBounds({ year, monthNumber: null }));
}

export function countImages(entries: Entry[]): number {
  return entries.reduce((imageCount, entry) => imageCount + entry.images.length, 0);
}
