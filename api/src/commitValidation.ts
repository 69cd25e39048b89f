import type { Commit, CommitResult } from './storage';

interface BackupState {
  revisionId: string | null;
  /** Size in bytes of every stored file, by file name. */
  fileSizes: Map<string, number>;
}

/** Returns the result of applying `commit` to `backup`. The caller holds the backup's lock. */
export function validateCommit(
  backup: BackupState,
  commit: Commit,
  maxSizeBytes: number,
): CommitResult {
  if (commit.baseRevisionId !== backup.revisionId) return { status: 'conflict' };

  let sizeBytes = commit.encryptedDocument.length;
  for (const fileName of new Set(commit.fileNames)) {
    const fileSize = backup.fileSizes.get(fileName);
    if (fileSize === undefined) return { status: 'filesMissing' };
    sizeBytes += fileSize;
  }
  if (sizeBytes > maxSizeBytes) return { status: 'quotaExceeded' };
  return { status: 'committed', sizeBytes };
}
