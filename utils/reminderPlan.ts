import { REMINDER_TEXTS } from '@/constants/reminderTexts';
import type { DateKey } from '@/types/entry';
import type { NotificationRequest, ReminderSchedule } from '@/types/reminders';

import { addDaysToKey, selectByDate } from './dateKey';
import { findWeekdayDate } from './reminderSchedule';

// With the other 6 weekdays this makes 58 requests. iOS keeps at most 64.
const ONE_SHOT_WEEK_COUNT = 52;

function planOneShots(skippedDate: DateKey, time: string): NotificationRequest[] {
  return Array.from({ length: ONE_SHOT_WEEK_COUNT }, (_, weekIndex) => {
    const date = addDaysToKey(skippedDate, (weekIndex + 1) * 7);
    return {
      id: `reminder-${date}`,
      ...selectByDate(REMINDER_TEXTS, date),
      trigger: { kind: 'once', date, time },
    };
  });
}

/**
 * Returns every request that should be pending: one weekly trigger per weekday. A weekly trigger
 * cannot omit an occurrence, so `skipsToday` replaces today's with one-shots from next week on.
 * That holds after `time` too, because Android can deliver an alarm late.
 */
export function planReminders(
  { time, weekdays }: ReminderSchedule,
  today: DateKey,
  skipsToday: boolean,
): NotificationRequest[] {
  return [...new Set(weekdays)].flatMap((weekday): NotificationRequest[] => {
    const nextDate = findWeekdayDate(today, weekday);
    if (skipsToday && nextDate === today) return planOneShots(today, time);
    return [
      {
        id: `reminder-weekday-${weekday}`,
        ...selectByDate(REMINDER_TEXTS, nextDate),
        trigger: { kind: 'weekly', weekday, time },
      },
    ];
  });
}
