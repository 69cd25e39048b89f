import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { DateKey } from '@/types/entry';

export function toDateKey(date: Date): DateKey {
  return formatISO(date, { representation: 'date' });
}

/** Returns local noon, which exists on days when daylight saving skips midnight. */
export function parseDateKey(dateKey: DateKey): Date {
  return parseISO(`${dateKey}T12:00`);
}

export function getToday(): DateKey {
  return toDateKey(new Date());
}

export function addDaysToKey(dateKey: DateKey, dayCount: number): DateKey {
  return toDateKey(addDays(parseDateKey(dateKey), dayCount));
}

export function countDaysBetween(startDate: DateKey, endDate: DateKey): number {
  return differenceInCalendarDays(parseDateKey(endDate), parseDateKey(startDate));
}

/** Selects one of `items` by date, so that consecutive dates get consecutive items. */
export function selectByDate<Item>(items: readonly [Item, ...Item[]], dateKey: DateKey): Item {
  return items.at(countDaysBetween('2000-01-01', dateKey) % items.length) ?? items[0];
}
