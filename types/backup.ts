import { z } from 'zod';

export const backupInfoSchema = z.object({
  backupId: z.string().length(12).nullable(),
  lastBackupAt: z.iso.datetime().nullable(),
  lastSizeBytes: z.int().nullable(),
});
export type BackupInfo = z.infer<typeof backupInfoSchema>;

export const DEFAULT_BACKUP_INFO: BackupInfo = {
  backupId: null,
  lastBackupAt: null,
  lastSizeBytes: null,
};
