import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';

import { type Database, openDatabase } from './database/database';
import type { FileStorage } from './files/fileStorage';
import type { Services } from './services';

export interface DiaryStorage {
  database: Database;
  files: FileStorage;
  createId(): string;
  /** Runs backup, restore, import, export and image deletion one at a time. Not reentrant. */
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result>;
  /** Images stored since launch. The orphan scan skips them: their row may not exist yet. */
  recentImageFileNames: Set<string>;
}

export async function openDiaryStorage(
  services: Pick<Services, 'openSqlConnection' | 'files' | 'getRandomBytes'>,
): Promise<DiaryStorage> {
  const connection = await services.openSqlConnection();
  try {
    return {
      database: await openDatabase(connection),
      files: services.files,
      createId: () => createUuid({ random: services.getRandomBytes(16) }),
      runExclusive: pLimit(1),
      recentImageFileNames: new Set(),
    };
  } catch (error) {
    await connection.close();
    throw error;
  }
}
