/**
 * `images` holds photos and the custom background, `staging` holds files of an unfinished restore,
 * and `temporary` is in the cache directory and is emptied at start-up.
 */
export type StorageDirectory = 'images' | 'staging' | 'temporary';

export type Bytes = Uint8Array<ArrayBuffer>;

export interface FileStorage {
  getUri(directory: StorageDirectory, fileName: string): string;
  listFileNames(directory: StorageDirectory): Promise<string[]>;
  /** Returns null when the file does not exist. */
  getFileSize(directory: StorageDirectory, fileName: string): Promise<number | null>;
  readFile(directory: StorageDirectory, fileName: string): Promise<Bytes>;
  /** Creates or replaces the file. Not atomic: a kill can leave it truncated. */
  writeFile(directory: StorageDirectory, fileName: string, bytes: Bytes): Promise<void>;
  /** Appends to an existing file. */
  appendFile(directory: StorageDirectory, fileName: string, bytes: Bytes): Promise<void>;
  /** Rejects when `target` already has a file named `fileName`. */
  moveFile(source: StorageDirectory, target: StorageDirectory, fileName: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(directory: StorageDirectory, fileName: string): Promise<void>;
}

export async function clearDirectory(
  files: FileStorage,
  directory: StorageDirectory,
): Promise<void> {
  for (const fileName of await files.listFileNames(directory)) {
    await files.deleteFile(directory, fileName);
  }
}

/** Recognizes the out-of-space messages of Android, iOS and SQLite, also in `error.cause`. */
export function isDiskFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    /ENOSPC|no space left|enough space|out of space|disk is full/i.test(error.message) ||
    isDiskFullError(error.cause)
  );
}
