import type { PdfPrinter } from './pdfPrinter';

export function createDevicePdfPrinter(): PdfPrinter {
  return {};
}
