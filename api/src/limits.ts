const MEBIBYTE = 1024 ** 2;
const GIBIBYTE = 1024 ** 3;

export const DEFAULT_LIMITS = {
  maxDocumentBytes: 32 * MEBIBYTE,
  maxFileBytes: 5 * MEBIBYTE,
  /** Applies to the committed revision and, separately, to the uncommitted files. */
  maxBackupBytes: 8 * GIBIBYTE,
  maxFailuresPerBackup: 10,
  maxFailuresPerAddress: 300,
  maxNewIdsPerAddress: 100,
};

export type Limits = typeof DEFAULT_LIMITS;
