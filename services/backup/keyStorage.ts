import { logError } from '../logging';
import { BACKUP_SETTING } from '../settings/settingDefinitions';
import { readSetting } from '../settings/settingsRepository';
import type { BackupContext } from './backupContext';
import { BackupError } from './backupError';
import type { BackupKey } from './encryption';

function getItemKey(backupId: string): string {
  return `masterKey.${backupId}`;
}

export function storeBackupKey(
  { secureStore, backupServer }: BackupContext,
  { backupId, masterKey }: BackupKey,
): Promise<void> {
  return secureStore.setItem(getItemKey(backupId), backupServer.codec.encodeBase64(masterKey));
}

/** Loads the key of the backup ID in SQLite. Other keys are ignored: they outlive a reinstall. */
export async function loadBackupKey(context: BackupContext): Promise<BackupKey> {
  const { backupId } = await readSetting(context.storage.database, BACKUP_SETTING);
  if (backupId === null) throw new BackupError('canceled', 'backupId is null');
  const storedKey = await context.secureStore.getItem(getItemKey(backupId));
  if (storedKey === null) throw new BackupError('keyMissing', 'No masterKey for backupId');
  return { backupId, masterKey: context.backupServer.codec.decodeBase64(storedKey) };
}

/** Deletes the key of `previousBackupId`, unless that ID is still in use. Never rejects. */
export async function deleteReplacedKey(
  { secureStore }: BackupContext,
  previousBackupId: string | null,
  currentBackupId: string | null,
): Promise<void> {
  if (previousBackupId === null || previousBackupId === currentBackupId) return;
  await secureStore.deleteItem(getItemKey(previousBackupId)).catch(logError);
}
