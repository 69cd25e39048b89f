import { strFromU8 } from 'fflate';

import { PDF_PHOTO_EDGE_PX } from '@/constants/transfer';
import { DIARY_FONTS } from '@/constants/typography';
import type { AppearanceSettings } from '@/types/appearance';
import type { Entry, EntryImage } from '@/types/entry';
import type { Locale } from '@/types/locale';
import { selectPageLayout } from '@/utils/transfer/pageLayout';
import { type BookEntry, type BookPhoto, buildYearBookHtml } from '@/utils/transfer/yearBookHtml';

import type { DiaryStorage } from '../diaryStorage';
import { isDiskFullError } from '../files/fileStorage';
import { logError } from '../logging';
import type { Services } from '../services';
import {
  countImages,
  type ExportedFile,
  getExportFileName,
  listYearEntries,
  writeExportFile,
} from './exportFile';
import type { TransferTask } from './transferTask';

interface YearPdfOptions extends Pick<Services, 'imageEncoder' | 'pdfPrinter'> {
  storage: DiaryStorage;
  year: number;
  appearance: AppearanceSettings;
  locale: Locale;
}

/** Returns null when the image cannot be read. */
async function createBookPhoto(
  { storage, imageEncoder }: YearPdfOptions,
  image: EntryImage,
): Promise<BookPhoto | null> {
  try {
    const uri = storage.files.getUri('images', image.localPath);
    const { jpegBytes, width, height } = await imageEncoder.encodeJpeg(uri, PDF_PHOTO_EDGE_PX);
    return { jpegBase64: btoa(strFromU8(jpegBytes, true)), width, height };
  } catch (error) {
    if (isDiskFullError(error)) throw error;
    logError(error);
    return null;
  }
}

async function createBookEntries(options: YearPdfOptions, entries: Entry[], task: TransferTask) {
  const totalCount = countImages(entries);
  const bookEntries: BookEntry[] = [];
  let completedCount = 0;
  let omittedPhotoCount = 0;
  for (const { images, ...entry } of entries) {
    const photos: BookPhoto[] = [];
    for (const image of images) {
      await task.reportProgress({ phase: 'photos', completedCount, totalCount });
      completedCount += 1;
      const photo = await createBookPhoto(options, image);
      if (photo) photos.push(photo);
      else omittedPhotoCount += 1;
    }
    bookEntries.push({ ...entry, photos });
  }
  return { bookEntries, omittedPhotoCount };
}

/** Writes the entries of `options.year` to a PDF in `temporary`. */
export function exportYearPdf(options: YearPdfOptions, task: TransferTask): Promise<ExportedFile> {
  const { storage, pdfPrinter, year, appearance, locale } = options;
  const fileName = getExportFileName(year, 'pdf');
  return storage.runExclusive(() =>
    writeExportFile(storage.files, fileName, async () => {
      const entries = await listYearEntries(storage, year);
      const { bookEntries, omittedPhotoCount } = await createBookEntries(options, entries, task);

      await task.reportProgress({ phase: 'printing', completedCount: 0, totalCount: 0 });
      const font = DIARY_FONTS[appearance.fontFamily];
      const fonts = {
        regular: await pdfPrinter.readFontBase64(font.regular),
        semiBold: await pdfPrinter.readFontBase64(font.semiBold),
      };
      const page = selectPageLayout(locale);
      const book = { year, entries: bookEntries, appearance, fonts, locale, page };
      const pdfBytes = await pdfPrinter.printPdf(buildYearBookHtml(book), page);
      task.throwIfCanceled();

      await storage.files.writeFile('temporary', fileName, pdfBytes);
      return { mimeType: 'application/pdf', entryCount: entries.length, omittedPhotoCount };
    }),
  );
}
