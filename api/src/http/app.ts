import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import type { Limits } from '../limits';
import type { Storage } from '../storage';
import { createBackupRoutes } from './backupRoutes';
import { ApiError, createErrorHandler, createNotFoundError, sendError } from './errors';

interface AppOptions {
  storage: Storage;
  logger: Logger;
  limits: Limits;
  /** Number of reverse proxies that append to X-Forwarded-For. 0 ignores the header. */
  trustedProxyCount: number;
}

/** Logs the route pattern, because the URL contains the backup ID. */
function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      const fields = {
        method: request.method,
        route: request.route?.path,
        status: response.headersSent ? response.statusCode : undefined,
        durationMs: Math.round(performance.now() - startTime),
      };
      logger.info(fields, response.writableFinished ? 'Request completed' : 'Request aborted');
    });
    next();
  };
}

export function createApp({ storage, logger, limits, trustedProxyCount }: AppOptions): Express {
  const app = express();
  app.set('trust proxy', trustedProxyCount);
  app.disable('etag');

  app.use(createRequestLogger(logger), helmet(), (_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.get('/health', async (_request, response) => {
    try {
      await storage.checkHealth();
      response.json({ status: 'ok' });
    } catch (error) {
      logger.error({ err: error }, 'Health check failed');
      sendError(response, new ApiError('database_unavailable', 'Database is unreachable'));
    }
  });
  app.use(createBackupRoutes(storage, limits));
  app.use((_request, response) => sendError(response, createNotFoundError()));
  app.use(createErrorHandler(logger));
  return app;
}
