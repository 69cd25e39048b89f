import type { DateKey } from '@/types/entry';

import { addDaysToKey, countDaysBetween } from './dateKey';

/** A maximal range of consecutive dates that have entries. */
export interface DateRun {
  startDate: DateKey;
  endDate: DateKey;
  dayCount: number;
}

export interface Streaks {
  current: number;
  longest: number;
}

/** The current streak ends today, or yesterday while today has no entry. */
export function calculateStreaks(dateRuns: DateRun[], today: DateKey): Streaks {
  const yesterday = addDaysToKey(today, -1);
  const longest = dateRuns.reduce((max, run) => Math.max(max, run.dayCount), 0);
  const currentRun = dateRuns.find((run) => run.startDate <= today && run.endDate >= yesterday);
  if (!currentRun) return { current: 0, longest };
  const lastDate = currentRun.endDate > today ? today : currentRun.endDate;
  return { current: countDaysBetween(currentRun.startDate, lastDate) + 1, longest };
}
