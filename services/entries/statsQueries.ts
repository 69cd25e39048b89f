import type { DateKey } from '@/types/entry';
import type { EntryMetrics } from '@/types/stats';
import { getMonth } from '@/utils/periods';
import type { Streaks } from '@/utils/streaks';

import type { SqlExecutor } from '../database/sqlConnection';
import { countEntries } from './entryRepository';
import { readStreaks } from './streakQueries';

export interface Stats {
  entryCount: number;
  streaks: Streaks;
  /** The entries of the longest range, 12 months, and any that are dated after it. */
  recentEntries: EntryMetrics[];
}

/** Reads indexes only, never entry text. */
export async function readStats(executor: SqlExecutor, today: DateKey): Promise<Stats> {
  const [entryCount, streaks, recentEntries] = await Promise.all([
    countEntries(executor),
    readStreaks(executor, today),
    executor.query<EntryMetrics>(
      'SELECT date, rating, word_count AS wordCount FROM entries WHERE date >= ?',
      [getMonth(today, -11).startDate],
    ),
  ]);
  return { entryCount, streaks, recentEntries };
}
