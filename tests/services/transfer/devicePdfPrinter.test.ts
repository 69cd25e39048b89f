import { printToFileAsync } from 'expo-print';

import { createDevicePdfPrinter } from '@/services/transfer/devicePdfPrinter';

import { File, fileContents, resetFileSystem } from '../../support/expoFileSystemMock';

const PAGE = { width: 595, height: 842, margin: 56 };

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })),
}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///font.ttf' }) }) },
}));
jest.mock('expo-file-system', () => require('../../support/expoFileSystemMock'));

beforeEach(() => {
  resetFileSystem();
  fileContents.set('file:///cache/Print/1.pdf', Uint8Array.of(37));
});

it('returns the PDF and deletes its cache file', async () => {
  expect([...(await createDevicePdfPrinter().printPdf('<p>', PAGE))]).toEqual([37]);
  expect(fileContents.size).toBe(0);
});

it('reads the PDF from the temporary directory', async () => {
  const readBytes = jest.spyOn(File.prototype, 'bytes');

  await createDevicePdfPrinter().printPdf('<p>', PAGE);

  expect(readBytes.mock.contexts.at(-1).uri).toBe('file:///cache/temporary/1.pdf');
});

it('prints at the page size, independently of the system font size', async () => {
  await createDevicePdfPrinter().printPdf('<p>', PAGE);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>',
    width: 595,
    height: 842,
    margins: { top: 56, right: 56, bottom: 56, left: 56 },
    textZoom: 100,
  });
});

it('reads a font from its local asset file', async () => {
  File.prototype.base64 = async function () {
    return btoa(this.uri);
  };

  expect(await createDevicePdfPrinter().readFontBase64('Lora_400Regular')).toBe(
    btoa('file:///font.ttf'),
  );
});
