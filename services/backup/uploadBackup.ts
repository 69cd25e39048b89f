import type { BackupFailure } from '@/types/backup';
import type { BackupDocument } from '@/types/backupDocument';
import { getDocumentFiles, omitDocumentFiles } from '@/utils/backupDocument';
import { isOwnRevision, needsLossConfirmation } from '@/utils/backupRules';

import { logError } from '../logging';
import { BACKUP_SETTING } from '../settings/settingDefinitions';
import { readSetting, updateSetting } from '../settings/settingsRepository';
import { type BackupApi, createBackupApi } from './backupApi';
import type { BackupContext, ProgressOptions } from './backupContext';
import { BackupError, hasFailure, reportFailure } from './backupError';
import { recordFailure, replaceBackupState } from './backupState';
import { encryptDocument } from './documentEncryption';
import { type BackupKey, encryptObject } from './encryption';
import { loadBackupKey } from './keyStorage';
import { readSnapshot } from './snapshot';
import { processFiles } from './processFiles';

export interface BackupOptions extends ProgressOptions {
  /** The failure that the user chose to override. `conflict` overrides `entriesLost` too. */
  override?: 'entriesLost' | 'conflict';
}

interface Upload extends ProgressOptions {
  context: BackupContext;
  key: BackupKey;
  api: BackupApi;
  document: BackupDocument;
  changeCount: number;
}

/** Uploads the files that the server lacks. Returns the names of those that the phone lacks too. */
function uploadNewFiles(upload: Upload, storedFileNames: Set<string>): Promise<Set<string>> {
  const { context, key, api, document, onProgress } = upload;
  const { files } = context.storage;
  const newFileNames = [...getDocumentFiles(document).keys()].filter(
    (fileName) => !storedFileNames.has(fileName),
  );
  async function uploadFile(fileName: string): Promise<boolean> {
    if (!(await files.getFileSize('images', fileName))) return false;
    const plaintext = await files.readFile('images', fileName);
    await api.uploadFile(fileName, await encryptObject(context, key, fileName, plaintext));
    return true;
  }
  return processFiles(newFileNames, uploadFile, onProgress);
}

async function uploadRevision(upload: Upload, overwritesForeignRevision: boolean): Promise<void> {
  const { context, key, api } = upload;
  const { database, createId } = context.storage;
  const info = await readSetting(database, BACKUP_SETTING);
  const stored = await api.listFiles();
  if (!overwritesForeignRevision && !isOwnRevision(info, stored.revisionId)) {
    throw new BackupError('conflict', 'Another phone committed the current revisionId');
  }

  const missingFileNames = await uploadNewFiles(upload, new Set(stored.fileNames));
  const document = omitDocumentFiles(upload.document, missingFileNames);
  const encryptedDocument = await encryptDocument(context, key, document);

  // Stored before the commit, so that this phone recognizes the revision if the response is lost.
  const revisionId = createId();
  await updateSetting(database, BACKUP_SETTING, {
    pendingRevisionIds: [...info.pendingRevisionIds, revisionId],
  });
  const { sizeBytes } = await api.commitRevision({
    revisionId,
    baseRevisionId: stored.revisionId,
    encryptedDocument,
    fileNames: [...getDocumentFiles(document).keys()],
  });

  const fields = {
    backupId: key.backupId,
    revisionId,
    backedUpChangeCount: upload.changeCount,
    lastBackupAt: document.createdAt,
    lastSizeBytes: sizeBytes,
    missingPhotoCount: missingFileNames.size,
  };
  await database.runTransaction((transaction) =>
    replaceBackupState(transaction, fields, document.entries),
  );
}

async function uploadSnapshot(context: BackupContext, options: BackupOptions): Promise<void> {
  const { override, signal, onProgress } = options;
  const key = await loadBackupKey(context);
  const { document, changeCount, lostEntryCount } =
    await context.storage.database.runTransaction(readSnapshot);
  if (!override && needsLossConfirmation(document.entries.length, lostEntryCount)) {
    throw new BackupError('entriesLost', `lostEntryCount is ${lostEntryCount}`);
  }

  const api = await createBackupApi(context, key, signal);
  const upload = { context, key, api, document, changeCount, onProgress };
  try {
    await uploadRevision(upload, override === 'conflict');
  } catch (error) {
    // A commit of this phone that timed out can arrive late. The second attempt tells that apart
    // from another phone's commit, and uploads any file that the late commit deleted.
    if (!hasFailure(error, 'conflict', 'filesMissing')) throw error;
    await uploadRevision(upload, false);
  }
}

/** Backs up the diary and stores the outcome. Resolves with the failure, or with null on success. */
export function backUpDiary(
  context: BackupContext,
  options: BackupOptions = {},
): Promise<BackupFailure | null> {
  const { database, runExclusive } = context.storage;
  return runExclusive(async () => {
    try {
      await uploadSnapshot(context, options);
      return null;
    } catch (error) {
      const failure = reportFailure(error);
      if (failure !== 'canceled') await recordFailure(database, failure).catch(logError);
      return failure;
    }
  });
}
