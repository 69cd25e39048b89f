import type { ProgressOptions } from './backupContext';

/** Also the most photos that a backup or restore holds in memory. */
const MAX_CONCURRENT_FILE_COUNT = 4;

/**
 * Calls `processFile` for each of `fileNames` and returns the names for which it resolved with
 * false. After a rejection it starts no further file, and rejects once the others have settled.
 */
export async function processFiles(
  fileNames: string[],
  processFile: (fileName: string) => Promise<boolean>,
  onProgress: ProgressOptions['onProgress'],
): Promise<Set<string>> {
  const skippedFileNames = new Set<string>();
  const errors: unknown[] = [];
  const queue = fileNames.values();
  let completedCount = 0;

  async function runWorker(): Promise<void> {
    for (const fileName of queue) {
      if (errors.length > 0) return;
      if (!(await processFile(fileName))) skippedFileNames.add(fileName);
      completedCount += 1;
      onProgress?.({ completedCount, fileCount: fileNames.length });
    }
  }

  onProgress?.({ completedCount, fileCount: fileNames.length });
  await Promise.all(
    Array.from({ length: MAX_CONCURRENT_FILE_COUNT }, () =>
      runWorker().catch((error: unknown) => errors.push(error)),
    ),
  );
  if (errors.length > 0) throw errors[0];
  return skippedFileNames;
}
