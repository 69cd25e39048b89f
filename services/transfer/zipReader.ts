import { Inflate, ZipPassThrough } from 'fflate';

import { ImportError } from '@/utils/transfer/importError';

import type { Bytes } from '../files/fileStorage';
import type { PickedDocument } from './documentPicker';
import type { TransferTask } from './transferTask';
import { findDataOffset, type ZipMember } from './zipDirectory';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const CHUNK_BYTES = 64 * 1024;

/** Unpacks one member and verifies its size and CRC. The caller limits `member.byteCount`. */
export async function readZipMember(
  document: PickedDocument,
  member: ZipMember,
  task: TransferTask,
): Promise<Bytes> {
  const { compressionMethod, compressedByteCount } = member;
  if (member.isEncrypted || ![STORED_METHOD, DEFLATE_METHOD].includes(compressionMethod)) {
    throw new ImportError('unsupportedArchive');
  }
  const dataOffset = await findDataOffset(document, member);
  if (dataOffset + compressedByteCount > document.byteCount) {
    throw new ImportError('damagedArchive');
  }

  const bytes = new Uint8Array(member.byteCount);
  let byteCount = 0;
  // fflate exposes CRC-32 only through its ZIP streams.
  const output = new ZipPassThrough(member.name);
  output.ondata = (_error, chunk) => {
    // Throws when the data exceeds its declared size.
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
  };
  const input =
    compressionMethod === DEFLATE_METHOD
      ? new Inflate((chunk, isFinal) => output.push(chunk, isFinal))
      : output;

  for (let offset = 0; offset < compressedByteCount; offset += CHUNK_BYTES) {
    const length = Math.min(CHUNK_BYTES, compressedByteCount - offset);
    const chunk = await document.readRange(dataOffset + offset, length);
    try {
      input.push(chunk, offset + length === compressedByteCount);
    } catch {
      throw new ImportError('damagedArchive');
    }
    await task.yieldIfDue();
  }
  if (byteCount !== member.byteCount || output.crc >>> 0 !== member.crc) {
    throw new ImportError('damagedArchive');
  }
  return bytes;
}
