import type { Bytes } from '@/services/files/fileStorage';
import type { FontName, PdfPrinter } from '@/services/transfer/pdfPrinter';
import type { PageLayout } from '@/utils/transfer/pageLayout';

/** Records each job and returns its HTML in place of a PDF. */
export class FakePdfPrinter implements PdfPrinter {
  readonly jobs: { html: string; page: PageLayout }[] = [];

  async readFontBase64(fontName: FontName): Promise<string> {
    return btoa(fontName);
  }

  async printPdf(html: string, page: PageLayout): Promise<Bytes> {
    this.jobs.push({ html, page });
    return new TextEncoder().encode(html);
  }
}
