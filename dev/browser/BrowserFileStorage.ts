import { createStore, del, entries, set } from 'idb-keyval';

import type { Bytes, StorageDirectory } from '@/services/files/fileStorage';

import { MemoryFileStorage } from '../fakes/MemoryFileStorage';

const fileStore = createStore('hanamaru-files', 'files');

/** Mirrors files into IndexedDB, so that they survive a reload. */
export class BrowserFileStorage extends MemoryFileStorage {
  private readonly objectUrlsByPath = new Map<string, string>();

  static async load(): Promise<BrowserFileStorage> {
    const storage = new BrowserFileStorage();
    for (const [path, chunks] of await entries<string, Bytes[]>(fileStore)) {
      storage.chunksByPath.set(path, chunks);
    }
    return storage;
  }

  override getUri(directory: StorageDirectory, fileName: string): string {
    const path = `${directory}/${fileName}`;
    const objectUrl =
      this.objectUrlsByPath.get(path) ?? URL.createObjectURL(new Blob(this.chunksByPath.get(path)));
    this.objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
  }

  protected override async setChunks(path: string, chunks: Bytes[] | null): Promise<void> {
    await super.setChunks(path, chunks);
    this.objectUrlsByPath.delete(path);
    if (path.startsWith('temporary/')) return;
    await (chunks ? set(path, chunks, fileStore) : del(path, fileStore));
  }
}
