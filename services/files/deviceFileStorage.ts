import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage, StorageDirectory } from './fileStorage';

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
      getFile(directory, fileName).write(bytes);
    },
    async appendFile(directory, fileName, bytes) {
      getFile(directory, fileName).write(bytes, { append: true });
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
