import type { DateKey } from '@/types/entry';
import { calculateStreaks, type DateRun, type Streaks } from '@/utils/streaks';

import type { SqlExecutor } from '../database/sqlConnection';

export async function readStreaks(executor: SqlExecutor, today: DateKey): Promise<Streaks> {
  // Consecutive dates share the difference between their day number and their row number.
  const dateRuns = await executor.query<DateRun>(
    `SELECT min(date) AS startDate, max(date) AS endDate, count(*) AS dayCount
     FROM (SELECT date, julianday(date) - row_number() OVER (ORDER BY date) AS run_id FROM entries)
     GROUP BY run_id`,
  );
  return calculateStreaks(dateRuns, today);
}
