import type { Entry, EntryImage } from '@/types/entry';
import { getToday } from '@/utils/dateKey';
import {
  CSV_HEADER,
  formatCsvRow,
  formatJsonEntry,
  getPhotoMemberName,
  JSON_FOOTER,
  JSON_HEADER,
} from '@/utils/transfer/hanamaruFormat';

import type { DiaryStorage } from '../diaryStorage';
import { listEntryYears } from '../entries/entryRepository';
import {
  countImages,
  type ExportedFile,
  getExportFileName,
  listYearEntries,
  writeExportFile,
} from './exportFile';
import type { TransferTask } from './transferTask';
import { ZipWriter } from './zipWriter';

const ENTRY_BATCH_SIZE = 50;

async function listAllEntries(storage: DiaryStorage, task: TransferTask): Promise<Entry[]> {
  const entriesByYear: Entry[][] = [];
  for (const year of await listEntryYears(storage.database)) {
    entriesByYear.unshift(await listYearEntries(storage, year));
    await task.yieldIfDue();
  }
  return entriesByYear.flat();
}

/** Returns `entries` without the images whose file is missing. */
async function writePhotos(
  { files }: DiaryStorage,
  writer: ZipWriter,
  entries: Entry[],
  task: TransferTask,
): Promise<Entry[]> {
  const totalCount = countImages(entries);
  const writtenEntries: Entry[] = [];
  let completedCount = 0;
  for (const entry of entries) {
    const images: EntryImage[] = [];
    for (const image of entry.images) {
      await task.reportProgress({ phase: 'photos', completedCount, totalCount });
      completedCount += 1;
      if (!(await files.getFileSize('images', image.localPath))) continue;
      const bytes = await files.readFile('images', image.localPath);
      await writer.addUncompressed(getPhotoMemberName(entry, images.length), bytes);
      images.push(image);
    }
    writtenEntries.push({ ...entry, images });
  }
  return writtenEntries;
}

async function writeEntries(writer: ZipWriter, entries: Entry[], task: TransferTask) {
  const members = [
    { name: 'entries.json', header: JSON_HEADER, format: formatJsonEntry, footer: JSON_FOOTER },
    { name: 'entries.csv', header: CSV_HEADER, format: formatCsvRow, footer: '' },
  ];
  const totalCount = entries.length;
  for (const [memberIndex, { name, header, format, footer }] of members.entries()) {
    await writer.addText(name, async (write) => {
      await write(header);
      for (let offset = 0; offset < totalCount; offset += ENTRY_BATCH_SIZE) {
        const completedCount = Math.floor((memberIndex * totalCount + offset) / members.length);
        await task.reportProgress({ phase: 'entries', completedCount, totalCount });
        const batch = entries.slice(offset, offset + ENTRY_BATCH_SIZE);
        await write(batch.map((entry, index) => format(entry, offset + index)).join(''));
      }
      await write(footer);
    });
  }
}

/** Writes the whole diary to a ZIP in `temporary`, with one photo in memory at a time. */
export function exportDiaryZip(storage: DiaryStorage, task: TransferTask): Promise<ExportedFile> {
  const { files } = storage;
  const fileName = getExportFileName(getToday(), 'zip');
  return storage.runExclusive(() =>
    writeExportFile(files, fileName, async () => {
      const entries = await listAllEntries(storage, task);
      await files.writeFile('temporary', fileName, new Uint8Array());
      const writer = new ZipWriter((bytes) => files.appendFile('temporary', fileName, bytes));
      const writtenEntries = await writePhotos(storage, writer, entries, task);
      await writeEntries(writer, writtenEntries, task);
      await writer.finish();
      return {
        mimeType: 'application/zip',
        entryCount: entries.length,
        omittedPhotoCount: countImages(entries) - countImages(writtenEntries),
      };
    }),
  );
}
