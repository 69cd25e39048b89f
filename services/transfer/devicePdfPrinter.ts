import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { FONT_ASSETS } from '@/constants/fontAssets';

import { moveToTemporaryDirectory } from './deviceTemporaryFile';
import type { PdfPrinter } from './pdfPrinter';

export function createDevicePdfPrinter(): PdfPrinter {
  return {
    async readFontBase64(fontName) {
      const { localUri } = await Asset.fromModule(FONT_ASSETS[fontName]).downloadAsync();
      if (!localUri) throw new Error(`Font asset ${fontName} has no localUri`);
      return new File(localUri).base64();
    },
    async printPdf(html, { width, height, margin }) {
      const { uri } = await printToFileAsync({
        html,
        width,
        height,
        // iOS only. Android takes the margins from the document's @page rule.
        margins: { top: margin, right: margin, bottom: margin, left: margin },
        // Android only. The default follows the system font size.
        textZoom: 100,
      });
      const pdfFile = await moveToTemporaryDirectory(uri);
      return pdfFile.bytes().finally(() => pdfFile.delete());
    },
  };
}
