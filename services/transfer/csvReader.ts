import { parse } from 'papaparse';

import type { DateKey } from '@/types/entry';
import type { DateOrder, SourceEntry, SourceFormat } from '@/types/transfer';
import {
  type CsvLayout,
  type CsvRow,
  detectCsvLayout,
  getDateCell,
  isEntryRow,
  parseCsvEntry,
} from '@/utils/transfer/csvFormats';
import { assertEntryCount, ImportError } from '@/utils/transfer/importError';
import {
  type DateReadings,
  detectDateOrder,
  parseDateCell,
  selectDate,
} from '@/utils/transfer/spreadsheetDate';

import type { TransferTask } from './transferTask';

const ROW_BATCH_SIZE = 1000;

/** A date of the file that exists under both orders. */
export interface AmbiguousDate extends Record<DateOrder, DateKey> {
  text: string;
}

export type DateOrderPrompt = (example: AmbiguousDate) => Promise<DateOrder>;

export interface SourceDiary {
  format: SourceFormat;
  entries: SourceEntry[];
}

interface DatedRow extends CsvRow {
  readings: DateReadings;
}

async function readRows(text: string, layout: CsvLayout, task: TransferTask) {
  const rows: DatedRow[] = [];
  let rowNumber = 0;
  for (let offset = 0; offset < text.length;) {
    await task.reportProgress({ phase: 'file', completedCount: offset, totalCount: text.length });
    // Fast mode splits all of the remaining text, whatever `preview` is.
    const { data, errors, meta } = parse<string[]>(text.slice(offset), {
      delimiter: layout.delimiter,
      newline: '\n',
      preview: ROW_BATCH_SIZE,
      fastMode: false,
    });
    const [error] = errors;
    if (error) throw new ImportError('unclosedQuote', rowNumber + (error.row ?? 0) + 1);
    for (const cells of data) {
      rowNumber += 1;
      const row = { rowNumber, cells };
      if (!isEntryRow(row, layout)) continue;
      rows.push({ ...row, readings: parseDateCell(getDateCell(row, layout)) });
    }
    assertEntryCount(rows.length);
    offset = meta.truncated ? offset + meta.cursor : text.length;
  }
  return rows;
}

async function resolveDateOrder(
  rows: DatedRow[],
  layout: CsvLayout,
  askDateOrder: DateOrderPrompt,
): Promise<DateOrder> {
  const detectedOrder = detectDateOrder(rows.map((row) => row.readings));
  if (detectedOrder) return detectedOrder;
  for (const row of rows) {
    const { dayFirst, monthFirst } = row.readings;
    if (dayFirst && monthFirst && dayFirst !== monthFirst) {
      return askDateOrder({ text: getDateCell(row, layout).trim(), dayFirst, monthFirst });
    }
  }
  // No date depends on the order.
  return 'dayFirst';
}

/** Returns null when `source` has no header with a date and a text column. */
export async function readCsvDiary(
  source: string,
  askDateOrder: DateOrderPrompt,
  task: TransferTask,
): Promise<SourceDiary | null> {
  const text = source.replace(/\r\n?/g, '\n');
  const layout = detectCsvLayout(text);
  if (!layout) return null;
  const rows = await readRows(text, layout, task);
  const dateOrder = await resolveDateOrder(rows, layout, askDateOrder);

  // Daylio lists the newest row first, which decides the order within one minute.
  if (layout.format === 'daylio') rows.reverse();
  const entries = await task.mapItems('entries', rows, (row) =>
    parseCsvEntry(row, selectDate(row.readings, dateOrder), layout),
  );
  return { format: layout.format, entries };
}
