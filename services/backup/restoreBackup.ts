import type { BackupInfo } from '@/types/backup';
import type { BackupDocument } from '@/types/backupDocument';
import { omitDocumentFiles } from '@/utils/backupDocument';
import type { RestoreSummary } from '@/utils/backupText';

import type { SqlExecutor } from '../database/sqlConnection';
import {
  ALL_DATES,
  countEntries,
  deleteEntryRows,
  insertEntries,
  listEntryDates,
} from '../entries/entryRepository';
import { clearDirectory } from '../files/fileStorage';
import { scheduleImageDeletion } from '../images/imageCleanup';
import { logError } from '../logging';
import {
  APPEARANCE_SETTING,
  DEVICE_SETTING,
  DRAFT_SETTING,
  LIST_SETTING,
  REMINDER_SETTING,
} from '../settings/settingDefinitions';
import { readSetting, writeSetting } from '../settings/settingsRepository';
import type { BackupContext, TransferOptions } from './backupContext';
import { assertNotCancelled } from './backupError';
import { readChangeCount, replaceBackupState } from './backupState';
import { type RemoteBackup, stageFiles } from './downloadBackup';
import { deleteReplacedKey, storeBackupKey } from './keyStorage';

interface RestoreOptions extends TransferOptions {
  /** Keeps the draft, and the entries whose dates the backup lacks. */
  keepsLocalEntries: boolean;
  /** Resolves with true to restore without the damaged photos, and with false to cancel. */
  confirmDamagedPhotos(damagedPhotoCount: number): Promise<boolean>;
}

export async function summarizeRestore(
  executor: SqlExecutor,
  document: BackupDocument,
): Promise<RestoreSummary> {
  const backupDates = new Set(document.entries.map((entry) => entry.date));
  const localDates = await listEntryDates(executor);
  return {
    backupCreatedAt: document.createdAt,
    backupEntryCount: backupDates.size,
    localEntryCount: localDates.length,
    localOnlyEntryCount: localDates.filter((date) => !backupDates.has(date)).length,
    hasDraft: (await readSetting(executor, DRAFT_SETTING)) !== null,
  };
}

async function replaceSettings(transaction: SqlExecutor, document: BackupDocument): Promise<void> {
  const { scheduledIds } = await readSetting(transaction, REMINDER_SETTING);
  const deviceState = await readSetting(transaction, DEVICE_SETTING);
  await writeSetting(transaction, APPEARANCE_SETTING, document.appearance);
  await writeSetting(transaction, REMINDER_SETTING, { ...document.reminders, scheduledIds });
  await writeSetting(transaction, LIST_SETTING, document.list);
  await writeSetting(transaction, DEVICE_SETTING, { ...deviceState, onboarded: true });
}

/** Returns the previous backup state. */
async function replaceDiary(
  transaction: SqlExecutor,
  { key, revisionId, document, sizeBytes }: RemoteBackup,
  keepsLocalEntries: boolean,
): Promise<BackupInfo> {
  if (keepsLocalEntries) {
    await transaction.query('DELETE FROM entries WHERE date IN (SELECT value FROM json_each(?))', [
      JSON.stringify(document.entries.map((entry) => entry.date)),
    ]);
  } else {
    await deleteEntryRows(transaction, ALL_DATES);
    await writeSetting(transaction, DRAFT_SETTING, null);
  }
  await insertEntries(transaction, document.entries);
  await replaceSettings(transaction, document);

  const hasKeptEntries = (await countEntries(transaction)) > document.entries.length;
  const fields = {
    backupId: key.backupId,
    revisionId,
    backedUpChangeCount: hasKeptEntries ? null : await readChangeCount(transaction),
    lastBackupAt: document.createdAt,
    lastSizeBytes: sizeBytes,
  };
  return replaceBackupState(transaction, fields, document.entries);
}

/**
 * Replaces the diary with `backup`. The SQLite commit is the swap: a rejection means that the diary
 * is unchanged. Resolves with false when the user declines to restore without damaged photos.
 */
export function restoreBackup(
  context: BackupContext,
  backup: RemoteBackup,
  options: RestoreOptions,
): Promise<boolean> {
  const { database, files, runExclusive } = context.storage;
  return runExclusive(async () => {
    const { stagedFileNames, damagedFileNames } = await stageFiles(context, backup, options);
    if (damagedFileNames.size > 0 && !(await options.confirmDamagedPhotos(damagedFileNames.size))) {
      return false;
    }
    const document = omitDocumentFiles(backup.document, damagedFileNames);

    assertNotCancelled(options.signal);
    const previousFileNames = await files.listFileNames('images');
    for (const fileName of stagedFileNames) await files.moveFile('staging', 'images', fileName);
    await storeBackupKey(context, backup.key);
    assertNotCancelled(options.signal);
    const previousInfo = await database.runTransaction((transaction) =>
      replaceDiary(transaction, { ...backup, document }, options.keepsLocalEntries),
    );

    await deleteReplacedKey(context, previousInfo.backupId, backup.key.backupId);
    await clearDirectory(files, 'staging').catch(logError);
    scheduleImageDeletion(
      context.storage,
      previousFileNames.map((localPath) => ({ localPath })),
    );
    return true;
  });
}

/** Frees the space of a restore that the user has cancelled. Never rejects. */
export function discardStagedFiles({ storage }: BackupContext): Promise<void> {
  return storage.runExclusive(() => clearDirectory(storage.files, 'staging')).catch(logError);
}
