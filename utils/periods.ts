import { endOfMonth } from 'date-fns/endOfMonth';
import { getISODay } from 'date-fns/getISODay';

import type { DateKey } from '@/types/entry';
import type { EntryMetrics, Period, PeriodBucket, StatsRange } from '@/types/stats';

import { addDaysToKey, parseDateKey, toDateKey } from './dateKey';
import { addMonthsToKey, toMonthKey } from './monthKey';

const PERIOD_COUNTS: Record<StatsRange, number> = { '4weeks': 4, '6months': 6, '12months': 12 };

/** Returns 0 to 6. `firstWeekday` is an ISO weekday. */
export function getIndexInWeek(date: DateKey, firstWeekday: number): number {
  return (getISODay(parseDateKey(date)) - firstWeekday + 7) % 7;
}

function getWeek(today: DateKey, weekOffset: number, firstWeekday: number): Period {
  const startDate = addDaysToKey(today, 7 * weekOffset - getIndexInWeek(today, firstWeekday));
  return { unit: 'week', startDate, endDate: addDaysToKey(startDate, 6) };
}

/** Returns the month that is `monthOffset` months after the month of `today`. */
export function getMonth(today: DateKey, monthOffset: number): Period {
  const startDate = `${addMonthsToKey(toMonthKey(today), monthOffset)}-01`;
  return { unit: 'month', startDate, endDate: toDateKey(endOfMonth(parseDateKey(startDate))) };
}

/** Returns the periods of `range`, oldest first. The last one contains `today`. */
export function listPeriods(range: StatsRange, today: DateKey, firstWeekday: number): Period[] {
  const periodCount = PERIOD_COUNTS[range];
  return Array.from({ length: periodCount }, (_, index) => {
    const offset = index - periodCount + 1;
    return range === '4weeks' ? getWeek(today, offset, firstWeekday) : getMonth(today, offset);
  });
}

export function filterByPeriod(entries: EntryMetrics[], period: Period): EntryMetrics[] {
  return entries.filter(({ date }) => date >= period.startDate && date <= period.endDate);
}

export function calculateBuckets(entries: EntryMetrics[], periods: Period[]): PeriodBucket[] {
  return periods.map((period) => {
    const periodEntries = filterByPeriod(entries, period);
    const entryCount = periodEntries.length;
    const wordCount = periodEntries.reduce((sum, entry) => sum + entry.wordCount, 0);
    const averageWordCount = entryCount > 0 ? Math.round(wordCount / entryCount) : null;
    return { ...period, entryCount, averageWordCount };
  });
}
