import { isExists } from 'date-fns/isExists';
import { enUS } from 'date-fns/locale/en-US';

import type { DateKey } from '@/types/entry';
import type { DateOrder } from '@/types/transfer';
import { addDaysToKey } from '@/utils/dateKey';

const MIN_YEAR = 1900;
// As in POSIX strptime, 69 is 1969 and 68 is 2068.
const TWO_DIGIT_YEAR_PIVOT = 69;
const MAX_CELL_LENGTH = 80;
// A date cell without a date format is saved as the number of days since this date.
const SERIAL_EPOCH = '1899-12-30';

const TIME_PATTERN =
  /(?:^|[T\s,]+(?:at )?)(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)? ?(?:([ap])\.? ?m\.?)? ?(?:Z|UTC|GMT)? ?(?:[+-]\d\d?:?(?:\d\d)?)?$/i;
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)[.日]?$/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const SERIAL_PATTERN = /^\d{5}(?:[.,]\d+)?$/;
const NUMERIC_PATTERN = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d?)$/;
const DAY_MONTH_NAME_PATTERN = /^(\d\d?)(?:st|nd|rd|th)?[-/. ]+([a-z]+)[-/., ]+(\d{4}|\d\d)$/i;
const MONTH_NAME_DAY_PATTERN = /^([a-z]+)[-/. ]+(\d\d?)(?:st|nd|rd|th)?[-/, ]+(\d{4}|\d\d)$/i;

/** The date under each order, or null where it does not exist. */
export type DateReadings = Record<DateOrder, DateKey | null>;

function buildDateKey(yearText = '', monthText = '', dayText = ''): DateKey | null {
  let year = Number(yearText);
  if (yearText.length === 2) year += year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900;
  if (year < MIN_YEAR || !isExists(year, Number(monthText) - 1, Number(dayText))) return null;
  return `${year}-${monthText.padStart(2, '0')}-${dayText.padStart(2, '0')}`;
}

function getMonthNumber(monthName = ''): string {
  const month = enUS.match.month(monthName, { width: 'abbreviated' });
  return month ? String(month.value + 1) : '';
}

function parseUnambiguousDate(text: string): DateKey | null {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirst) return buildDateKey(yearFirst[1], yearFirst[2], yearFirst[3]);
  if (SERIAL_PATTERN.test(text)) return addDaysToKey(SERIAL_EPOCH, parseInt(text, 10));
  const dayFirst = DAY_MONTH_NAME_PATTERN.exec(text);
  if (dayFirst) return buildDateKey(dayFirst[3], getMonthNumber(dayFirst[2]), dayFirst[1]);
  const monthFirst = MONTH_NAME_DAY_PATTERN.exec(text);
  return monthFirst && buildDateKey(monthFirst[3], getMonthNumber(monthFirst[1]), monthFirst[2]);
}

// The length bound keeps the patterns fast when a cell holds prose.
function normalizeCell(cell: string): string {
  return cell.trim().slice(0, MAX_CELL_LENGTH).replace(/\s+/g, ' ');
}

/** Reads the calendar date as written. A time and its UTC offset do not change it. */
export function parseDateCell(cell: string): DateReadings {
  const text = normalizeCell(cell).replace(TIME_PATTERN, '').replace(WEEKDAY_PATTERN, '');
  const fields = NUMERIC_PATTERN.exec(text);
  if (fields) {
    const [, first, second, third] = fields;
    const canStartWithYear = first?.length === 2 && third?.length !== 4;
    return {
      dayFirst: buildDateKey(third, second, first),
      monthFirst: buildDateKey(third, first, second),
      yearFirst: canStartWithYear ? buildDateKey(first, second, third) : null,
    };
  }
  const date = parseUnambiguousDate(text);
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

/** Returns the time at the end of `cell` as `HH:mm:ss`, or null. */
export function parseTimeCell(cell: string): string | null {
  const match = TIME_PATTERN.exec(normalizeCell(cell));
  if (!match) return null;
  const [, hourText, minute, second = '00', meridiem] = match;
  const hour = meridiem
    ? (Number(hourText) % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0)
    : Number(hourText);
  if (hour > 23 || Number(minute) > 59 || Number(second) > 59) return null;
  return `${String(hour).padStart(2, '0')}:${minute}:${second}`;
}

/** Applies `order` to an ambiguous date. Any other date has only one reading. */
export function selectDate(readings: DateReadings, order: DateOrder): DateKey | null {
  return readings[order] ?? readings.dayFirst ?? readings.monthFirst;
}
