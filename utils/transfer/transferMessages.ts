import { MAX_ENTRY_LENGTH, MAX_IMAGE_COUNT } from '@/constants/limits';
import {
  GIGABYTE,
  MAX_ARCHIVE_BYTES,
  MAX_ARCHIVE_MEMBER_COUNT,
  MAX_IMPORT_ENTRY_COUNT,
  MAX_PHOTO_BYTES,
  MAX_TEXT_BYTES,
  MEGABYTE,
} from '@/constants/transfer';
import type { OmissionReason, SourceFormat, TransferProgress } from '@/types/transfer';
import { formatInteger } from '@/utils/text';

import type { ImportError, ImportErrorCode } from './importError';

export const FORMAT_NAMES: Record<SourceFormat, string> = {
  hanamaru: 'Hanamaru',
  dayOne: 'Day One',
  daylio: 'Daylio',
  presently: 'Presently',
  csv: 'Spreadsheet',
};

/** In display order: those that lose writing come first. */
export const OMISSION_MESSAGES: Record<OmissionReason, { title: string; explanation: string }> = {
  unreadableDate: {
    title: 'Date could not be read',
    explanation: 'Left out. Correct the date in the file, then import again.',
  },
  futureDate: {
    title: 'Date is in the future',
    explanation: 'Left out. You can import again once the day has come.',
  },
  tooLong: {
    title: `Over ${formatInteger(MAX_ENTRY_LENGTH)} characters`,
    explanation: 'Left out, so that nothing you wrote is cut short.',
  },
  dayFull: {
    title: 'No room on that day',
    explanation: `Left out. With the day’s other entries it is over ${formatInteger(MAX_ENTRY_LENGTH)} characters.`,
  },
  tooManyPhotos: {
    title: `More than ${MAX_IMAGE_COUNT} photos`,
    explanation: `The entry keeps its first ${MAX_IMAGE_COUNT} photos.`,
  },
  missingPhotos: {
    title: 'Photos not available',
    explanation: `They are not in this file, or are over ${MAX_PHOTO_BYTES / MEGABYTE}\u00a0MB each. Photos come with a ZIP export.`,
  },
  unreadablePhotos: {
    title: 'Photos could not be opened',
    explanation: 'The entry was added without them.',
  },
  dateTaken: {
    title: 'Date already has an entry',
    explanation: 'Left out. The entry in your diary stays as it is.',
  },
  noText: { title: 'No text', explanation: 'Left out. An entry needs at least a word.' },
};

const IMPORT_ERROR_MESSAGES: Record<ImportErrorCode, string> = {
  emptyFile: 'There are no entries in this file.',
  unknownFormat:
    'Choose an export from Hanamaru, Day One, Daylio or Presently, or a spreadsheet saved as CSV with columns headed “date” and “text”.',
  notUtf8:
    'This file is not UTF-8 text, so some letters would come out wrong. If it is a spreadsheet, save it as “CSV UTF-8” and try again.',
  damagedArchive: 'This ZIP file is damaged or incomplete. Export or download it again.',
  unsupportedArchive:
    'This ZIP file has a password or an unusual compression. Unpack it, then zip it again without a password.',
  damagedJson: 'The JSON in this file is damaged or incomplete. Export or download it again.',
  malformedQuotes:
    'has a missing or misplaced quotation mark. Put quotation marks around its whole text, double any inside it, and try again.',
  extraColumns:
    'has more columns than the header. Put quotation marks around its text and try again.',
  newerVersion: 'This file was made by a newer version. Update Hanamaru and try again.',
  archiveTooLarge: `A ZIP file can hold up to ${MAX_ARCHIVE_BYTES / GIGABYTE} GB and ${formatInteger(MAX_ARCHIVE_MEMBER_COUNT)} files. Export a few years at a time.`,
  textTooLarge: `A file can hold up to ${MAX_TEXT_BYTES / MEGABYTE} MB of text. Export a few years at a time.`,
  tooManyEntries: `A file can hold up to ${formatInteger(MAX_IMPORT_ENTRY_COUNT)} entries. Export a few years at a time.`,
};

export function describeImportError({ code, rowNumber }: ImportError): string {
  const message = IMPORT_ERROR_MESSAGES[code];
  return rowNumber === undefined ? message : `Row ${rowNumber} ${message}`;
}

export function describeProgress({ phase, completedCount, totalCount }: TransferProgress): string {
  const position = `${formatInteger(completedCount + 1)} of ${formatInteger(totalCount)}`;
  const descriptions = {
    file: 'Opening the file',
    entries: `Entry ${position}`,
    checks: 'Comparing with your diary',
    photos: `Photo ${position}`,
    saving: `Saving entry ${position}`,
    printing: 'Laying out the pages',
  };
  return descriptions[phase];
}
