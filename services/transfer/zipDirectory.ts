import { strFromU8 } from 'fflate';

import { MAX_ARCHIVE_BYTES, MAX_ARCHIVE_MEMBER_COUNT, MEGABYTE } from '@/constants/transfer';
import { ImportError } from '@/utils/transfer/importError';

import type { PickedDocument } from './documentPicker';
import type { TransferTask } from './transferTask';

// fflate has no random access: unzipSync needs the whole file in memory, and Unzip finds the end of
// a member by scanning for signatures, which photo data can contain. This module reads the central
// directory instead. Field offsets are those of PKWARE's APPNOTE.TXT, section 4.3.
const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, length: 56 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const ZIP64_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_BYTES = 64 * MEGABYTE;

export interface ZipMember {
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc: number;
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
}

/** Little-endian integers. Reading past the end means that the file is damaged. */
class FieldReader {
  constructor(readonly bytes: Uint8Array) {}

  readUint(offset: number, length: 2 | 4 | 8): number {
    let value = 0;
    for (let index = offset + length - 1; index >= offset; index -= 1) {
      const byte = this.bytes[index];
      if (byte === undefined) throw new ImportError('damagedArchive');
      value = value * 256 + byte;
    }
    return value;
  }

  assertSignature(offset: number, { signature }: { signature: number }): void {
    if (this.readUint(offset, 4) !== signature) throw new ImportError('damagedArchive');
  }
}

async function readFields(document: PickedDocument, offset: number, length: number) {
  if (offset + length > document.byteCount) throw new ImportError('damagedArchive');
  return new FieldReader(await document.readRange(offset, length));
}

export async function isZipFile(document: PickedDocument): Promise<boolean> {
  if (document.byteCount < 4) return false;
  const signature = (await readFields(document, 0, 4)).readUint(0, 4);
  return signature === LOCAL_HEADER.signature || signature === END_RECORD.signature;
}

async function locateDirectory(document: PickedDocument) {
  const maxTailLength = ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH;
  const tailLength = Math.min(document.byteCount, maxTailLength);
  const tail = await readFields(document, document.byteCount - tailLength, tailLength);
  let endOffset = tailLength - END_RECORD.length;
  while (tail.readUint(endOffset, 4) !== END_RECORD.signature) endOffset -= 1;

  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  if (locatorOffset < 0 || tail.readUint(locatorOffset, 4) !== ZIP64_LOCATOR.signature) {
    return { length: tail.readUint(endOffset + 12, 4), offset: tail.readUint(endOffset + 16, 4) };
  }
  const recordOffset = tail.readUint(locatorOffset + 8, 8);
  const record = await readFields(document, recordOffset, ZIP64_END_RECORD.length);
  record.assertSignature(0, ZIP64_END_RECORD);
  return { length: record.readUint(40, 8), offset: record.readUint(48, 8) };
}

function readDirectoryHeader(directory: FieldReader, offset: number) {
  directory.assertSignature(offset, DIRECTORY_HEADER);
  const nameOffset = offset + DIRECTORY_HEADER.length;
  const extraOffset = nameOffset + directory.readUint(offset + 28, 2);
  const commentOffset = extraOffset + directory.readUint(offset + 30, 2);

  // The ZIP64 extra field holds 8 bytes for each placeholder, in the order of the calls below.
  let placeholderCount = 0;
  const readSize = (fieldOffset: number) => {
    const value = directory.readUint(offset + fieldOffset, 4);
    if (value !== ZIP64_PLACEHOLDER) return value;
    let position = extraOffset;
    while (directory.readUint(position, 2) !== ZIP64_FIELD_ID) {
      position += 4 + directory.readUint(position + 2, 2);
      if (position >= commentOffset) throw new ImportError('damagedArchive');
    }
    placeholderCount += 1;
    return directory.readUint(position + 4 + 8 * (placeholderCount - 1), 8);
  };
  const member: ZipMember = {
    // Some Windows tools write backslashes.
    name: strFromU8(directory.bytes.subarray(nameOffset, extraOffset)).replaceAll('\\', '/'),
    isEncrypted: (directory.readUint(offset + 8, 2) & 1) === 1,
    compressionMethod: directory.readUint(offset + 10, 2),
    crc: directory.readUint(offset + 16, 4),
    byteCount: readSize(24),
    compressedByteCount: readSize(20),
    headerOffset: readSize(42),
  };
  return { member, nextOffset: commentOffset + directory.readUint(offset + 32, 2) };
}

/** Returns the members by name. Refuses an archive beyond the limits without unpacking any of it. */
export async function readZipDirectory(
  document: PickedDocument,
  task: TransferTask,
): Promise<Map<string, ZipMember>> {
  if (document.byteCount > MAX_ARCHIVE_BYTES) throw new ImportError('archiveTooLarge');
  const { offset, length } = await locateDirectory(document);
  if (length > MAX_DIRECTORY_BYTES) throw new ImportError('archiveTooLarge');
  const directory = await readFields(document, offset, length);

  const members = new Map<string, ZipMember>();
  let unpackedByteCount = 0;
  for (let position = 0; position < length;) {
    const { member, nextOffset } = readDirectoryHeader(directory, position);
    members.set(member.name, member);
    unpackedByteCount += member.byteCount;
    if (unpackedByteCount > MAX_ARCHIVE_BYTES || members.size > MAX_ARCHIVE_MEMBER_COUNT) {
      throw new ImportError('archiveTooLarge');
    }
    position = nextOffset;
    await task.yieldIfDue();
  }
  return members;
}

export async function findDataOffset(document: PickedDocument, member: ZipMember): Promise<number> {
  const header = await readFields(document, member.headerOffset, LOCAL_HEADER.length);
  header.assertSignature(0, LOCAL_HEADER);
  return (
    member.headerOffset + LOCAL_HEADER.length + header.readUint(26, 2) + header.readUint(28, 2)
  );
}
