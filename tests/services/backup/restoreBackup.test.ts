import { isBackupDue } from '@/services/backup/backupState';
import { downloadDocument } from '@/services/backup/downloadBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { backUpDiary } from '@/services/backup/uploadBackup';
import { deleteEntry } from '@/services/entries/entryLifecycle';
import { storeImage } from '@/services/images/imageStorage';
import {
  APPEARANCE_SETTING,
  DEVICE_SETTING,
  DRAFT_SETTING,
  LIST_SETTING,
  REMINDER_SETTING,
} from '@/services/settings/settingDefinitions';
import { readSetting, updateSetting, writeSetting } from '@/services/settings/settingsRepository';

import {
  buildDiary,
  createBackedUpPhone,
  FILE_DOWNLOAD,
  interceptRequests,
  openPhone,
  readBackupInfo,
  readDiary,
  readRestoredDiary,
  recordFileRequests,
  restorePhone,
  setUpBackup,
} from '../../support/backup/phones';
import { setUpBackupServer } from '../../support/backup/serverProcess';
import { buildEntry, buildImage, TODAY } from '../../support/builders';

const server = setUpBackupServer();
const DRAFT = { date: TODAY, text: 'Not saved yet', images: [] };

async function createPhones(backupEntries, localEntries = []) {
  const { phone: source, credentials } = await createBackedUpPhone(
    server.createServices(),
    backupEntries,
  );
  return { source, credentials, target: await openPhone(server.createServices(), localEntries) };
}

it('restores entries, photos, the custom background and the settings', async () => {
  const text = '今日はよく頑張った 👩🏽‍🔬\n"); DROP TABLE entries; --\\';
  const source = await openPhone(server.createServices(), [
    ...buildDiary([4, 0, 1]),
    buildEntry({ text }),
  ]);
  const { database } = source.storage;
  const background = await storeImage(
    source.storage,
    await source.imageEncoder.encodeJpeg('sky', 1600),
  );
  await updateSetting(database, APPEARANCE_SETTING, {
    fontFamily: 'Caveat',
    backgroundKind: 'custom',
    backgroundRef: background.localPath,
  });
  await updateSetting(database, REMINDER_SETTING, { enabled: true, time: '07:30', weekdays: [6] });
  await updateSetting(database, LIST_SETTING, { listView: 'list' });
  const credentials = await setUpBackup(source);
  await backUpDiary(source);

  expect(await readRestoredDiary(server.createServices(), credentials)).toEqual(
    await readDiary(source),
  );
});

it('keeps the device state of this phone and marks it as onboarded', async () => {
  const { credentials, target } = await createPhones(buildDiary([0]));
  const { database } = target.storage;
  await updateSetting(database, DEVICE_SETTING, { isAppLockEnabled: true });
  await updateSetting(database, REMINDER_SETTING, { scheduledIds: ['local'] });

  await restorePhone(target, credentials);

  expect(await readSetting(database, DEVICE_SETTING)).toMatchObject({
    isAppLockEnabled: true,
    onboarded: true,
  });
  expect((await readSetting(database, REMINDER_SETTING)).scheduledIds).toEqual(['local']);
});

it('makes the restored backup the current and up-to-date one', async () => {
  const { source, credentials, target } = await createPhones(buildDiary([2]));
  await setUpBackup(target);

  await restorePhone(target, credentials);

  const { backupId, revisionId, lastBackupAt, lastSizeBytes } = await readBackupInfo(source);
  expect(await readBackupInfo(target)).toMatchObject({
    backupId,
    revisionId,
    lastBackupAt,
    lastSizeBytes,
  });
  expect([...target.secureStore.items.keys()]).toEqual([`masterKey.${backupId}`]);
  expect(await isBackupDue(target.storage.database)).toBe(false);
});

it('deletes the replaced entries, their photos and the draft', async () => {
  const entries = buildDiary([1]);
  const { credentials, target } = await createPhones(entries, buildDiary([2, 1], 'Local'));
  await writeSetting(target.storage.database, DRAFT_SETTING, DRAFT);

  await restorePhone(target, credentials);

  expect((await readDiary(target)).entries).toEqual(entries);
  expect(await target.files.listFileNames('images')).toEqual([entries[0].images[0].localPath]);
  expect(await readSetting(target.storage.database, DRAFT_SETTING)).toBeNull();
});

describe('with keepsLocalEntries', () => {
  async function restoreAndKeep(backupEntries, localEntries, draft = null) {
    const { credentials, target } = await createPhones(backupEntries, localEntries);
    await writeSetting(target.storage.database, DRAFT_SETTING, draft);
    await restorePhone(target, credentials, { keepsLocalEntries: true });
    return target;
  }

  it('keeps the draft and the dates that the backup lacks', async () => {
    const entries = buildDiary([1, 1]);

    const target = await restoreAndKeep([entries[0]], [entries[1]], DRAFT);

    expect((await readDiary(target)).entries).toEqual(entries);
    expect(await readSetting(target.storage.database, DRAFT_SETTING)).toEqual(DRAFT);
  });

  it('merges the text and images of a shared date and leaves a backup due', async () => {
    const [[backupEntry], [localEntry]] = [buildDiary([1]), buildDiary([2], 'Local')];

    const target = await restoreAndKeep([backupEntry], [localEntry]);

    expect((await readDiary(target)).entries).toMatchObject([
      {
        text: `${backupEntry.text}\n\n${localEntry.text}`,
        images: [...backupEntry.images, ...localEntry.images],
      },
    ]);
    expect(await isBackupDue(target.storage.database)).toBe(true);
  });

  it('deletes downloaded files that exceed the image limit', async () => {
    const target = await restoreAndKeep(buildDiary([2]), buildDiary([3]));

    expect(await target.files.listFileNames('images')).toHaveLength(3);
  });

  it('merges a restored entry into the draft of the same date', async () => {
    const target = await restoreAndKeep([buildEntry({ text: 'Restored' })], [], DRAFT);

    const draft = await readSetting(target.storage.database, DRAFT_SETTING);
    expect(draft.text).toBe('Restored\n\nNot saved yet');
  });

  it('does not change a draft whose entry is unchanged', async () => {
    const target = await restoreAndKeep([buildEntry()], [buildEntry()], DRAFT);

    expect(await readSetting(target.storage.database, DRAFT_SETTING)).toEqual(DRAFT);
  });
});

