import type { DateKey, EntryPreview } from '@/types/entry';
import type { ListSettings } from '@/types/listSettings';
import { type DiaryFilter, getFilterBounds, resolveFilter } from '@/utils/diaryFilter';
import type { MonthKey } from '@/utils/monthKey';
import { listOnThisDayCandidates } from '@/utils/onThisDay';

import type { SqlExecutor } from '../database/sqlConnection';
import { listEntryYears } from './entryRepository';

const SELECT_PREVIEWS = `
  SELECT date, preview, first_line AS firstLine, rating, local_path AS thumbnailPath
  FROM entries LEFT JOIN images ON entry_id = entries.id AND position = 0`;

interface DiaryPageRequest {
  /** Null selects the latest year. */
  selection: DiaryFilter | null;
  sortOrder: ListSettings['sortOrder'];
  rowLimit: number;
}

export interface DiaryPage {
  /** The years that have entries, latest first. */
  years: number[];
  filter: DiaryFilter;
  sortOrder: ListSettings['sortOrder'];
  /** For every month of `filter.year` that has entries. */
  entryCounts: Map<MonthKey, number>;
  previews: EntryPreview[];
}

export interface OnThisDayEntry extends EntryPreview {
  ageLabel: string;
}

async function countEntriesByMonth(executor: SqlExecutor, year: number) {
  const { startDate, endDate } = getFilterBounds({ year, monthNumber: null });
  const rows = await executor.query<{ month: MonthKey; entryCount: number }>(
    `SELECT substr(date, 1, 7) AS month, count(*) AS entryCount
     FROM entries WHERE date BETWEEN ? AND ? GROUP BY month`,
    [startDate, endDate],
  );
  return new Map(rows.map(({ month, entryCount }) => [month, entryCount]));
}

/** Returns the first `rowLimit` previews that match the selection, or null for an empty diary. */
export async function readDiaryPage(
  executor: SqlExecutor,
  { selection, sortOrder, rowLimit }: DiaryPageRequest,
): Promise<DiaryPage | null> {
  const years = await listEntryYears(executor);
  const filter = resolveFilter(selection, years);
  if (!filter) return null;

  const { startDate, endDate } = getFilterBounds(filter);
  const [entryCounts, previews] = await Promise.all([
    countEntriesByMonth(executor, filter.year),
    executor.query<EntryPreview>(
      `${SELECT_PREVIEWS} WHERE date BETWEEN ? AND ?
       ORDER BY date ${sortOrder === 'asc' ? 'ASC' : 'DESC'} LIMIT ?`,
      [startDate, endDate, rowLimit],
    ),
  ]);
  return { years, filter, sortOrder, entryCounts, previews };
}

export async function findOnThisDayEntry(
  executor: SqlExecutor,
  today: DateKey,
): Promise<OnThisDayEntry | null> {
  const candidates = listOnThisDayCandidates(today, await listEntryYears(executor));
  const previews = await executor.query<EntryPreview>(
    `${SELECT_PREVIEWS} WHERE date IN (${candidates.map(() => '?').join()})`,
    candidates.map((candidate) => candidate.date),
  );
  for (const { date, ageLabel } of candidates) {
    const preview = previews.find((row) => row.date === date);
    if (preview) return { ...preview, ageLabel };
  }
  return null;
}
