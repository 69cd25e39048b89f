import type { TransferOptions } from './backupContext';

/** Also the most photos that a backup or restore holds in memory. */
const CONCURRENT_TRANSFER_COUNT = 4;

/**
 * Calls `transferFile` for each of `fileNames` and returns the names for which it resolved with
 * false. After a rejection it starts no further transfer, and rejects once the others have settled.
 */
export async function transferFiles(
  fileNames: string[],
  transferFile: (fileName: string) => Promise<boolean>,
  onProgress: TransferOptions['onProgress'],
): Promise<Set<string>> {
  const skippedFileNames = new Set<string>();
  const errors: unknown[] = [];
  const queue = fileNames.values();
  let transferredCount = 0;

  async function runWorker(): Promise<void> {
    for (const fileName of queue) {
      if (errors.length > 0) return;
      if (!(await transferFile(fileName))) skippedFileNames.add(fileName);
      transferredCount += 1;
      onProgress?.({ transferredCount, fileCount: fileNames.length });
    }
  }

  onProgress?.({ transferredCount, fileCount: fileNames.length });
  await Promise.all(
    Array.from({ length: CONCURRENT_TRANSFER_COUNT }, () =>
      runWorker().catch((error: unknown) => errors.push(error)),
    ),
  );
  if (errors.length > 0) throw errors[0];
  return skippedFileNames;
}
