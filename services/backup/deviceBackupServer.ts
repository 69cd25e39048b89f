import type { BackupServer } from './backupServer';

export function createDeviceBackupServer(): BackupServer {
  return {};
}
