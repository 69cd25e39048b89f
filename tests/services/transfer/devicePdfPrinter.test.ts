import { printToFileAsync } from 'expo-print';

import { createDevicePdfPrinter } from '@/services/transfer/devicePdfPrinter';

const PAGE = { width: 595, height: 842, margin: 56 };
const mockDeletedUris = [];

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })),
}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///font.ttf' }) }) },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({
    base64: async () => btoa(uri),
    bytes: async () => Uint8Array.of(37),
    delete: () => mockDeletedUris.push(uri),
  })),
}));

it('returns the PDF and deletes its cache file', async () => {
  expect([...(await createDevicePdfPrinter().printPdf('<p>', PAGE))]).toEqual([37]);
  expect(mockDeletedUris).toContain('file:///cache/Print/1.pdf');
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
  expect(await createDevicePdfPrinter().readFontBase64('Lora_400Regular')).toBe(
    btoa('file:///font.ttf'),
  );
});