it.each([
  ['a download', (phone) => [phone.files, 'writeFile']],
  ['the commit', (phone) => [phone.secureStore, 'setItem']],
])('deletes the downloaded files when the disk fills before %s', async (_, selectMethod) => {
  const { credentials, target } = await createPhones(buildDiary([2]));
  await target.files.writeFile('staging', buildImage().localPath, new Uint8Array(10));
  const diskFullError = new Error('ENOSPC: no space left on device');
  jest.spyOn(...selectMethod(target)).mockRejectedValueOnce(diskFullError);

  await expect(restorePhone(target, credentials)).rejects.toBe(diskFullError);

  expect(await target.files.listFileNames('staging')).toEqual([]);
  expect(await target.files.listFileNames('images')).toEqual([]);
});

it('downloads no photo that the phone has or that is fully staged', async () => {
  const images = [buildImage(), buildImage(), buildImage()];
  const [present, staged, truncated] = images.map((image) => image.localPath);
  const { source, credentials, target } = await createPhones([buildEntry({ images })]);
  await target.files.writeFile('images', present, await source.files.readFile('images', present));
  await target.files.writeFile('staging', staged, await source.files.readFile('images', staged));
  await target.files.writeFile('staging', truncated, new Uint8Array(10));
  const downloadedFileNames = recordFileRequests(target, FILE_DOWNLOAD);

  await restorePhone(target, credentials);

  expect(downloadedFileNames).toEqual([truncated]);
  expect(await readDiary(target)).toEqual(await readDiary(source));
});

it('fails with revisionChanged when another commit deletes a photo before its download', async () => {
  const entries = buildDiary([1, 0]);
  const { source, credentials, target } = await createPhones(entries);
  const backup = await downloadDocument(target, credentials);
  await deleteEntry(source.storage, entries[0]);
  await backUpDiary(source);

  await expect(
    restoreBackup(target, backup, { keepsLocalEntries: false, confirmDamagedPhotos: jest.fn() }),
  ).rejects.toMatchObject({ failure: 'revisionChanged' });
});

describe.each([
  ['altered', () => new Response(new Uint8Array(109).fill(1))],
  ['lost by the server', () => new Response('{}', { status: 404 })],
])('with a photo that is %s', (_, createResponse) => {
  async function restoreDamagedBackup(isAccepted: boolean) {
    const [entries, localEntries] = [buildDiary([2]), buildDiary([1], 'Local')];
    const { credentials, target } = await createPhones(entries, localEntries);
    interceptRequests(target, new RegExp(entries[0].images[0].id), async () => createResponse());
    const confirmDamagedPhotos = jest.fn().mockResolvedValue(isAccepted);
    await restorePhone(target, credentials, { confirmDamagedPhotos });
    expect(confirmDamagedPhotos).toHaveBeenCalledWith(1);
    return { entries, localEntries, diary: await readDiary(target) };
  }

  it('changes nothing when the user declines', async () => {
    const { localEntries, diary } = await restoreDamagedBackup(false);
    expect(diary.entries).toEqual(localEntries);
  });

  it('restores everything else when the user accepts', async () => {
    const { entries, diary } = await restoreDamagedBackup(true);
    expect(diary.entries).toEqual([{ ...entries[0], images: [entries[0].images[1]] }]);
  });
});

describe('credentials', () => {
  it('accepts a backup ID in lower case and a passphrase with surrounding spaces', async () => {
    const { credentials, target } = await createPhones(buildDiary([0]));
    const typed = {
      backupId: credentials.backupId.toLowerCase(),
      passphrase: ` ${credentials.passphrase}\n`,
    };

    expect(await restorePhone(target, typed)).toBe(true);
  });

  it.each([
    { passphrase: 'another passphrase' },
    { backupId: 'AAAA-AAAA-AAAA' },
    { backupId: '../health' },
  ])('fails with incorrectCredentials for %j', async (overrides) => {
    const { credentials, target } = await createPhones(buildDiary([0]));

    await expect(downloadDocument(target, { ...credentials, ...overrides })).rejects.toMatchObject({
      failure: 'incorrectCredentials',
    });
  });

  it('fails with tooManyAttempts after 10 wrong passphrases', async () => {
    const { credentials, target } = await createPhones(buildDiary([0]));
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await expect(
        downloadDocument(target, { ...credentials, passphrase: 'wrong' }),
      ).rejects.toMatchObject({ failure: 'incorrectCredentials' });
    }

    await expect(downloadDocument(target, credentials)).rejects.toMatchObject({
      failure: 'tooManyAttempts',
    });
  });

  it('fails with neverCommitted before the first backup has finished', async () => {
    const phone = await openPhone(server.createServices());

    await expect(downloadDocument(phone, await setUpBackup(phone))).rejects.toMatchObject({
      failure: 'neverCommitted',
    });
  });
});
