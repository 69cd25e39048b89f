import { getDocumentAsync } from 'expo-document-picker';

import { createDeviceFileStorage } from '@/services/files/deviceFileStorage';
import { createDeviceDocumentPicker } from '@/services/transfer/deviceDocumentPicker';

import { File, fileContents, resetFileSystem } from '../../support/expoFileSystemMock';

const CACHE_URI = 'file:///cache/DocumentPicker/1.zip';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  ...require('../../support/expoFileSystemMock'),
  FileMode: { ReadOnly: 'r' },
}));

beforeEach(resetFileSystem);

async function pickFile() {
  const bytes = Uint8Array.of(10, 11, 12, 13, 14);
  const handle = {
    offset: 0,
    readBytes: (length) => bytes.slice(handle.offset, handle.offset + length),
    close: jest.fn(),
  };
  fileContents.set(CACHE_URI, bytes);
  File.prototype.open = () => handle;
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'a.zip', uri: CACHE_URI }],
  });
  return { handle, document: await createDeviceDocumentPicker().pickDocument() };
}

it('returns null when the picker is canceled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createDeviceDocumentPicker().pickDocument()).toBeNull();
});

it('takes the size from the cache copy', async () => {
  const { document } = await pickFile();

  expect(document).toMatchObject({ name: 'a.zip', byteCount: 5 });
});

it('reads a range and closes the handle', async () => {
  const { document, handle } = await pickFile();

  expect([...(await document.readRange(1, 2))]).toEqual([11, 12]);
  expect(handle.close).toHaveBeenCalledTimes(1);
});

it('moves the cache copy to the temporary directory', async () => {
  await pickFile();

  expect(await createDeviceFileStorage().listFileNames('temporary')).toEqual(['1.zip']);
  expect(fileContents.has(CACHE_URI)).toBe(false);
});

it('deletes the cache copy when the move fails', async () => {
  jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(pickFile()).rejects.toThrow('ENOSPC');

  expect(fileContents.size).toBe(0);
});

it('deletes the cache copy on release', async () => {
  const { document } = await pickFile();

  await document.release();

  expect(fileContents.size).toBe(0);
});
