import { deleteOrphanedImages } from '@/services/images/imageCleanup';
import { storeImage } from '@/services/images/imageStorage';
import { APPEARANCE_SETTING, DRAFT_SETTING } from '@/services/settings/settingDefinitions';
import { updateSetting, writeSetting } from '@/services/settings/settingsRepository';

import { buildEntry, buildImage, TODAY } from '../../support/builders';
import { createTestStorage } from '../../support/testServices';

const IMAGE = buildImage();

async function createStorageWithFile(entries = [] as ReturnType<typeof buildEntry>[]) {
  const storage = await createTestStorage(entries);
  await storage.files.writeFile('images', IMAGE.localPath, new Uint8Array(1));
  return storage;
}

it('deletes a file that nothing references', async () => {
  const storage = await createStorageWithFile();

  await deleteOrphanedImages(storage);

  expect(await storage.files.listFileNames('images')).toEqual([]);
});

it("keeps an entry's file", async () => {
  const storage = await createStorageWithFile([buildEntry({ images: [IMAGE] })]);

  await deleteOrphanedImages(storage);

  expect(await storage.files.listFileNames('images')).toEqual([IMAGE.localPath]);
});

it("keeps the draft's file", async () => {
  const storage = await createStorageWithFile();
  await writeSetting(storage.database, DRAFT_SETTING, { date: TODAY, text: '', images: [IMAGE] });

  await deleteOrphanedImages(storage);

  expect(await storage.files.listFileNames('images')).toEqual([IMAGE.localPath]);
});

it('keeps the custom background', async () => {
  const storage = await createStorageWithFile();
  await updateSetting(storage.database, APPEARANCE_SETTING, {
    backgroundKind: 'custom',
    backgroundRef: IMAGE.localPath,
  });

  await deleteOrphanedImages(storage);

  expect(await storage.files.listFileNames('images')).toEqual([IMAGE.localPath]);
});

it('keeps a new file whose row is not committed yet', async () => {
  const storage = await createTestStorage();
  const { localPath } = await storeImage(storage, {
    jpegBytes: new Uint8Array(1),
    width: 1,
    height: 1,
  });

  await deleteOrphanedImages(storage);

  expect(await storage.files.listFileNames('images')).toEqual([localPath]);
});

it('deletes nothing when the draft cannot be read', async () => {
  const storage = await createStorageWithFile();
  await storage.database.query(`INSERT INTO settings VALUES ('draft', '{')`);

  await expect(deleteOrphanedImages(storage)).rejects.toThrow('JSON');

  expect(await storage.files.listFileNames('images')).toEqual([IMAGE.localPath]);
});
