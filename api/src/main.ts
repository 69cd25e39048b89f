import { parseConfig } from './config';
import { startExpiryJob } from './expiry';
import { createApp } from './http/app';
import { startHttpServer } from './http/httpServer';
import { createLogger } from './logger';
import { openPostgresStorage } from './postgres/postgresStorage';

// Below the 30 s that container orchestrators commonly allow before SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** The listeners stay registered, because npm forwards a terminal's SIGINT a second time. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

async function runServer() {
  const config = parseConfig(process.env);
  const logger = createLogger(config.logLevel);
  const storage = await openPostgresStorage(config.databaseUrl, logger, config.databasePoolSize);
  const { limits, trustedProxyCount } = config;
  const app = createApp({ storage, logger, limits, trustedProxyCount });
  const server = await startHttpServer(app, config.port, config.host);
  const expiryJob = startExpiryJob(storage.repository, logger);
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ port: server.port }, 'Listening');

  logger.info({ signal: await shutdownSignal }, 'Shutting down');
  await Promise.all([server.close(SHUTDOWN_TIMEOUT_MS), expiryJob.stop()]);
  await storage.close();
}

runServer().catch((error: Error) => {
  console.error(`Backup server failed: ${error.message}`);
  process.exit(1);
});
