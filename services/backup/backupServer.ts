export type BackupServer = object;
