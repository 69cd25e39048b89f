import { MAX_IMPORT_ENTRY_COUNT } from '@/constants/transfer';

export type ImportErrorCode =
  | 'emptyFile'
  | 'unknownFormat'
  | 'notUtf8'
  | 'damagedArchive'
  | 'unsupportedArchive'
  | 'damagedJson'
  | 'malformedQuotes'
  | 'extraColumns'
  | 'newerVersion'
  | 'archiveTooLarge'
  | 'textTooLarge'
  | 'tooManyEntries';

/** A file that cannot be imported. `rowNumber` is 1-based, as in a spreadsheet. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    readonly rowNumber?: number,
  ) {
    super(`Import refused with code ${code}${rowNumber ? ` at row ${rowNumber}` : ''}`);
  }
}

export function assertEntryCount(entryCount: number): void {
  if (entryCount > MAX_IMPORT_ENTRY_COUNT) throw new ImportError('tooManyEntries');
}
