import type { PdfPrinter } from '@/services/transfer/pdfPrinter';

export class FakePdfPrinter implements PdfPrinter {}
