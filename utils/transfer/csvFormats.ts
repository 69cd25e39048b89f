import { parse } from 'papaparse';

import type { DateKey } from '@/types/entry';
import type { SourceEntry, SourceFormat } from '@/types/transfer';
import { createPreview, isBlank } from '@/utils/text';

import { unescapeFormula } from './hanamaruFormat';
import { convertHtmlToText } from './htmlToText';
import { ImportError } from './importError';
import { parseDateCell, parseTimeCell, selectDate } from './spreadsheetDate';
import { utcTimestampSchema } from './timestamp';

const DELIMITERS = [',', ';', '\t', '|'];
// Papa Parse recognizes a quoted cell after a space only when the space is part of the delimiter.
const SPACED_DELIMITERS = [', ', '; '];
const HEADER_SEARCH_LENGTH = 20_000;
// Normalized column names, in order of preference. Daylio has both full_date and a localized date.
const DATE_COLUMNS = ['fulldate', 'entrydate', 'date'];
const TITLE_COLUMN_PATTERN = /^(?:note)?title$/;
// A repeated column can be numbered, as in "entry 2", "entry #2" or "entry (2)".
const TEXT_COLUMN_PATTERN = /^(?:entrycontent|text|entry|notes?|content)(?:[#(.]?\d+\)?)?$/;
const DEFAULT_TIME = '12:00:00';

export interface CsvLayout {
  format: SourceFormat;
  delimiter: string;
  /** The header has spaces after its delimiters, so leading spaces are not part of a text. */
  isPadded: boolean;
  headerRowNumber: number;
  headerCells: string[];
  /** `headerCells`, normalized. */
  columnNames: string[];
  dateIndex: number;
  titleIndexes: number[];
  /** A spreadsheet can have several text columns, such as both "entry" and "note". */
  textIndexes: number[];
}

export interface CsvRow {
  rowNumber: number;
  cells: string[];
}

function normalizeColumnName(cell: string): string {
  return cell.toLowerCase().replace(/[\s_"':*-]/g, '');
}

function findDateColumn(columnNames: string[]): number | undefined {
  return DATE_COLUMNS.map((name) => columnNames.indexOf(name)).find((index) => index >= 0);
}

function findColumns(columnNames: string[], pattern: RegExp): number[] {
  return columnNames.flatMap((name, index) => (pattern.test(name) ? [index] : []));
}

function detectFormat(columnNames: string[]): SourceFormat {
  const hasColumns = (...names: string[]) => names.every((name) => columnNames.includes(name));
  if (hasColumns('fulldate', 'mood', 'note')) return 'daylio';
  if (hasColumns('entrydate', 'entrycontent')) return 'presently';
  return hasColumns('date', 'text', 'stars', 'words') ? 'hanamaru' : 'csv';
}

function findHeader(rows: string[][], delimiter: string): CsvLayout | null {
  for (const [index, cells] of rows.entries()) {
    const columnNames = cells.map(normalizeColumnName);
    const dateIndex = findDateColumn(columnNames);
    const textIndexes = findColumns(columnNames, TEXT_COLUMN_PATTERN);
    if (dateIndex === undefined || textIndexes.length === 0) continue;
    const format = detectFormat(columnNames);
    const isPadded = cells.slice(1).every((cell) => cell.startsWith(' '));
    return {
      format,
      delimiter,
      isPadded,
      headerRowNumber: index + 1,
      headerCells: cells,
      columnNames,
      dateIndex,
      titleIndexes: findColumns(columnNames, TITLE_COLUMN_PATTERN),
      textIndexes,
    };
  }
  return null;
}

/**
 * Finds the row that names a date and a text column, with the delimiter that gives the most
 * valid rows. `text` has LF line endings.
 */
export function detectCsvLayout(text: string): CsvLayout | null {
  const sample = text.slice(0, HEADER_SEARCH_LENGTH);
  const spacedDelimiters = SPACED_DELIMITERS.filter((spaced) => sample.includes(`${spaced}"`));
  const candidates = [...spacedDelimiters, ...DELIMITERS].flatMap((delimiter) => {
    const rows = parse<string[]>(sample, { delimiter, newline: '\n' }).data;
    const layout = findHeader(rows, delimiter);
    if (!layout) return [];
    const validRows = rows.filter(
      (cells) =>
        cells.length === layout.columnNames.length &&
        selectDate(parseDateCell(cells[layout.dateIndex] ?? ''), 'dayFirst'),
    );
    return { layout, validRowCount: validRows.length };
  });
  return (
    candidates.sort((first, second) => second.validRowCount - first.validRowCount)[0]?.layout ??
    null
  );
}

export function getDateCell({ cells }: CsvRow, layout: CsvLayout): string {
  return cells[layout.dateIndex] ?? '';
}

/** False for the title, the header and its repetitions, and empty rows. */
export function isEntryRow(row: CsvRow, layout: CsvLayout): boolean {
  return (
    row.rowNumber > layout.headerRowNumber &&
    !row.cells.every(isBlank) &&
    normalizeColumnName(getDateCell(row, layout)) !== layout.columnNames[layout.dateIndex]
  );
}

/** Returns the headers of a generic CSV's columns that have content and are not imported. */
export function listIgnoredColumns(rows: CsvRow[], layout: CsvLayout): string[] {
  if (layout.format !== 'csv') return [];
  const { headerCells, columnNames, dateIndex, titleIndexes, textIndexes } = layout;
  const importedIndexes = [dateIndex, columnNames.indexOf('time'), ...titleIndexes, ...textIndexes];
  return headerCells.flatMap((header, index) => {
    if (importedIndexes.includes(index)) return [];
    if (rows.every(({ cells }) => isBlank(cells[index] ?? ''))) return [];
    return createPreview(header) || `Column ${index + 1}`;
  });
}

/** Rejoins text in the last column that unquoted delimiters have split. */
function mergeExtraCells({ cells, rowNumber }: CsvRow, layout: CsvLayout): string[] {
  const lastIndex = layout.columnNames.length - 1;
  if (cells.slice(lastIndex + 1).every(isBlank)) return cells;
  if (!layout.textIndexes.includes(lastIndex)) throw new ImportError('extraColumns', rowNumber);
  return [...cells.slice(0, lastIndex), cells.slice(lastIndex).join(layout.delimiter)];
}

function convertText(cell: string, format: SourceFormat): string {
  if (format === 'daylio') return convertHtmlToText(cell);
  return format === 'hanamaru' ? unescapeFormula(cell) : cell;
}

/** `date` is the resolved date cell, or null when it is unreadable. */
export function parseCsvEntry(row: CsvRow, date: DateKey | null, layout: CsvLayout): SourceEntry {
  const mergedCells = mergeExtraCells(row, layout);
  const cells = layout.isPadded ? mergedCells.map((cell) => cell.trimStart()) : mergedCells;
  const getCell = (columnName: string) => cells[layout.columnNames.indexOf(columnName)] ?? '';
  const titles = layout.titleIndexes.map((index) => cells[index] ?? '');
  const bodies = layout.textIndexes.map((index) => convertText(cells[index] ?? '', layout.format));
  const text = [...titles, ...bodies].filter((part) => !isBlank(part)).join('\n');
  const photoNames = layout.format === 'hanamaru' ? getCell('photos').match(/\S+/g) : null;
  const photos = (photoNames ?? []).map(() => ({ memberName: null }));
  const dateCell = getDateCell(row, layout);
  if (date === null) {
    const quotedDate = isBlank(dateCell) ? '' : `: “${createPreview(dateCell)}”`;
    return { date, location: `Row ${row.rowNumber}${quotedDate}`, text, photos };
  }

  const getTimestamp = (columnName: string) =>
    layout.format === 'hanamaru'
      ? utcTimestampSchema.safeParse(getCell(columnName)).data
      : undefined;
  const time = parseTimeCell(getCell('time')) ?? parseTimeCell(dateCell) ?? DEFAULT_TIME;
  const createdAt = getTimestamp('createdat') ?? new Date(`${date}T${time}`).toISOString();
  return { date, text, photos, createdAt, updatedAt: getTimestamp('updatedat') ?? createdAt };
}
