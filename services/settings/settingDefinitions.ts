import type { ZodType } from 'zod';

import { appearanceSchema, DEFAULT_APPEARANCE } from '@/types/appearance';
import { backupInfoSchema, DEFAULT_BACKUP_INFO } from '@/types/backup';
import { DEFAULT_DEVICE_STATE, deviceStateSchema } from '@/types/deviceState';
import { draftSchema } from '@/types/entry';
import { DEFAULT_LIST_SETTINGS, listSettingsSchema } from '@/types/listSettings';
import { DEFAULT_REMINDER_SETTINGS, reminderSettingsSchema } from '@/types/reminders';

/** One JSON row of the `settings` table. */
export interface SettingDefinition<Value> {
  key: string;
  schema: ZodType<Value>;
  defaultValue: Value;
}

function defineSetting<Value>(
  key: string,
  schema: ZodType<Value>,
  defaultValue: NoInfer<Value>,
): SettingDefinition<Value> {
  return { key, schema, defaultValue };
}

export const APPEARANCE_SETTING = defineSetting('appearance', appearanceSchema, DEFAULT_APPEARANCE);
export const REMINDER_SETTING = defineSetting(
  'reminders',
  reminderSettingsSchema,
  DEFAULT_REMINDER_SETTINGS,
);
export const LIST_SETTING = defineSetting('list', listSettingsSchema, DEFAULT_LIST_SETTINGS);
export const DEVICE_SETTING = defineSetting('device', deviceStateSchema, DEFAULT_DEVICE_STATE);
export const BACKUP_SETTING = defineSetting('backup', backupInfoSchema, DEFAULT_BACKUP_INFO);
export const DRAFT_SETTING = defineSetting('draft', draftSchema.nullable(), null);
