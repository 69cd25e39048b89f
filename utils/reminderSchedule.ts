import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { DateKey } from '@/types/entry';
import type { Locale } from '@/types/locale';
import type { ReminderSchedule } from '@/types/reminders';

import { formatDate, formatTime } from './dateFormat';
import { addDaysToKey, countDaysBetween, parseDateKey, toDateKey } from './dateKey';

const DAYS_PER_WEEK = 7;

/** `time` is `HH:mm`. */
export function parseTime(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function toTimeSetting(date: Date): string {
  return lightFormat(date, 'HH:mm');
}

/** A `time` that daylight saving skips on `date` moves forward by the length of the gap. */
export function getReminderInstant(date: DateKey, time: string): Date {
  return parseISO(`${date}T${time}`);
}

/** Returns the first date with the ISO `weekday` that is not before `startDate`. */
export function findWeekdayDate(startDate: DateKey, weekday: number): DateKey {
  const dayCount = (weekday - getISODay(parseDateKey(startDate)) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDaysToKey(startDate, dayCount);
}

export function findNextReminder(
  { time, weekdays }: ReminderSchedule,
  now: Date,
  hasEntryToday: boolean,
): Date {
  const today = toDateKey(now);
  const isDueToday = !hasEntryToday && getReminderInstant(today, time) > now;
  const startDate = isDueToday ? today : addDaysToKey(today, 1);
  const timestamps = weekdays.map((weekday) =>
    getReminderInstant(findWeekdayDate(startDate, weekday), time).getTime(),
  );
  return new Date(Math.min(...timestamps));
}

export function formatNextReminder(instant: Date, now: Date, locale: Locale): string {
  const date = toDateKey(instant);
  const dayCount = countDaysBetween(toDateKey(now), date);
  const dayLabel = ['today', 'tomorrow'][dayCount] ?? formatDate(date, 'weekdayDayMonth', locale);
  return `Next: ${dayLabel} at ${formatTime(instant, locale)}`;
}

/** Returns the seven ISO weekdays, starting at `firstWeekday`. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => ((firstWeekday - 1 + index) % DAYS_PER_WEEK) + 1,
  );
}

/** Returns null when the result would have no weekday. */
export function toggleWeekday(weekdays: number[], weekday: number): number[] | null {
  if (!weekdays.includes(weekday)) return [...weekdays, weekday].sort();
  const remainingWeekdays = weekdays.filter((selectedWeekday) => selectedWeekday !== weekday);
  return remainingWeekdays.length > 0 ? remainingWeekdays : null;
}
