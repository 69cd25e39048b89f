import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { Bytes, FileStorage, StorageDirectory } from './fileStorage';

// On a nearly full disk, File.write() truncates silently on Android, and appending with it raises
// an uncatchable exception on iOS. A file handle throws on both.
function appendBytes(file: File, bytes: Bytes): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

export function createDeviceFileStorage(): FileStorage {
  const directories: Record<StorageDirectory, Directory> = {
    images: new Directory(Paths.document, 'images'),
    staging: new Directory(Paths.document, 'staging'),
    temporary: new Directory(Paths.cache, 'temporary'),
  };
  const getFile = (directory: StorageDirectory, fileName: string) =>
    new File(directories[directory], fileName);
  // Called before every write, because the system can delete cache directories at any time.
  const ensureDirectory = (directory: StorageDirectory) =>
    directories[directory].create({ intermediates: true, idempotent: true });

  return {
    getUri: (directory, fileName) => Paths.join(directories[directory], fileName),
    async listFileNames(directory) {
      if (!directories[directory].exists) return [];
      return directories[directory].list().map((file) => file.name);
    },
    async getFileSize(directory, fileName) {
      const file = getFile(directory, fileName);
      return file.exists ? file.size : null;
    },
    readFile: async (directory, fileName) => getFile(directory, fileName).bytes(),
    async writeFile(directory, fileName, bytes) {
      ensureDirectory(directory);
      const file = getFile(directory, fileName);
      file.create({ overwrite: true });
      appendBytes(file, bytes);
    },
    async appendFile(directory, fileName, bytes) {
      appendBytes(getFile(directory, fileName), bytes);
    },
    async moveFile(source, target, fileName) {
      ensureDirectory(target);
      await getFile(source, fileName).move(getFile(target, fileName));
    },
    async deleteFile(directory, fileName) {
      const file = getFile(directory, fileName);
      if (file.exists) file.delete();
    },
  };
}
