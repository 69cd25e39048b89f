import cors from 'cors';
import express from 'express';

import { createApp } from '../../api/src/http/app';
import { startHttpServer } from '../../api/src/http/httpServer';
import { DEFAULT_LIMITS, type Limits } from '../../api/src/limits';
import { createLogger } from '../../api/src/logger';
import { openPostgresStorage } from '../../api/src/postgres/postgresStorage';
import { createFaultRoutes } from './faultRoutes';
import { createMemoryStorage } from './memoryStorage';

const LOOPBACK_ADDRESS = '127.0.0.1';
const LOCALHOST_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

interface DevBackupServerOptions {
  /** 0 selects a free port. */
  port: number;
  /** Backups are kept in memory when this is omitted. */
  databaseUrl?: string;
  limits?: Partial<Limits>;
}

/** Serves the production routes on loopback, behind CORS and fault injection. */
export async function startDevBackupServer({ port, databaseUrl, limits }: DevBackupServerOptions) {
  const logger = createLogger('error');
  const storage = databaseUrl
    ? await openPostgresStorage(databaseUrl, logger)
    : createMemoryStorage();
  const app = express().use(
    cors({ origin: LOCALHOST_ORIGIN_PATTERN, exposedHeaders: 'Retry-After' }),
    createFaultRoutes(),
    createApp({ storage, logger, limits: { ...DEFAULT_LIMITS, ...limits }, trustedProxyCount: 0 }),
  );
  const server = await startHttpServer(app, port, LOOPBACK_ADDRESS);

  return {
    url: `http://${LOOPBACK_ADDRESS}:${server.port}`,
    async close() {
      await server.close(0);
      await storage.close();
    },
  };
}
