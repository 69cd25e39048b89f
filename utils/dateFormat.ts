import type { DateKey } from '@/types/entry';
import type { Locale } from '@/types/locale';

import { parseDateKey } from './dateKey';

const DATE_STYLES = {
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthNarrow: { month: 'narrow' },
  monthYear: { month: 'long', year: 'numeric' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const CLOCK_STYLES = {
  clock12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  clock24: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const STYLES = { ...DATE_STYLES, ...CLOCK_STYLES };

// Constructing a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

// A formatter keeps the time zone it was constructed in. Formatting the local fields as UTC keeps
// cached formatters correct after the device changes zone.
function formatLocalFields(date: Date, style: keyof typeof STYLES, locale: Locale): string {
  const cacheKey = `${locale.languageTag}/${style}`;
  let formatter = formatters.get(cacheKey);
  if (!formatter) {
    const options = { ...STYLES[style], calendar: 'gregory', timeZone: 'UTC' };
    formatter = new Intl.DateTimeFormat(locale.languageTag, options);
    formatters.set(cacheKey, formatter);
  }
  return formatter.format(date.getTime() - date.getTimezoneOffset() * 60_000);
}

export function formatDate(
  dateKey: DateKey,
  style: keyof typeof DATE_STYLES,
  locale: Locale,
): string {
  return formatLocalFields(parseDateKey(dateKey), style, locale);
}

export function formatTime(date: Date, locale: Locale): string {
  return formatLocalFields(date, locale.uses24HourClock ? 'clock24' : 'clock12', locale);
}

/** Formats an ISO timestamp as local date and time, with the year unless it is the current one. */
export function formatTimestamp(timestamp: string, locale: Locale): string {
  const date = new Date(timestamp);
  const style = date.getFullYear() === new Date().getFullYear() ? 'dayMonth' : 'medium';
  return `${formatLocalFields(date, style, locale)}, ${formatTime(date, locale)}`;
}
