import type { RateLimiterAbstract } from 'rate-limiter-flexible';

export interface FileListing {
  /** Null before the first commit. */
  revisionId: string | null;
  fileNames: string[];
}

export interface Revision {
  revisionId: string;
  encryptedDocument: Buffer;
  fileNames: string[];
}

export interface Commit extends Revision {
  baseRevisionId: string | null;
}

export type UploadResult = 'stored' | 'backupNotFound' | 'quotaExceeded';

export type CommitResult =
  | { status: 'committed'; sizeBytes: number }
  | { status: 'backupNotFound' | 'conflict' | 'filesMissing' | 'quotaExceeded' };

/** Every method is atomic. File names are returned in ascending order. */
export interface BackupRepository {
  /** Returns false when `backupId` is taken. */
  createBackup(backupId: string): Promise<boolean>;
  /** Does nothing when the backup does not exist or already has a verifier. */
  setVerifierHash(backupId: string, verifierHash: Buffer): Promise<void>;
  getVerifierHash(backupId: string): Promise<Buffer | null>;
  /** Lists committed and uncommitted files. Returns null when the backup does not exist. */
  listFiles(backupId: string): Promise<FileListing | null>;
  /** Keeps the stored content when `fileName` exists. */
  storeFile(
    backupId: string,
    fileName: string,
    content: Buffer,
    maxUncommittedBytes: number,
  ): Promise<UploadResult>;
  getFile(backupId: string, fileName: string): Promise<Buffer | null>;
  /** Replaces the current revision and deletes every file that `commit` does not list. */
  commitRevision(backupId: string, commit: Commit, maxSizeBytes: number): Promise<CommitResult>;
  getRevision(backupId: string): Promise<Revision | null>;
  deleteBackup(backupId: string): Promise<void>;
  /** Returns the number of deleted backups. */
  deleteBackupsWithoutVerifier(createdBefore: Date): Promise<number>;
  /** Returns the number of deleted files. */
  deleteUncommittedFiles(lastUploadBefore: Date): Promise<number>;
}

/** All server state. The routes keep none of their own. */
export interface Storage {
  repository: BackupRepository;
  createRateLimiter(options: {
    keyPrefix: string;
    points: number;
    duration: number;
  }): RateLimiterAbstract;
  /** Rejects when the database is unreachable. */
  checkHealth(): Promise<void>;
  close(): Promise<void>;
}
