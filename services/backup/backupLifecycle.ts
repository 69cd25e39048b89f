import type { BackupInfo } from '@/types/backup';
import { parseBackupId } from '@/utils/backupCredentials';

import { BACKUP_SETTING } from '../settings/settingDefinitions';
import { updateSetting } from '../settings/settingsRepository';
import { createBackupApi, requestBackupId } from './backupApi';
import type { BackupContext } from './backupContext';
import { BackupError, hasFailure } from './backupError';
import { replaceBackupState } from './backupState';
import { type BackupKey, deriveBackupKey } from './encryption';
import { deleteReplacedKey, loadBackupKey, storeBackupKey } from './keyStorage';

/** As the user typed them. */
export interface Credentials {
  backupId: string;
  passphrase: string;
}

/** Registers a new backup on the server. The phone stores nothing until `activateBackup`. */
export async function createBackup(context: BackupContext, passphrase: string): Promise<BackupKey> {
  const backupId = await requestBackupId(context.backupServer);
  const key = await deriveBackupKey(context.subtle, backupId, passphrase);
  const api = await createBackupApi(context, key);
  await api.setVerifier();
  return key;
}

async function switchBackup(
  context: BackupContext,
  fields: Pick<BackupInfo, 'backupId'> & Partial<BackupInfo>,
): Promise<void> {
  const previousInfo = await context.storage.database.runTransaction((transaction) =>
    replaceBackupState(transaction, fields, []),
  );
  await deleteReplacedKey(context, previousInfo.backupId, fields.backupId);
}

/** Makes `key` the target of future backups. The previous backup stays on the server. */
export function activateBackup(context: BackupContext, key: BackupKey): Promise<void> {
  return context.storage.runExclusive(async () => {
    await storeBackupKey(context, key);
    await switchBackup(context, { backupId: key.backupId });
  });
}

/** Checks `credentials` with the server. `revisionId` is null before the first commit. */
export async function authenticateBackup(
  context: BackupContext,
  credentials: Credentials,
  signal?: AbortSignal,
) {
  const backupId = parseBackupId(credentials.backupId);
  if (backupId === null) throw new BackupError('incorrectCredentials', 'backupId is malformed');
  const key = await deriveBackupKey(context.subtle, backupId, credentials.passphrase);
  const api = await createBackupApi(context, key, signal);
  try {
    const { revisionId } = await api.listFiles();
    return { key, api, revisionId };
  } catch (error) {
    if (!hasFailure(error, 'notFound')) throw error;
    throw new BackupError('incorrectCredentials', 'Unknown backupId or wrong verifier');
  }
}

/** Stores the key again after the secure store has lost it. Changes no entry. */
export async function recoverBackupKey(
  context: BackupContext,
  credentials: Credentials,
): Promise<void> {
  const { key } = await authenticateBackup(context, credentials);
  await storeBackupKey(context, key);
  await updateSetting(context.storage.database, BACKUP_SETTING, { failure: null });
}

/** Deletes the backup on the server, then its ID and key on the phone. Changes no entry. */
export function deleteBackup(context: BackupContext): Promise<void> {
  return context.storage.runExclusive(async () => {
    const api = await createBackupApi(context, await loadBackupKey(context));
    try {
      await api.deleteBackup();
    } catch (error) {
      if (!hasFailure(error, 'notFound')) throw error;
    }
    await switchBackup(context, { backupId: null, isSuggestionDismissed: true });
  });
}
