import { z } from 'zod';

export const reminderSettingsSchema = z.object({
  enabled: z.boolean(),
  time: z.iso.time({ precision: -1 }),
  /** ISO 8601 weekdays: 1 = Monday. */
  weekdays: z.array(z.int().min(1).max(7)).min(1),
  scheduledIds: z.array(z.string()),
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  enabled: false,
  time: '21:00',
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  scheduledIds: [],
};
