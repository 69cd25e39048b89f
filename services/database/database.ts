import pLimit from 'p-limit';

import { MIGRATIONS } from './migrations';
import type { SqlConnection, SqlExecutor } from './sqlConnection';

const CONNECTION_PRAGMAS = `
  -- Search scans every entry. Large pages need fewer reads, and 16 MiB of cache holds ten years.
  PRAGMA page_size = 32768;
  PRAGMA cache_size = -16384;
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  -- Overwrites deleted text instead of leaving it in free pages.
  PRAGMA secure_delete = ON;
`;

export interface Database extends SqlExecutor {
  /** `operation` must query through its argument: a query on the `Database` would deadlock. */
  runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

export class UnsupportedSchemaError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`schemaVersion ${schemaVersion} exceeds supported version ${supportedVersion}`);
  }
}

async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or an I/O error SQLite has already rolled back, and ROLLBACK fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(connection: SqlConnection, migrations: string[]): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version');
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > migrations.length) {
    throw new UnsupportedSchemaError(schemaVersion, migrations.length);
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await runInTransaction(connection, () =>
      connection.executeScript(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

/** Migrates `connection` and serializes access, so that no query joins an unrelated transaction. */
export async function openDatabase(
  connection: SqlConnection,
  migrations = MIGRATIONS,
): Promise<Database> {
  await connection.executeScript(CONNECTION_PRAGMAS);
  await applyMigrations(connection, migrations);
  const enqueue = pLimit(1);
  return {
    query: (sql, parameters) => enqueue(() => connection.query(sql, parameters)),
    runTransaction: (operation) => enqueue(() => runInTransaction(connection, operation)),
  };
}
