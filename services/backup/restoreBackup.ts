import type { BackupInfo } from '@/types/backup';
import type { BackupDocument } from '@/types/backupDocument';
import type { Entry } from '@/types/entry';
import { omitDocumentFiles } from '@/utils/backupDocument';
import { compareEntries, mergeContent, mergeEntries } from '@/utils/backupMerge';
import type { RestoreSummary } from '@/utils/backupText';
import { hasSameContent } from '@/utils/entry';

import type { SqlExecutor } from '../database/sqlConnection';
import {
  ALL_DATES,
  deleteEntryRows,
  findEntry,
  insertEntries,
  listEntries,
} from '../entries/entryRepository';
import { clearDirectory, isDiskFullError } from '../files/fileStorage';
import { deleteOrphanedImages, scheduleImageDeletion } from '../images/imageCleanup';
import { logError } from '../logging';
import {
  APPEARANCE_SETTING,
  DEVICE_SETTING,
  DRAFT_SETTING,
  LIST_SETTING,
  REMINDER_SETTING,
} from '../settings/settingDefinitions';
import { readSetting, writeSetting } from '../settings/settingsRepository';
import type { BackupContext, ProgressOptions } from './backupContext';
import { assertNotCanceled } from './backupError';
import { readChangeCount, replaceBackupState } from './backupState';
import { type RemoteBackup, stageFiles } from './downloadBackup';
import { deleteReplacedKey, storeBackupKey } from './keyStorage';

interface RestoreOptions extends ProgressOptions {
  /** Merges the backup into the local entries and the draft instead of replacing them. */
  keepsLocalEntries: boolean;
  /** Resolves with true to restore without the damaged photos, and with false to cancel. */
  confirmDamagedPhotos(damagedPhotoCount: number): Promise<boolean>;
}

export async function summarizeRestore(
  executor: SqlExecutor,
  document: BackupDocument,
): Promise<RestoreSummary> {
  const localEntries = await listEntries(executor, ALL_DATES);
  return {
    backupCreatedAt: document.createdAt,
    backupEntryCount: document.entries.length,
    localEntryCount: localEntries.length,
    ...compareEntries(document.entries, localEntries),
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

/** Saving a draft replaces its date's entry, so the draft must include what the restore adds. */
async function mergeDraft(transaction: SqlExecutor, backupEntries: Entry[]): Promise<void> {
  const draft = await readSetting(transaction, DRAFT_SETTING);
  const backupEntry = backupEntries.find((entry) => entry.date === draft?.date);
  if (!draft || !backupEntry) return;
  const localEntry = await findEntry(transaction, draft.date);
  if (localEntry && hasSameContent(localEntry, mergeContent(backupEntry, localEntry))) return;
  await writeSetting(transaction, DRAFT_SETTING, { ...draft, ...mergeContent(backupEntry, draft) });
}

/** Returns the previous backup state. */
async function replaceDiary(
  transaction: SqlExecutor,
  { key, revisionId, document, sizeBytes }: RemoteBackup,
  keepsLocalEntries: boolean,
): Promise<BackupInfo> {
  const localEntries = keepsLocalEntries ? await listEntries(transaction, ALL_DATES) : [];
  if (keepsLocalEntries) await mergeDraft(transaction, document.entries);
  else await writeSetting(transaction, DRAFT_SETTING, null);
  await deleteEntryRows(transaction, ALL_DATES);
  await insertEntries(transaction, mergeEntries(document.entries, localEntries));
  await replaceSettings(transaction, document);

  const fields = {
    backupId: key.backupId,
    revisionId,
    backedUpChangeCount: keepsLocalEntries ? null : await readChangeCount(transaction),
    lastBackupAt: document.createdAt,
    lastSizeBytes: sizeBytes,
  };
  return replaceBackupState(transaction, fields, document.entries);
}

function applyBackup(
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

    assertNotCanceled(options.signal);
    const previousFileNames = await files.listFileNames('images');
    for (const fileName of stagedFileNames) await files.moveFile('staging', 'images', fileName);
    await storeBackupKey(context, backup.key);
    assertNotCanceled(options.signal);
    const previousInfo = await database.runTransaction((transaction) =>
      replaceDiary(transaction, { ...backup, document }, options.keepsLocalEntries),
    );

    await deleteReplacedKey(context, previousInfo.backupId, backup.key.backupId);
    await clearDirectory(files, 'staging').catch(logError);
    scheduleImageDeletion(
      context.storage,
      [...previousFileNames, ...stagedFileNames].map((localPath) => ({ localPath })),
    );
    return true;
  });
}

/** Deletes the decrypted files of an unfinished restore. Never rejects. */
export function discardStagedFiles({ storage }: BackupContext): Promise<void> {
  return storage.runExclusive(() => clearDirectory(storage.files, 'staging')).catch(logError);
}

/**
 * Replaces the diary with `backup`. The SQLite commit is the swap: a rejection means that the diary
 * is unchanged. Resolves with false when the user declines to restore without damaged photos.
 * Downloaded files remain for a retry, unless the disk is full.
 */
export async function restoreBackup(
  context: BackupContext,
  backup: RemoteBackup,
  options: RestoreOptions,
): Promise<boolean> {
  try {
    return await applyBackup(context, backup, options);
  } catch (error) {
    if (isDiskFullError(error)) {
      await discardStagedFiles(context);
      // When the commit failed, the files are already in `images`.
      await deleteOrphanedImages(context.storage).catch(logError);
    }
    throw error;
  }
}
