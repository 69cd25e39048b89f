import type { DateKey } from '@/types/entry';

import { createMonthKey, getMonthBounds, getMonthNumber, getYear } from './monthKey';

export interface DiaryFilter {
  year: number;
  /** 1 = January. Null selects the whole year. */
  monthNumber: number | null;
}

/**
 * Returns `selection` while its year has entries, otherwise the whole latest year, or null for an
 * empty diary. `years` is ordered latest first.
 */
export function resolveFilter(selection: DiaryFilter | null, years: number[]): DiaryFilter | null {
  if (selection && years.includes(selection.year)) return selection;
  const [latestYear] = years;
  return latestYear === undefined ? null : { year: latestYear, monthNumber: null };
}

/** Returns the year that contains `date`, or its month when `selection` is a month. */
export function moveFilterToDate(selection: DiaryFilter | null, date: DateKey): DiaryFilter {
  return { year: getYear(date), monthNumber: selection?.monthNumber ? getMonthNumber(date) : null };
}

export function getFilterBounds({ year, monthNumber }: DiaryFilter) {
  return getMonthBounds(
    createMonthKey(year, monthNumber ?? 1),
    createMonthKey(year, monthNumber ?? 12),
  );
}
