import type { BackupServer } from '@/services/backup/backupServer';

export class FakeBackupServer implements BackupServer {}
