import { validateCommit } from '../../api/src/commitValidation';
import type {
  BackupRepository,
  Commit,
  CommitResult,
  Revision,
  UploadResult,
} from '../../api/src/storage';

interface StoredBackup {
  verifierHash: Buffer | null;
  createdAtMs: number;
  lastUploadAtMs: number;
  revision: Revision | null;
  files: Map<string, Buffer>;
  uncommittedFileNames: Set<string>;
}

function sumUncommittedBytes({ files, uncommittedFileNames }: StoredBackup): number {
  return [...uncommittedFileNames].reduce((sum, name) => sum + (files.get(name)?.length ?? 0), 0);
}

/** No method awaits, so each one is atomic. */
export class MemoryBackupRepository implements BackupRepository {
  private readonly backups = new Map<string, StoredBackup>();

  async createBackup(backupId: string) {
    if (this.backups.has(backupId)) return false;
    this.backups.set(backupId, {
      verifierHash: null,
      createdAtMs: Date.now(),
      lastUploadAtMs: 0,
      revision: null,
      files: new Map(),
      uncommittedFileNames: new Set(),
    });
    return true;
  }

  async setVerifierHash(backupId: string, verifierHash: Buffer) {
    const backup = this.backups.get(backupId);
    if (backup) backup.verifierHash ??= verifierHash;
  }

  async getVerifierHash(backupId: string) {
    return this.backups.get(backupId)?.verifierHash ?? null;
  }

  async listFiles(backupId: string) {
    const backup = this.backups.get(backupId);
    if (!backup) return null;
    const revisionId = backup.revision?.revisionId ?? null;
    return { revisionId, fileNames: [...backup.files.keys()].sort() };
  }

  async storeFile(
    backupId: string,
    fileName: string,
    content: Buffer,
    maxUncommittedBytes: number,
  ): Promise<UploadResult> {
    const backup = this.backups.get(backupId);
    if (!backup) return 'backupNotFound';
    if (backup.files.has(fileName)) return 'stored';
    if (sumUncommittedBytes(backup) + content.length > maxUncommittedBytes) return 'quotaExceeded';
    backup.files.set(fileName, content);
    backup.uncommittedFileNames.add(fileName);
    backup.lastUploadAtMs = Date.now();
    return 'stored';
  }

  async getFile(backupId: string, fileName: string) {
    return this.backups.get(backupId)?.files.get(fileName) ?? null;
  }

  async commitRevision(
    backupId: string,
    commit: Commit,
    maxSizeBytes: number,
  ): Promise<CommitResult> {
    const backup = this.backups.get(backupId);
    if (!backup) return { status: 'backupNotFound' };

    const revisionId = backup.revision?.revisionId ?? null;
    const fileSizes = new Map([...backup.files].map(([name, content]) => [name, content.length]));
    const result = validateCommit({ revisionId, fileSizes }, commit, maxSizeBytes);
    if (result.status !== 'committed') return result;

    const listedNames = new Set(commit.fileNames);
    backup.files = new Map([...backup.files].filter(([name]) => listedNames.has(name)));
    backup.uncommittedFileNames.clear();
    backup.revision = {
      revisionId: commit.revisionId,
      encryptedDocument: commit.encryptedDocument,
      fileNames: [...listedNames].sort(),
    };
    return result;
  }

  async getRevision(backupId: string) {
    return this.backups.get(backupId)?.revision ?? null;
  }

  async deleteBackup(backupId: string) {
    this.backups.delete(backupId);
  }

  async deleteBackupsWithoutVerifier(createdBefore: Date) {
    const initialCount = this.backups.size;
    for (const [backupId, backup] of this.backups) {
      if (!backup.verifierHash && backup.createdAtMs < createdBefore.getTime()) {
        this.backups.delete(backupId);
      }
    }
    return initialCount - this.backups.size;
  }

  async deleteUncommittedFiles(lastUploadBefore: Date) {
    let fileCount = 0;
    for (const backup of this.backups.values()) {
      if (backup.lastUploadAtMs >= lastUploadBefore.getTime()) continue;
      fileCount += backup.uncommittedFileNames.size;
      for (const fileName of backup.uncommittedFileNames) backup.files.delete(fileName);
      backup.uncommittedFileNames.clear();
    }
    return fileCount;
  }
}
