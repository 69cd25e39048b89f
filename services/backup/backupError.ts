import type { BackupFailure } from '@/types/backup';

import { isDiskFullError } from '../files/fileStorage';
import { logError } from '../logging';

/** An expected failure. Its message contains no backup ID and no diary text. */
export class BackupError extends Error {
  readonly failure: BackupFailure;

  constructor(failure: BackupFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}

export function hasFailure(error: unknown, ...failures: BackupFailure[]): boolean {
  return error instanceof BackupError && failures.includes(error.failure);
}

/** Returns the failure to show for `error`, and logs `error` unless it is a `BackupError`. */
export function reportFailure(error: unknown): BackupFailure {
  if (error instanceof BackupError) return error.failure;
  logError(error);
  return isDiskFullError(error) ? 'diskFull' : 'unknown';
}

export function assertNotCanceled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new BackupError('canceled', 'signal is aborted');
}
