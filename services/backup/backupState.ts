import { type BackupFailure, type BackupInfo, DEFAULT_BACKUP_INFO } from '@/types/backup';
import type { Entry } from '@/types/entry';

import type { Database } from '../database/database';
import type { SqlExecutor } from '../database/sqlConnection';
import { countEntries } from '../entries/entryRepository';
import { BACKUP_SETTING } from '../settings/settingDefinitions';
import { readSetting, updateSetting, writeSetting } from '../settings/settingsRepository';

/** Triggers increment this count with every change to entries or backed-up settings. */
export async function readChangeCount(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.query<{ changeCount: number }>(
    'SELECT change_count AS changeCount FROM change_counter',
  );
  return row?.changeCount ?? 0;
}

/** Counts the dates in the last backup that no longer have an entry. */
export async function countLostEntries(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.query<{ lostEntryCount: number }>(
    `SELECT count(*) AS lostEntryCount FROM backed_up_dates
     WHERE date NOT IN (SELECT date FROM entries)`,
  );
  return row?.lostEntryCount ?? 0;
}

/** A diary that has never had an entry to back up is not due. */
export async function isBackupDue(executor: SqlExecutor): Promise<boolean> {
  const { backedUpChangeCount, pendingRevisionIds } = await readSetting(executor, BACKUP_SETTING);
  const hasChanges = backedUpChangeCount !== (await readChangeCount(executor));
  if (!hasChanges && pendingRevisionIds.length === 0) return false;
  return (await countEntries(executor)) > 0 || (await countLostEntries(executor)) > 0;
}

/** Sets `dueSince` when a backup has become due, and clears it when none is. True if it changed. */
export function updateDueSince(database: Database): Promise<boolean> {
  return database.runTransaction(async (transaction) => {
    const info = await readSetting(transaction, BACKUP_SETTING);
    const isDue = await isBackupDue(transaction);
    const dueSince = isDue ? (info.dueSince ?? new Date().toISOString()) : null;
    if (dueSince === info.dueSince) return false;
    await writeSetting(transaction, BACKUP_SETTING, { ...info, dueSince });
    return true;
  });
}

/**
 * Replaces the state of the previous backup with `fields` and the dates of `entries`, and keeps the
 * user's preferences. Returns the previous state.
 */
export async function replaceBackupState(
  transaction: SqlExecutor,
  fields: Partial<BackupInfo>,
  entries: Entry[],
): Promise<BackupInfo> {
  const previousInfo = await readSetting(transaction, BACKUP_SETTING);
  const { isAutomatic, isSuggestionDismissed } = previousInfo;
  await writeSetting(transaction, BACKUP_SETTING, {
    ...DEFAULT_BACKUP_INFO,
    isAutomatic,
    isSuggestionDismissed,
    ...fields,
  });
  await transaction.query('DELETE FROM backed_up_dates');
  await transaction.query('INSERT INTO backed_up_dates SELECT value FROM json_each(?)', [
    JSON.stringify(entries.map((entry) => entry.date)),
  ]);
  return previousInfo;
}

export async function recordFailure(database: Database, failure: BackupFailure): Promise<void> {
  const { failingSince } = await readSetting(database, BACKUP_SETTING);
  await updateSetting(database, BACKUP_SETTING, {
    failure,
    failingSince: failingSince ?? new Date().toISOString(),
  });
}
