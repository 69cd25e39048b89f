import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { Locale } from '@/types/locale';

export function getDeviceLocale(): Locale {
  const [calendar] = getCalendars();
  // Expo numbers weekdays from 1 = Sunday; Locale uses ISO 8601.
  const firstWeekday = calendar.firstWeekday ?? Weekday.MONDAY;
  return {
    languageTag: getLocales()[0].languageTag,
    firstWeekday: firstWeekday === Weekday.SUNDAY ? 7 : firstWeekday - 1,
    uses24HourClock: calendar.uses24hourClock ?? true,
  };
}
