import { Directory, File, Paths } from 'expo-file-system';

import type { StorageDirectory } from '../files/fileStorage';

const DIRECTORY_NAME: StorageDirectory = 'temporary';

/**
 * Moves a library's cache file to `temporary`, so that the next launch deletes it if the process is
 * killed. Deletes the file when the move fails.
 */
export async function moveToTemporaryDirectory(uri: string): Promise<File> {
  const source = new File(uri);
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  const target = new File(directory, source.name);
  try {
    directory.create({ intermediates: true, idempotent: true });
    await source.move(target);
    return target;
  } catch (error) {
    if (source.exists) source.delete();
    throw error;
  }
}
