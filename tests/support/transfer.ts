import { strToU8, zipSync } from 'fflate';

import { FakeDocumentPicker } from '@/dev/fakes/FakeDocumentPicker';
import { FakeImageEncoder } from '@/dev/fakes/FakeImageEncoder';
import type { DiaryStorage } from '@/services/diaryStorage';
import { ALL_DATES, listEntries } from '@/services/entries/entryRepository';
import { commitImport } from '@/services/transfer/commitImport';
import type { DateOrderPrompt } from '@/services/transfer/csvReader';
import { exportDiaryZip } from '@/services/transfer/exportDiaryZip';
import { prepareImport } from '@/services/transfer/prepareImport';
import { TransferTask } from '@/services/transfer/transferTask';

import { createTestStorage } from './testServices';

type Content = string | Uint8Array;

export function toBytes(content: Content) {
  return new Uint8Array(typeof content === 'string' ? strToU8(content) : content);
}

export function buildZip(members: Record<string, Content>) {
  return zipSync(
    Object.fromEntries(Object.entries(members).map(([name, content]) => [name, toBytes(content)])),
  );
}

export function buildDayOneJson(entries: object[]) {
  const defaults = { creationDate: '2024-03-25T09:00:00Z', text: 'I rested.' };
  return JSON.stringify({
    metadata: { version: '1.0' },
    entries: entries.map((entry) => ({ ...defaults, ...entry })),
  });
}

export async function createDocument(content: Content) {
  const picker = new FakeDocumentPicker();
  picker.nextFile = { name: 'diary', bytes: toBytes(content) };
  return (await picker.pickDocument())!;
}

export const rejectDateOrderPrompt: DateOrderPrompt = (example) => {
  throw new Error(`Unexpected date order prompt for ${example.text}`);
};

export async function previewFile(
  content: Content,
  { storage, askDateOrder }: { storage?: DiaryStorage; askDateOrder?: DateOrderPrompt } = {},
) {
  return prepareImport(
    storage ?? (await createTestStorage()),
    await createDocument(content),
    askDateOrder ?? rejectDateOrderPrompt,
    new TransferTask(),
  );
}

/** Returns the planned entries as `[date, text]`. */
export async function previewTexts(...parameters: Parameters<typeof previewFile>) {
  const { plan } = await previewFile(...parameters);
  return plan.entries.map(({ date, text }) => [date, text]);
}

export async function importFile(storage: DiaryStorage, content: Content) {
  const preview = await previewFile(content, { storage });
  return commitImport(storage, new FakeImageEncoder(), preview, new TransferTask());
}

export async function exportZipBytes(storage: DiaryStorage) {
  const { fileName } = await exportDiaryZip(storage, new TransferTask());
  return storage.files.readFile('temporary', fileName);
}

/** Returns every entry, with each image's content in place of its file name. */
export async function readDiary({ database, files }: DiaryStorage) {
  const entries = await listEntries(database, ALL_DATES);
  return Promise.all(
    entries.map(async (entry) => ({
      ...entry,
      images: await Promise.all(
        entry.images.map(async ({ localPath, width, height, bytes }) => ({
          width,
          height,
          bytes,
          content: Buffer.from(await files.readFile('images', localPath)).toString('hex'),
        })),
      ),
    })),
  );
}
