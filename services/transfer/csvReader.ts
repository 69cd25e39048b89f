import { parse } from 'papaparse';

import type { AmbiguousDate, DateOrder, SourceEntry, SourceFormat } from '@/types/transfer';
import { getToday } from '@/utils/dateKey';
import {
  type CsvLayout,
  type CsvRow,
  detectCsvLayout,
  getDateCell,
  isEntryRow,
  listIgnoredColumns,
  parseCsvEntry,
} from '@/utils/transfer/csvFormats';
import { type DateCell, findAmbiguousDate, listPossibleOrders } from '@/utils/transfer/dateOrder';
import { assertEntryCount, ImportError } from '@/utils/transfer/importError';
import { parseDateCell, selectDate } from '@/utils/transfer/spreadsheetDate';

import type { TransferTask } from './transferTask';

const ROW_BATCH_SIZE = 1000;

export type DateOrderPrompt = (example: AmbiguousDate) => Promise<DateOrder>;

export interface SourceDiary {
  format: SourceFormat;
  entries: SourceEntry[];
  /** The headers of the CSV columns whose content is not in `entries`. */
  ignoredColumns: string[];
}

interface DatedRow extends CsvRow {
  dateCell: DateCell;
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
    // With a given delimiter and no header option, the only errors are MissingQuotes and
    // InvalidQuotes. An unclosed quote is reported as either, depending on the rows after it.
    const [error] = errors;
    if (error) throw new ImportError('malformedQuotes', rowNumber + (error.row ?? 0) + 1);
    for (const cells of data) {
      rowNumber += 1;
      const row = { rowNumber, cells };
      if (!isEntryRow(row, layout)) continue;
      const dateText = getDateCell(row, layout).trim();
      rows.push({ ...row, dateCell: { text: dateText, readings: parseDateCell(dateText) } });
    }
    assertEntryCount(rows.length);
    offset = meta.truncated ? offset + meta.cursor : text.length;
  }
  return rows;
}

/** Prompts a second time only when no single cell distinguishes all of `orders`. */
async function resolveDateOrder(
  cells: DateCell[],
  orders: DateOrder[],
  askDateOrder: DateOrderPrompt,
): Promise<DateOrder> {
  const example = findAmbiguousDate(cells, orders);
  // The remaining orders agree, but only yearFirst reads a date such as 99/03/25.
  if (!example) return orders.includes('yearFirst') ? 'yearFirst' : (orders[0] ?? 'dayFirst');
  const { text, options, readings } = example;
  const chosenDate = selectDate(readings, await askDateOrder({ text, options }));
  const remainingOrders = orders.filter((order) => selectDate(readings, order) === chosenDate);
  return resolveDateOrder(cells, remainingOrders, askDateOrder);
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
  const dateCells = rows.map((row) => row.dateCell);
  const possibleOrders = listPossibleOrders(dateCells, getToday());
  const dateOrder = await resolveDateOrder(dateCells, possibleOrders, askDateOrder);

  // Daylio lists the newest row first, which decides the order within one minute.
  if (layout.format === 'daylio') rows.reverse();
  const entries = await task.mapItems('entries', rows, (row) =>
    parseCsvEntry(row, selectDate(row.dateCell.readings, dateOrder), layout),
  );
  return { format: layout.format, entries, ignoredColumns: listIgnoredColumns(rows, layout) };
}
