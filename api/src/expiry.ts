import type { Logger } from 'pino';

import type { BackupRepository } from './storage';

const HOUR_MS = 60 * 60 * 1000;
const UNCLAIMED_ID_TTL_MS = 24 * HOUR_MS;
const UNCOMMITTED_FILE_TTL_MS = 7 * 24 * HOUR_MS;
const EXPIRY_INTERVAL_MS = 10 * 60 * 1000;

export async function deleteExpiredData(repository: BackupRepository, nowMs: number) {
  const backupCount = await repository.deleteBackupsWithoutVerifier(
    new Date(nowMs - UNCLAIMED_ID_TTL_MS),
  );
  const fileCount = await repository.deleteUncommittedFiles(
    new Date(nowMs - UNCOMMITTED_FILE_TTL_MS),
  );
  return { backupCount, fileCount };
}

/** Runs immediately and then periodically. `stop` waits for the run in progress. */
export function startExpiryJob(repository: BackupRepository, logger: Logger) {
  async function runJob() {
    try {
      logger.info(await deleteExpiredData(repository, Date.now()), 'Deleted expired data');
    } catch (error) {
      logger.error({ err: error }, 'Failed to delete expired data');
    }
  }

  let lastRun = runJob();
  const timer = setInterval(() => {
    lastRun = lastRun.then(runJob);
  }, EXPIRY_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(timer);
      await lastRun;
    },
  };
}
