import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { createDeviceDocumentPicker } from '@/services/transfer/deviceDocumentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), FileMode: { ReadOnly: 'r' } }));

async function pickFile() {
  const bytes = Uint8Array.of(10, 11, 12, 13, 14);
  const handle = {
    offset: 0,
    readBytes: (length) => bytes.slice(handle.offset, handle.offset + length),
    close: jest.fn(),
  };
  const file = { exists: true, size: bytes.length, open: () => handle, delete: jest.fn() };
  jest.mocked(File).mockImplementation(() => file);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'a.zip', uri: 'file:///cache/1.zip' }],
  });
  return { file, handle, document: await createDeviceDocumentPicker().pickDocument() };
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

it('deletes the cache copy on release', async () => {
  const { document, file } = await pickFile();

  await document.release();

  expect(file.delete).toHaveBeenCalledTimes(1);
});
