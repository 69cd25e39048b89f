import type { DateKey } from '@/types/entry';

import { addDaysToKey } from './dateKey';
import { addMonthsToKey, createMonthKey, getMonthNumber, getYear, toMonthKey } from './monthKey';
import { formatCount } from './text';

export interface OnThisDayCandidate {
  /** Can be a day that its month lacks, such as 31 April, which then matches no entry. */
  date: DateKey;
  ageLabel: string;
}

/** Returns the dates to look for, in order of preference. `years` is ordered latest first. */
export function listOnThisDayCandidates(today: DateKey, years: number[]): OnThisDayCandidate[] {
  const dayOfMonth = today.slice(8);
  const anniversaries = years
    .filter((year) => year < getYear(today))
    .map((year) => ({
      date: `${createMonthKey(year, getMonthNumber(today))}-${dayOfMonth}`,
      ageLabel: `${formatCount(getYear(today) - year, 'year')} ago`,
    }));
  return [
    ...anniversaries,
    { date: `${addMonthsToKey(toMonthKey(today), -1)}-${dayOfMonth}`, ageLabel: '1 month ago' },
    { date: addDaysToKey(today, -7), ageLabel: '1 week ago' },
  ];
}
