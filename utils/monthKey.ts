import { addMonths } from 'date-fns/addMonths';

import type { DateKey } from '@/types/entry';
import type { Locale } from '@/types/locale';

import { formatDate } from './dateFormat';
import { parseDateKey, toDateKey } from './dateKey';

/** A calendar month as `YYYY-MM`. Keys sort chronologically. */
export type MonthKey = string;

export const MONTH_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** `monthNumber` starts at 1 = January. */
export function createMonthKey(year: number, monthNumber: number): MonthKey {
  return `${String(year).padStart(4, '0')}-${String(monthNumber).padStart(2, '0')}`;
}

export function toMonthKey(date: DateKey): MonthKey {
  return date.slice(0, 7);
}

export function getYear(key: MonthKey | DateKey): number {
  return Number(key.slice(0, 4));
}

export function getMonthNumber(key: MonthKey | DateKey): number {
  return Number(key.slice(5, 7));
}

export function addMonthsToKey(month: MonthKey, monthCount: number): MonthKey {
  return toMonthKey(toDateKey(addMonths(parseDateKey(`${month}-01`), monthCount)));
}

/** Returns inclusive bounds for comparing date keys. `endDate` need not be a real date. */
export function getMonthBounds(firstMonth: MonthKey, lastMonth = firstMonth) {
  return { startDate: `${firstMonth}-01`, endDate: `${lastMonth}-31` };
}

export function formatMonth(
  month: MonthKey,
  style: 'month' | 'monthShort' | 'monthYear',
  locale: Locale,
): string {
  return formatDate(`${month}-01`, style, locale);
}
