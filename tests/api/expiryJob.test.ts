import { startExpiryJob } from '@/api/src/expiry';
import { MemoryBackupRepository } from '@/dev/backupServer/MemoryBackupRepository';

import { UNKNOWN_BACKUP_ID as BACKUP_ID } from './support/BackupClient';

const EXPIRY_DELAY_MS = (24 * 60 + 10) * 60 * 1000;
const logger = { info: jest.fn(), error: jest.fn() };
let repository;

beforeEach(async () => {
  jest.useFakeTimers();
  repository = new MemoryBackupRepository();
  await repository.createBackup(BACKUP_ID);
});
afterEach(() => jest.useRealTimers());

it('deletes an ID within 10 minutes of its expiry', async () => {
  const job = startExpiryJob(repository, logger);

  await jest.advanceTimersByTimeAsync(EXPIRY_DELAY_MS);
  await job.stop();

  expect(await repository.listFiles(BACKUP_ID)).toBeNull();
});

it('logs a failed run and runs again', async () => {
  const error = new Error('Connection terminated');
  jest.spyOn(repository, 'deleteBackupsWithoutVerifier').mockRejectedValueOnce(error);
  const job = startExpiryJob(repository, logger);

  await jest.advanceTimersByTimeAsync(EXPIRY_DELAY_MS);
  await job.stop();

  expect(logger.error).toHaveBeenCalledWith({ err: error }, 'Failed to delete expired data');
  expect(await repository.listFiles(BACKUP_ID)).toBeNull();
});

it('does not run after it is stopped', async () => {
  await startExpiryJob(repository, logger).stop();

  await jest.advanceTimersByTimeAsync(EXPIRY_DELAY_MS);

  expect(await repository.listFiles(BACKUP_ID)).not.toBeNull();
});
