import { BACKUP_SCHEMA_VERSION, type BackupDocument } from '@/types/backupDocument';

import type { SqlExecutor } from '../database/sqlConnection';
import { ALL_DATES, listEntries } from '../entries/entryRepository';
import { APPEARANCE_SETTING, LIST_SETTING, REMINDER_SETTING } from '../settings/settingDefinitions';
import { readSetting } from '../settings/settingsRepository';
import { countLostEntries, readChangeCount } from './backupState';

/** Call it in a transaction, so that the document and the counts describe the same moment. */
export async function readSnapshot(transaction: SqlExecutor) {
  const { enabled, time, weekdays } = await readSetting(transaction, REMINDER_SETTING);
  const document: BackupDocument = {
    schemaVersion: BACKUP_SCHEMA_VERSION,
    createdAt: new Date().toISOString(),
    entries: await listEntries(transaction, ALL_DATES),
    appearance: await readSetting(transaction, APPEARANCE_SETTING),
    reminders: { enabled, time, weekdays },
    list: await readSetting(transaction, LIST_SETTING),
  };
  return {
    document,
    changeCount: await readChangeCount(transaction),
    lostEntryCount: await countLostEntries(transaction),
  };
}
