import { useCallback, useEffect, useState } from 'react';

import type { Database } from '@/services/database/database';
import { findEntry } from '@/services/entries/entryRepository';
import type { ReminderSchedule } from '@/types/reminders';
import { toDateKey } from '@/utils/dateKey';
import { findNextReminder, formatNextReminder } from '@/utils/reminderSchedule';

import { useAppStateChange } from './useAppStateChange';
import { useEntryQuery } from './useEntryQuery';
import { useLocale } from './useLocale';

const MINUTE_MS = 60_000;

/** The current time, updated at the start of each minute and on foreground. */
function useCurrentMinute(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);
  useAppStateChange(() => setNow(new Date()));
  return now;
}

/** Returns undefined until it is known whether today has an entry. */
export function useNextReminderLabel(schedule: ReminderSchedule): string | undefined {
  const locale = useLocale();
  const now = useCurrentMinute();
  const today = toDateKey(now);
  const result = useEntryQuery(
    useCallback((database: Database) => findEntry(database, today), [today]),
  );
  if (result.status !== 'ready') return undefined;
  return formatNextReminder(findNextReminder(schedule, now, result.data !== null), now, locale);
}
