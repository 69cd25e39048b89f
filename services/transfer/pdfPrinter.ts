import type { FONT_ASSETS } from '@/constants/fontAssets';
import type { PageLayout } from '@/utils/transfer/pageLayout';

import type { Bytes } from '../files/fileStorage';

export type FontName = keyof typeof FONT_ASSETS;

export interface PdfPrinter {
  /** Returns a bundled TrueType file in Base64, for embedding in the HTML. */
  readFontBase64(fontName: FontName): Promise<string>;
  printPdf(html: string, page: PageLayout): Promise<Bytes>;
}
