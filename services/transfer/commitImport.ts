import { MAX_IMAGE_EDGE_PX } from '@/constants/limits';
import type { DateKey, Entry, EntryImage } from '@/types/entry';
import type { DatedSourceEntry, ImportResult, Omission, SourcePhoto } from '@/types/transfer';
import { createEntry } from '@/utils/entry';
import { ImportError } from '@/utils/transfer/importError';
import { countPhotos } from '@/utils/transfer/importPlan';

import type { SqlExecutor } from '../database/sqlConnection';
import type { DiaryStorage } from '../diaryStorage';
import { insertEntries } from '../entries/entryRepository';
import { type Bytes, isDiskFullError } from '../files/fileStorage';
import { scheduleImageDeletion } from '../images/imageCleanup';
import type { EncodedImage, ImageEncoder } from '../images/imageEncoder';
import { storeImage } from '../images/imageStorage';
import { logError } from '../logging';
import type { PreparedImport } from './prepareImport';
import type { TransferTask } from './transferTask';
import { readZipMember } from './zipReader';

const ENTRY_BATCH_SIZE = 100;

interface ImportContext extends PreparedImport {
  storage: DiaryStorage;
  imageEncoder: ImageEncoder;
  task: TransferTask;
  /** The files written so far. */
  imagesByDate: Map<DateKey, EntryImage[]>;
}

/** Returns null when `bytes` is not an image that the device can decode. */
async function reencodePhoto(
  { storage, imageEncoder }: ImportContext,
  bytes: Bytes,
): Promise<EncodedImage | null> {
  // Image loaders cache by URI, so each photo needs its own name. They detect the type from content.
  const fileName = `${storage.createId()}.jpg`;
  try {
    await storage.files.writeFile('temporary', fileName, bytes);
    const uri = storage.files.getUri('temporary', fileName);
    return await imageEncoder.encodeJpeg(uri, MAX_IMAGE_EDGE_PX).catch((error: unknown) => {
      if (isDiskFullError(error)) throw error;
      logError(error);
      return null;
    });
  } finally {
    await storage.files.deleteFile('temporary', fileName);
  }
}

async function loadPhoto(context: ImportContext, photo: SourcePhoto): Promise<EncodedImage | null> {
  const member = context.members.get(photo.memberName ?? '');
  if (!member) throw new ImportError('damagedArchive');
  const bytes = await readZipMember(context.document, member, context.task);
  const isJpeg = bytes[0] === 0xff && bytes[1] === 0xd8;
  if (photo.encodedSize && isJpeg) return { jpegBytes: bytes, ...photo.encodedSize };
  return reencodePhoto(context, bytes);
}

async function storePhotos(context: ImportContext): Promise<void> {
  const { plan, storage, task, imagesByDate } = context;
  const totalCount = countPhotos(plan.entries);
  let completedCount = 0;
  for (const { date, photos } of plan.entries.filter((entry) => entry.photos.length > 0)) {
    const images: EntryImage[] = [];
    imagesByDate.set(date, images);
    for (const photo of photos) {
      await task.reportProgress({ phase: 'photos', completedCount, totalCount });
      completedCount += 1;
      const encodedImage = await loadPhoto(context, photo);
      if (encodedImage) images.push(await storeImage(storage, encodedImage));
    }
  }
}

async function insertPlannedEntries(
  transaction: SqlExecutor,
  { plan, storage, task, imagesByDate }: ImportContext,
): Promise<ImportResult> {
  // Read again, because a restore or a save can have finished since the preview.
  const rows = await transaction.query<Pick<Entry, 'id' | 'date'>>('SELECT id, date FROM entries');
  const takenIds = new Set(rows.map((row) => row.id));
  const takenDates = new Set(rows.map((row) => row.date));
  const omissions = plan.entries
    .filter((entry) => takenDates.has(entry.date))
    .map((entry): Omission => ({ reason: 'dateTaken', entry }));
  const newEntries = plan.entries.filter((entry) => !takenDates.has(entry.date));

  let photoCount = 0;
  const toEntry = (entry: DatedSourceEntry): Entry => {
    const { date, text, createdAt, updatedAt } = entry;
    const id = entry.id && !takenIds.has(entry.id) ? entry.id : storage.createId();
    takenIds.add(id);
    const images = imagesByDate.get(date) ?? [];
    photoCount += images.length;
    const lostCount = entry.photos.length - images.length;
    if (lostCount > 0) omissions.push({ reason: 'unreadablePhotos', entry, photoCount: lostCount });
    return createEntry({ id, date, text, images, createdAt, updatedAt });
  };
  const totalCount = newEntries.length;
  for (let offset = 0; offset < totalCount; offset += ENTRY_BATCH_SIZE) {
    await task.reportProgress({ phase: 'saving', completedCount: offset, totalCount });
    const batch = newEntries.slice(offset, offset + ENTRY_BATCH_SIZE);
    await insertEntries(transaction, batch.map(toEntry));
  }
  task.throwIfCanceled();
  return { entryCount: totalCount, photoCount, omissions };
}

/** Writes the photos, then all rows in one transaction. A failure or cancel changes nothing. */
export function commitImport(
  storage: DiaryStorage,
  imageEncoder: ImageEncoder,
  preparedImport: PreparedImport,
  task: TransferTask,
): Promise<ImportResult> {
  const imagesByDate = new Map<DateKey, EntryImage[]>();
  const context = { ...preparedImport, storage, imageEncoder, task, imagesByDate };
  return storage.runExclusive(async () => {
    try {
      await storePhotos(context);
      return await storage.database.runTransaction((transaction) =>
        insertPlannedEntries(transaction, context),
      );
    } finally {
      // Deletes only the files that no committed row references.
      scheduleImageDeletion(storage, [...imagesByDate.values()].flat());
    }
  });
}
