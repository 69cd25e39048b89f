import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { SqlFaults } from '@/dev/fakes/SqlFaults';
import { type DiaryStorage, openDiaryStorage } from '@/services/diaryStorage';
import { insertEntries } from '@/services/entries/entryRepository';
import type { Entry } from '@/types/entry';

import { SqlJsDatabase } from './SqlJsDatabase';

/** One phone: the fakes, with real SQL whose data survives a restart. */
export function createTestServices(
  sqlDatabase: Pick<SqlJsDatabase, 'openConnection'> = new SqlJsDatabase(),
) {
  const sqlFaults = new SqlFaults();
  return {
    ...createFakeServices(() => sqlFaults.open(() => sqlDatabase.openConnection())),
    sqlFaults,
  };
}

export type TestServices = ReturnType<typeof createTestServices>;

/** Inserts `entries` and writes a file of the recorded size for each of their images. */
export async function seedEntries(storage: DiaryStorage, entries: Entry[]) {
  for (const image of entries.flatMap((entry) => entry.images)) {
    const bytes = new Uint8Array(image.bytes);
    bytes.set(
      [0xff, 0xd8, 0xff, 0xe0, ...new TextEncoder().encode(image.id)].slice(0, image.bytes),
    );
    await storage.files.writeFile('images', image.localPath, bytes);
  }
  await storage.database.runTransaction((transaction) => insertEntries(transaction, entries));
}

export async function createTestStorage(entries: Entry[] = [], services = createTestServices()) {
  const storage = await openDiaryStorage(services);
  await seedEntries(storage, entries);
  return storage;
}

/** Resolves when the image deletions scheduled so far have finished. */
export function waitForImageDeletion(storage: DiaryStorage) {
  return storage.runExclusive(async () => undefined);
}
