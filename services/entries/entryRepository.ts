import type { DateKey, Entry, EntryImage } from '@/types/entry';
import { normalizeForSearch } from '@/utils/searchText';
import { createPreview, getFirstLine } from '@/utils/text';

import type { SqlExecutor, SqlValue } from '../database/sqlConnection';

const INSERT_BATCH_SIZE = 200;

/** Inclusive at both ends. */
export interface DateRange {
  startDate: DateKey;
  endDate: DateKey;
}

export const ALL_DATES: DateRange = { startDate: '0000-01-01', endDate: '9999-12-31' };

/** Returns whole entries with their images, oldest first. */
export async function listEntries(executor: SqlExecutor, range: DateRange): Promise<Entry[]> {
  const rows = await executor.query<Omit<Entry, 'images'> & { images: string }>(
    `SELECT id, date, text, word_count AS wordCount, rating,
       created_at AS createdAt, updated_at AS updatedAt,
       (SELECT json_group_array(json_object(
          'id', id, 'localPath', local_path, 'width', width, 'height', height, 'bytes', bytes
        ) ORDER BY position) FROM images WHERE entry_id = entries.id) AS images
     FROM entries WHERE date BETWEEN ? AND ? ORDER BY date`,
    [range.startDate, range.endDate],
  );
  return rows.map((row) => ({ ...row, images: JSON.parse(row.images) as EntryImage[] }));
}

export async function findEntry(executor: SqlExecutor, date: DateKey): Promise<Entry | null> {
  const [entry] = await listEntries(executor, { startDate: date, endDate: date });
  return entry ?? null;
}

/** Returns the dates that have entries, oldest first. */
export async function listEntryDates(executor: SqlExecutor): Promise<DateKey[]> {
  const rows = await executor.query<{ date: DateKey }>('SELECT date FROM entries ORDER BY date');
  return rows.map((row) => row.date);
}

/** Returns the years that have entries, latest first, with one index seek per year. */
export async function listEntryYears(executor: SqlExecutor): Promise<number[]> {
  const rows = await executor.query<{ year: string }>(
    `WITH RECURSIVE years (year) AS (
       SELECT substr(max(date), 1, 4) FROM entries
       UNION ALL
       SELECT (SELECT substr(max(date), 1, 4) FROM entries WHERE date < year)
       FROM years WHERE year IS NOT NULL
     )
     SELECT year FROM years WHERE year IS NOT NULL`,
  );
  return rows.map((row) => Number(row.year));
}

export async function countEntries(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.query<{ entryCount: number }>(
    'SELECT count(*) AS entryCount FROM entries',
  );
  return row?.entryCount ?? 0;
}

async function insertRows(
  executor: SqlExecutor,
  target: string,
  rows: SqlValue[][],
): Promise<void> {
  if (rows.length === 0) return;
  const placeholders = rows.map((row) => `(${row.map(() => '?').join()})`).join();
  await executor.query(`INSERT INTO ${target} VALUES ${placeholders}`, rows.flat());
}

function toEntryRow({
  id,
  date,
  wordCount,
  rating,
  createdAt,
  updatedAt,
  text,
}: Entry): SqlValue[] {
  const derivedValues = [
    createPreview(text),
    createPreview(getFirstLine(text)),
    normalizeForSearch(text),
  ];
  return [id, date, wordCount, rating, createdAt, updatedAt, text, ...derivedValues];
}

function toImageRows(entry: Entry): SqlValue[][] {
  return entry.images.map(({ id, localPath, width, height, bytes }, position) => [
    id,
    entry.id,
    position,
    localPath,
    width,
    height,
    bytes,
  ]);
}

/** Rejects when a date is taken. Call it in a transaction, after the image files are written. */
export async function insertEntries(transaction: SqlExecutor, entries: Entry[]): Promise<void> {
  for (let offset = 0; offset < entries.length; offset += INSERT_BATCH_SIZE) {
    const batch = entries.slice(offset, offset + INSERT_BATCH_SIZE);
    await insertRows(
      transaction,
      `entries (id, date, word_count, rating, created_at, updated_at, text,
         preview, first_line, search_text)`,
      batch.map(toEntryRow),
    );
    await insertRows(
      transaction,
      'images (id, entry_id, position, local_path, width, height, bytes)',
      batch.flatMap(toImageRows),
    );
  }
}

/** Deletes entry and image rows. The image files remain. */
export async function deleteEntryRows(executor: SqlExecutor, range: DateRange): Promise<void> {
  await executor.query('DELETE FROM entries WHERE date BETWEEN ? AND ?', [
    range.startDate,
    range.endDate,
  ]);
}
