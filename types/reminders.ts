import { z } from 'zod';

import type { DateKey } from './entry';

export const reminderSettingsSchema = z.object({
  enabled: z.boolean(),
  time: z.iso.time({ precision: -1 }),
  /** ISO 8601 weekdays: 1 = Monday. */
  weekdays: z.array(z.int().min(1).max(7)).min(1),
  /** What the last sync scheduled. Cancellation asks the OS instead, which survives a kill. */
  scheduledIds: z.array(z.string()),
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  enabled: false,
  time: '21:00',
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  scheduledIds: [],
};

export type ReminderSchedule = Pick<ReminderSettings, 'time' | 'weekdays'>;

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** `time` is a local `HH:mm`, and `weekday` is ISO 8601. */
export type NotificationTrigger =
  { kind: 'weekly'; weekday: number; time: string } | { kind: 'once'; date: DateKey; time: string };

export interface NotificationText {
  title: string;
  body: string;
}

export interface NotificationRequest extends NotificationText {
  id: string;
  trigger: NotificationTrigger;
}
