import type { Pool, PoolClient } from 'pg';

import { validateCommit } from '../commitValidation';
import type {
  BackupRepository,
  Commit,
  CommitResult,
  FileListing,
  Revision,
  UploadResult,
} from '../storage';
import { runTransaction } from './transaction';

// One statement, so that the backup's row lock is never held across a network round trip.
const STORE_FILE_SQL = `
  WITH backup AS (
    SELECT id, uncommitted_bytes + octet_length($3::bytea) <= $4 AS is_within_quota
    FROM backups WHERE id = $1 FOR NO KEY UPDATE
  ), inserted_file AS (
    INSERT INTO files (backup_id, name, content)
    SELECT id, $2, $3 FROM backup WHERE is_within_quota
    ON CONFLICT DO NOTHING RETURNING backup_id
  ), updated_backup AS (
    UPDATE backups
    SET uncommitted_bytes = uncommitted_bytes + octet_length($3), last_upload_at = now()
    FROM inserted_file WHERE id = backup_id
  )
  SELECT is_within_quota OR EXISTS (SELECT FROM files WHERE backup_id = $1 AND name = $2)
    AS "isStored"
  FROM backup`;

async function readBackupState(client: PoolClient, backupId: string) {
  const revisions = await client.query<{ revision_id: string }>(
    'SELECT revision_id FROM revisions WHERE backup_id = $1',
    [backupId],
  );
  const files = await client.query<{ name: string; size: number }>(
    'SELECT name, octet_length(content) AS size FROM files WHERE backup_id = $1',
    [backupId],
  );
  return {
    revisionId: revisions.rows[0]?.revision_id ?? null,
    fileSizes: new Map(files.rows.map((file) => [file.name, file.size])),
  };
}

async function writeRevision(client: PoolClient, backupId: string, commit: Commit) {
  await client.query('DELETE FROM files WHERE backup_id = $1 AND name <> ALL ($2)', [
    backupId,
    commit.fileNames,
  ]);
  await client.query(
    'UPDATE files SET is_committed = true WHERE backup_id = $1 AND NOT is_committed',
    [backupId],
  );
  await client.query('UPDATE backups SET uncommitted_bytes = 0 WHERE id = $1', [backupId]);
  await client.query(
    `INSERT INTO revisions (backup_id, revision_id, encrypted_document) VALUES ($1, $2, $3)
     ON CONFLICT (backup_id) DO UPDATE
     SET revision_id = $2, encrypted_document = $3, committed_at = now()`,
    [backupId, commit.revisionId, commit.encryptedDocument],
  );
}

/** Every write to a backup's files or revision first locks its row in `backups`. */
export class PostgresBackupRepository implements BackupRepository {
  constructor(private readonly pool: Pool) {}

  async createBackup(backupId: string) {
    const { rowCount } = await this.pool.query(
      'INSERT INTO backups (id) VALUES ($1) ON CONFLICT DO NOTHING',
      [backupId],
    );
    return rowCount === 1;
  }

  async setVerifierHash(backupId: string, verifierHash: Buffer) {
    await this.pool.query(
      'UPDATE backups SET verifier_hash = $2 WHERE id = $1 AND verifier_hash IS NULL',
      [backupId, verifierHash],
    );
  }

  async getVerifierHash(backupId: string) {
    const { rows } = await this.pool.query<{ verifier_hash: Buffer | null }>({
      name: 'get-verifier-hash',
      text: 'SELECT verifier_hash FROM backups WHERE id = $1',
      values: [backupId],
    });
    return rows[0]?.verifier_hash ?? null;
  }

  async listFiles(backupId: string) {
    const { rows } = await this.pool.query<FileListing>(
      `SELECT (SELECT revision_id FROM revisions WHERE backup_id = $1) AS "revisionId",
         ARRAY(SELECT name FROM files WHERE backup_id = $1 ORDER BY name) AS "fileNames"
       FROM backups WHERE id = $1`,
      [backupId],
    );
    return rows[0] ?? null;
  }

  async storeFile(
    backupId: string,
    fileName: string,
    content: Buffer,
    maxUncommittedBytes: number,
  ): Promise<UploadResult> {
    const { rows } = await this.pool.query<{ isStored: boolean }>({
      name: 'store-file',
      text: STORE_FILE_SQL,
      values: [backupId, fileName, content, maxUncommittedBytes],
    });
    if (!rows[0]) return 'backupNotFound';
    return rows[0].isStored ? 'stored' : 'quotaExceeded';
  }

  async getFile(backupId: string, fileName: string) {
    const { rows } = await this.pool.query<{ content: Buffer }>(
      'SELECT content FROM files WHERE backup_id = $1 AND name = $2',
      [backupId, fileName],
    );
    return rows[0]?.content ?? null;
  }

  commitRevision(backupId: string, commit: Commit, maxSizeBytes: number) {
    return runTransaction(this.pool, async (client): Promise<CommitResult> => {
      const lock = await client.query('SELECT FROM backups WHERE id = $1 FOR UPDATE', [backupId]);
      if (lock.rowCount === 0) return { status: 'backupNotFound' };

      const result = validateCommit(await readBackupState(client, backupId), commit, maxSizeBytes);
      if (result.status === 'committed') await writeRevision(client, backupId, commit);
      return result;
    });
  }

  async getRevision(backupId: string) {
    const { rows } = await this.pool.query<Revision>(
      `SELECT revision_id AS "revisionId", encrypted_document AS "encryptedDocument",
         ARRAY(SELECT name FROM files WHERE backup_id = $1 AND is_committed ORDER BY name)
           AS "fileNames"
       FROM revisions WHERE backup_id = $1`,
      [backupId],
    );
    return rows[0] ?? null;
  }

  async deleteBackup(backupId: string) {
    await this.pool.query('DELETE FROM backups WHERE id = $1', [backupId]);
  }

  async deleteBackupsWithoutVerifier(createdBefore: Date) {
    const { rowCount } = await this.pool.query(
      `DELETE FROM backups WHERE id IN (
         SELECT id FROM backups WHERE verifier_hash IS NULL AND created_at < $1
         FOR UPDATE SKIP LOCKED
       )`,
      [createdBefore],
    );
    return rowCount ?? 0;
  }

  async deleteUncommittedFiles(lastUploadBefore: Date) {
    const { rowCount } = await this.pool.query(
      `WITH expired_backups AS (
         UPDATE backups SET uncommitted_bytes = 0 WHERE id IN (
           SELECT id FROM backups WHERE uncommitted_bytes > 0 AND last_upload_at < $1
           FOR UPDATE SKIP LOCKED
         ) RETURNING id
       )
       DELETE FROM files USING expired_backups WHERE backup_id = id AND NOT is_committed`,
      [lastUploadBefore],
    );
    return rowCount ?? 0;
  }
}
