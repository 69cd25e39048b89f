import { Asset } from 'expo-asset';

import { BUNDLED_BACKGROUNDS } from '@/constants/backgrounds';
import { openDeviceSqlConnection } from '@/services/database/deviceSqlConnection';
import { type DiaryStorage, openDiaryStorage } from '@/services/diaryStorage';
import { insertEntries } from '@/services/entries/entryRepository';
import { clearDirectory } from '@/services/files/fileStorage';
import type { EncodedImage } from '@/services/images/imageEncoder';
import { storeImage } from '@/services/images/imageStorage';
import type { Services } from '@/services/services';
import { DEVICE_SETTING } from '@/services/settings/settingDefinitions';
import { updateSetting } from '@/services/settings/settingsRepository';
import type { Entry } from '@/types/entry';
import { addDaysToKey, getToday } from '@/utils/dateKey';

import { encodeCanvas, loadBitmap } from '../browser/BrowserImageEncoder';
import { generateEntries } from './generateEntries';

const SEEDS = {
  empty: { entryCount: 0 },
  demo: { entryCount: 140, isDemo: true },
  month: { entryCount: 30 },
  large: { entryCount: 3650 },
  century: { entryCount: 36_500 },
};

// The photo count of each of the latest entries, newest first.
const IMAGE_COUNTS = [2, 0, 0, 1, 0, 4, 0, 0, 1, 0, 0, 0, 3, 0, 0, 1];
const PHOTO_SIZE = { width: 800, height: 700 };

export function isSeedName(name: string | null): name is keyof typeof SEEDS {
  return name !== null && name in SEEDS;
}

/** Crops the landscape at the bottom of a bundled background. */
async function createPhoto(assetId: number): Promise<EncodedImage> {
  const bitmap = await loadBitmap(Asset.fromModule(assetId).uri);
  const { width, height } = PHOTO_SIZE;
  const scaledHeight = (bitmap.height * width) / bitmap.width;
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, height - scaledHeight, width, scaledHeight);
  return encodeCanvas(canvas);
}

async function attachPhotos(storage: DiaryStorage, entries: Entry[]): Promise<void> {
  const photos = await Promise.all(
    Object.values(BUNDLED_BACKGROUNDS).map(({ light }) => createPhoto(light)),
  );
  for (const [entryIndex, imageCount] of IMAGE_COUNTS.entries()) {
    for (let position = 0; position < imageCount; position += 1) {
      const photo = photos[(entryIndex + position + 2) % photos.length];
      if (photo) entries[entryIndex]?.images.push(await storeImage(storage, photo));
    }
  }
}

/** Replaces all data. A seeded diary ends yesterday, so that today is still to be written. */
export async function resetDiary(services: Services, seedName: keyof typeof SEEDS): Promise<void> {
  localStorage.clear();
  await clearDirectory(services.files, 'images');
  await clearDirectory(services.files, 'staging');
  const connection = await openDeviceSqlConnection();
  const tables = await connection.query<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table'`,
  );
  // A write to a new file would fix its page size before the app has set it.
  if (tables.length > 0) {
    const dropStatements = tables.map(({ name }) => `DROP TABLE ${name};`).join('');
    await connection.executeScript(`${dropStatements} PRAGMA user_version = 0`);
  }

  const storage = await openDiaryStorage({
    ...services,
    openSqlConnection: async () => connection,
  });
  const entries = generateEntries({ ...SEEDS[seedName], latestDate: addDaysToKey(getToday(), -1) });
  if (entries.length > 0) {
    await attachPhotos(storage, entries);
    await storage.database.runTransaction((transaction) => insertEntries(transaction, entries));
    await updateSetting(storage.database, DEVICE_SETTING, { onboarded: true });
  }
  await connection.close();
}
