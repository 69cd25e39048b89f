import path from 'node:path';

import { runner } from 'node-pg-migrate';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import type { Storage } from '../storage';
import { PostgresBackupRepository } from './PostgresBackupRepository';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');
const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 120_000;

/** Processes that start together wait for an advisory lock, and the first one migrates. */
async function migrateDatabase(databaseUrl: string, logger: Logger) {
  try {
    await runner({
      databaseUrl: {
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      },
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: (message) => logger.debug(message),
    });
  } catch (error) {
    // A refused connection to a host with several addresses has a code and an empty message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot migrate the database at DATABASE_URL: ${message || code}`, {
      cause: error,
    });
  }
}

function createPool(databaseUrl: string, logger: Logger, poolSize?: number): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  // An 'error' event with no listener ends the process. The pool emits it for idle clients, and
  // a checked-out client emits its own. The pool replaces the connection in both cases.
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection closed'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.debug({ err: error }, 'Database connection failed'));
  });
  return pool;
}

export async function openPostgresStorage(
  databaseUrl: string,
  logger: Logger,
  poolSize?: number,
): Promise<Storage> {
  await migrateDatabase(databaseUrl, logger);
  const pool = createPool(databaseUrl, logger, poolSize);

  return {
    repository: new PostgresBackupRepository(pool),
    createRateLimiter: (options) =>
      new RateLimiterPostgres({
        ...options,
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
      }),
    async checkHealth() {
      await pool.query('SELECT 1');
    },
    close: () => pool.end(),
  };
}
