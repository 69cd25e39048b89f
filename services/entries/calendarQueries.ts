import type { DateKey, Rating } from '@/types/entry';
import { getMonthBounds, type MonthKey, toMonthKey } from '@/utils/monthKey';

import type { SqlExecutor } from '../database/sqlConnection';

export interface CalendarMonth {
  month: MonthKey;
  ratings: Map<DateKey, Rating>;
  /** The current month, or that of the latest entry, which a westward flight can make later. */
  lastMonth: MonthKey;
}

export async function readCalendarMonth(
  executor: SqlExecutor,
  month: MonthKey,
  today: DateKey,
): Promise<CalendarMonth> {
  const { startDate, endDate } = getMonthBounds(month);
  const [rows, [futureEntry]] = await Promise.all([
    executor.query<{ date: DateKey; rating: Rating }>(
      'SELECT date, rating FROM entries WHERE date BETWEEN ? AND ?',
      [startDate, endDate],
    ),
    executor.query<{ date: DateKey }>(
      'SELECT date FROM entries WHERE date > ? ORDER BY date DESC LIMIT 1',
      [today],
    ),
  ]);
  return {
    month,
    ratings: new Map(rows.map(({ date, rating }) => [date, rating])),
    lastMonth: toMonthKey(futureEntry?.date ?? today),
  };
}
