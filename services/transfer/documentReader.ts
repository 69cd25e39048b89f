import { MAX_PHOTO_BYTES, MAX_TEXT_BYTES } from '@/constants/transfer';
import { isBlank } from '@/utils/text';
import { assertEntryCount, ImportError } from '@/utils/transfer/importError';

import type { Bytes } from '../files/fileStorage';
import { type DateOrderPrompt, readCsvDiary, type SourceDiary } from './csvReader';
import type { PickedDocument } from './documentPicker';
import { readJsonDiary } from './jsonReader';
import type { TransferTask } from './transferTask';
import { isZipFile, readZipDirectory, type ZipMember } from './zipDirectory';
import { readZipMember } from './zipReader';

const DECODE_CHUNK_BYTES = 256 * 1024;
const JSON_START_PATTERN = /^\s*(\{|\[\s*[{\]])/;
const MACOS_METADATA_PATTERN = /(^|\/)(__MACOSX\/|\._)/;

export interface DocumentContent extends SourceDiary {
  /** Empty unless the document is a ZIP. */
  members: Map<string, ZipMember>;
}

async function decodeUtf8(bytes: Bytes, task: TransferTask): Promise<string> {
  // UTF-16 without a byte order mark can be valid UTF-8, but has a NUL in every ASCII character.
  if (bytes.subarray(0, 16).includes(0)) throw new ImportError('notUtf8');
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_BYTES) {
    await task.yieldIfDue();
    const end = offset + DECODE_CHUNK_BYTES;
    try {
      parts.push(decoder.decode(bytes.subarray(offset, end), { stream: end < bytes.length }));
    } catch {
      throw new ImportError('notUtf8');
    }
  }
  return parts.join('');
}

async function readTextFile(
  document: PickedDocument,
  askDateOrder: DateOrderPrompt,
  task: TransferTask,
): Promise<SourceDiary[]> {
  if (document.byteCount > MAX_TEXT_BYTES) throw new ImportError('textTooLarge');
  const text = await decodeUtf8(await document.readRange(0, document.byteCount), task);
  if (isBlank(text)) throw new ImportError('emptyFile');
  const diary = JSON_START_PATTERN.test(text)
    ? await readJsonDiary(text, () => null, task)
    : await readCsvDiary(text, askDateOrder, task);
  return diary ? [diary] : [];
}

/** Finds a photo by its path or by its name without extension, in `photos/` beside `jsonName`. */
function createPhotoFinder(members: ZipMember[]) {
  const namesByReference = new Map<string, string>();
  for (const { name, byteCount } of members) {
    if (byteCount === 0 || byteCount > MAX_PHOTO_BYTES) continue;
    namesByReference.set(name, name).set(name.replace(/\.\w+$/, ''), name);
  }
  return (jsonName: string, reference: string) => {
    const directory = jsonName.slice(0, jsonName.lastIndexOf('/') + 1);
    const path = reference.includes('/') ? reference : `photos/${reference}`;
    return namesByReference.get(directory + path) ?? null;
  };
}

async function readArchive(
  document: PickedDocument,
  allMembers: ZipMember[],
  askDateOrder: DateOrderPrompt,
  task: TransferTask,
): Promise<SourceDiary[]> {
  const members = allMembers.filter(({ name }) => !MACOS_METADATA_PATTERN.test(name));
  const findPhoto = createPhotoFinder(members);
  const readMembers = async (
    extension: string,
    readDiary: (text: string, name: string) => Promise<SourceDiary | null>,
  ) => {
    const textMembers = members.filter(({ name }) => name.toLowerCase().endsWith(extension));
    const byteCount = textMembers.reduce((sum, member) => sum + member.byteCount, 0);
    if (byteCount > MAX_TEXT_BYTES) throw new ImportError('textTooLarge');
    const diaries: SourceDiary[] = [];
    for (const member of textMembers) {
      const text = await decodeUtf8(await readZipMember(document, member, task), task);
      const diary = await readDiary(text, member.name);
      if (diary) diaries.push(diary);
    }
    return diaries;
  };

  const journals = await readMembers('.json', (text, name) =>
    readJsonDiary(text, (reference) => findPhoto(name, reference), task),
  );
  // Beside JSON, a CSV file repeats the same entries.
  if (journals.length > 0) return journals;
  return readMembers('.csv', (text) => readCsvDiary(text, askDateOrder, task));
}

/** Recognizes the format from the content. Rejects with an ImportError for an unusable file. */
export async function readDocument(
  document: PickedDocument,
  askDateOrder: DateOrderPrompt,
  task: TransferTask,
): Promise<DocumentContent> {
  const members = (await isZipFile(document)) ? await readZipDirectory(document, task) : null;
  const diaries = members
    ? await readArchive(document, [...members.values()], askDateOrder, task)
    : await readTextFile(document, askDateOrder, task);

  const format = diaries[0]?.format;
  if (!format) throw new ImportError('unknownFormat');
  const entries = diaries.flatMap((diary) => diary.entries);
  if (entries.length === 0) throw new ImportError('emptyFile');
  assertEntryCount(entries.length);
  const ignoredColumns = [...new Set(diaries.flatMap((diary) => diary.ignoredColumns))];
  return { format, entries, ignoredColumns, members: members ?? new Map() };
}
