import { randomUUID } from 'node:crypto';

import { Client } from 'pg';

import { TEST_DATABASE_URL } from '../../dev/environment';

const CONNECTION_TIMEOUT_MS = 5000;

export async function connectToDatabase(databaseUrl: string) {
  try {
    const client = new Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect();
    return client;
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL (${error.message || error.code}). ` +
        'Set DATABASE_URL to a running server and a role with CREATEDB.',
    );
  }
}

/** Runs one statement on its own connection and returns the rows. */
export async function queryDatabase(databaseUrl: string, sql: string, values?: unknown[]) {
  const client = await connectToDatabase(databaseUrl);
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database with a unique name. */
export async function createTestDatabase() {
  const databaseName = `hanamaru_test_${randomUUID().replaceAll('-', '')}`;
  await queryDatabase(TEST_DATABASE_URL, `CREATE DATABASE ${databaseName}`);
  const url = new URL(TEST_DATABASE_URL);
  url.pathname = databaseName;

  return {
    databaseUrl: url.href,
    async drop() {
      // WITH (FORCE) fails for an unprivileged role while autovacuum is in the database.
      await queryDatabase(
        TEST_DATABASE_URL,
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = $1 AND usename = current_user`,
        [databaseName],
      );
      await queryDatabase(TEST_DATABASE_URL, `DROP DATABASE ${databaseName}`);
    },
  };
}
