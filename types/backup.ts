import { z } from 'zod';

const backupFailureSchema = z.enum([
  'notConfigured',
  'unreachable',
  'timeout',
  'serverError',
  'tooLarge',
  'tooManyAttempts',
  'notFound',
  'incorrectCredentials',
  'keyMissing',
  'conflict',
  'filesMissing',
  'entriesLost',
  'neverCommitted',
  'damagedDocument',
  'newerVersion',
  'revisionChanged',
  'diskFull',
  'canceled',
  'unknown',
]);
export type BackupFailure = z.infer<typeof backupFailureSchema>;

/** An upload in progress is not stored, so that a kill cannot leave that status behind. */
export const backupInfoSchema = z.object({
  backupId: z.string().length(12).nullable(),
  /** The last revision that this phone committed or restored. */
  revisionId: z.string().nullable(),
  /** Revisions sent since `revisionId` without a response. The server can hold any of them. */
  pendingRevisionIds: z.array(z.string()),
  /** The change counter's value in the last backup. null when a backup is due in any case. */
  backedUpChangeCount: z.int().nullable(),
  lastBackupAt: z.iso.datetime().nullable(),
  lastSizeBytes: z.int().nullable(),
  /** Photos left out of the last backup because their files were gone. */
  missingPhotoCount: z.int(),
  /** Why the last attempt failed. */
  failure: backupFailureSchema.nullable(),
  /** When the first of the consecutive failures occurred. */
  failingSince: z.iso.datetime().nullable(),
  /** When the app first detected changes that the last backup lacks. */
  dueSince: z.iso.datetime().nullable().default(null),
  isAutomatic: z.boolean(),
  isSuggestionDismissed: z.boolean(),
});
export type BackupInfo = z.infer<typeof backupInfoSchema>;

export const DEFAULT_BACKUP_INFO: BackupInfo = {
  backupId: null,
  revisionId: null,
  pendingRevisionIds: [],
  backedUpChangeCount: null,
  lastBackupAt: null,
  lastSizeBytes: null,
  missingPhotoCount: 0,
  failure: null,
  failingSince: null,
  dueSince: null,
  isAutomatic: true,
  isSuggestionDismissed: false,
};

export interface BackupProgress {
  completedCount: number;
  fileCount: number;
}
