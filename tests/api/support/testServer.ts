import { createApp } from '@/api/src/http/app';
import { startHttpServer } from '@/api/src/http/httpServer';
import { DEFAULT_LIMITS } from '@/api/src/limits';
import { createLogger } from '@/api/src/logger';
import { openPostgresStorage } from '@/api/src/postgres/postgresStorage';
import { createMemoryStorage } from '@/dev/backupServer/memoryStorage';

import { createTestDatabase, queryDatabase } from '../../support/postgres';

/** Serves the production routes on loopback, in memory unless `databaseUrl` is given. */
async function startTestServer({ databaseUrl, limits, trustedProxyCount = 0 } = {}) {
  const logLines = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const storage = databaseUrl
    ? await openPostgresStorage(databaseUrl, logger)
    : createMemoryStorage();
  const allLimits = { ...DEFAULT_LIMITS, ...limits };
  const app = createApp({ storage, logger, limits: allLimits, trustedProxyCount });
  const server = await startHttpServer(app, 0, '127.0.0.1');

  return {
    url: `http://127.0.0.1:${server.port}`,
    repository: storage.repository,
    logLines,
    async close() {
      await server.close(0);
      await storage.close();
    },
  };
}

/** Returns a `startTestServer` whose servers close after each test. */
function setUpServers(getDatabaseUrl) {
  const servers = [];
  afterEach(() => Promise.all(servers.splice(0).map((server) => server.close())));

  return async (options = {}) => {
    const server = await startTestServer({ databaseUrl: getDatabaseUrl(), ...options });
    servers.push(server);
    return server;
  };
}

/** Gives the enclosing suite a database that is empty at the start of each test. */
export function setUpPostgres() {
  let database;
  const runQuery = (sql, values) => queryDatabase(database.databaseUrl, sql, values);
  const getDatabaseUrl = () => database.databaseUrl;

  beforeAll(async () => {
    database = await createTestDatabase();
  });
  beforeEach(async () => {
    const tables = await runQuery("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
    const tableNames = tables.map((table) => table.tablename);
    if (tableNames.length > 0) await runQuery(`DROP TABLE ${tableNames.join(', ')}`);
  });
  afterAll(() => database?.drop());

  return { startServer: setUpServers(getDatabaseUrl), getDatabaseUrl, runQuery };
}

/** Defines the same tests for both repositories. `defineTests` receives `startServer`. */
export function describeContract(defineTests) {
  describe('MemoryBackupRepository', () => {
    defineTests(setUpServers(() => undefined));
  });
  describe('PostgresBackupRepository', () => {
    defineTests(setUpPostgres().startServer);
  });
}
