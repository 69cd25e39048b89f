import { isBackupDue } from '@/services/backup/backupState';
import { backUpDiary } from '@/services/backup/uploadBackup';
import { deleteEntry, saveEntry } from '@/services/entries/entryLifecycle';
import {
  APPEARANCE_SETTING,
  DEVICE_SETTING,
  REMINDER_SETTING,
} from '@/services/settings/settingDefinitions';
import { updateSetting } from '@/services/settings/settingsRepository';

import {
  buildDiary,
  COMMIT,
  createBackedUpPhone,
  createConfiguredPhone,
  FILE_UPLOAD,
  interceptRequests,
  readBackupInfo,
  readRestoredDiary,
  recordFileRequests,
  writeToday,
} from '../../support/backup/phones';
import { setUpBackupServer } from '../../support/backup/serverProcess';
import { buildEntry, buildImage } from '../../support/builders';
import { seedEntries } from '../../support/testServices';

const server = setUpBackupServer({ maxFileBytes: 1000 });

describe('files', () => {
  it('uploads only the photos that the server lacks', async () => {
    const { phone } = await createBackedUpPhone(server.createServices(), buildDiary([2, 1]));
    const image = buildImage();
    await seedEntries(phone.storage, [buildEntry({ images: [image] })]);
    const uploadedFileNames = recordFileRequests(phone, FILE_UPLOAD);

    await backUpDiary(phone);

    expect(uploadedFileNames).toEqual([image.localPath]);
  });

  it('runs at most 4 concurrent uploads', async () => {
    const { phone } = await createConfiguredPhone(server.createServices(), buildDiary([4, 4, 4]));
    const inFlightCounts = [];
    let inFlightCount = 0;
    interceptRequests(phone, FILE_UPLOAD, (forwardRequest) => {
      inFlightCounts.push(++inFlightCount);
      return forwardRequest().finally(() => (inFlightCount -= 1));
    });

    await backUpDiary(phone);

    expect(Math.max(...inFlightCounts)).toBe(4);
  });

  it('resumes after a cancellation, which it does not record as a failure', async () => {
    const { phone } = await createConfiguredPhone(server.createServices(), buildDiary([4, 4, 4]));
    const controller = new AbortController();
    const onProgress = ({ completedCount }) => completedCount === 6 && controller.abort();
    expect(await backUpDiary(phone, { signal: controller.signal, onProgress })).toBe('canceled');
    expect(await readBackupInfo(phone)).toMatchObject({ failure: null, lastBackupAt: null });
    const uploadedFileNames = recordFileRequests(phone, FILE_UPLOAD);

    expect(await backUpDiary(phone)).toBeNull();

    expect(uploadedFileNames.length).toBeLessThanOrEqual(6);
  });

  it('omits and reports a photo whose file is missing', async () => {
    const entries = buildDiary([2]);
    const { phone, credentials } = await createConfiguredPhone(server.createServices(), entries);
    await phone.files.deleteFile('images', entries[0].images[0].localPath);

    await backUpDiary(phone);

    expect((await readBackupInfo(phone)).missingPhotoCount).toBe(1);
    const diary = await readRestoredDiary(server.createServices(), credentials);
    expect(diary.entries[0].images).toEqual([entries[0].images[1]]);
  });

  it('keeps a photo that is missing locally when the server has it', async () => {
    const entries = buildDiary([1]);
    const { phone, credentials } = await createBackedUpPhone(server.createServices(), entries);
    await phone.files.deleteFile('images', entries[0].images[0].localPath);

    await backUpDiary(phone);

    expect((await readRestoredDiary(server.createServices(), credentials)).entries).toEqual(
      entries,
    );
  });

  it('keeps the photos of an entry that is deleted during the upload', async () => {
    const entries = buildDiary([4, 4]);
    const { phone, credentials } = await createConfiguredPhone(server.createServices(), entries);
    interceptRequests(phone, FILE_UPLOAD, (forwardRequest) =>
      deleteEntry(phone.storage, entries[1]).then(forwardRequest),
    );

    await backUpDiary(phone);

    expect((await readRestoredDiary(server.createServices(), credentials)).entries).toEqual(
      entries,
    );
  });

  it('fails with tooLarge when the server rejects a file', async () => {
    const { phone } = await createConfiguredPhone(server.createServices(), [
      buildEntry({ images: [buildImage({ bytes: 2000 })] }),
    ]);

    expect(await backUpDiary(phone)).toBe('tooLarge');
  });
});

describe('isBackupDue', () => {
  it.each([
    ['a saved entry', true, (phone) => writeToday(phone)],
    [
      'a font change',
      true,
      ({ storage }) => updateSetting(storage.database, APPEARANCE_SETTING, { fontSize: 'L' }),
    ],
    [
      'new scheduledIds',
      false,
      ({ storage }) => updateSetting(storage.database, REMINDER_SETTING, { scheduledIds: ['1'] }),
    ],
    [
      'a device state change',
      false,
      ({ storage }) => updateSetting(storage.database, DEVICE_SETTING, { isAppLockEnabled: true }),
    ],
  ])('after %s is %s', async (_, expected, applyChange) => {
    const { phone } = await createConfiguredPhone(server.createServices(), buildDiary([0]));
    await updateSetting(phone.storage.database, REMINDER_SETTING, { enabled: true });
    await backUpDiary(phone);

    await applyChange(phone);

    expect(await isBackupDue(phone.storage.database)).toBe(expected);
  });

  it('stays true for a change made after the snapshot', async () => {
    const { phone } = await createConfiguredPhone(server.createServices(), buildDiary([0]));
    interceptRequests(phone, COMMIT, (forwardRequest) => writeToday(phone).then(forwardRequest));

    expect(await backUpDiary(phone)).toBeNull();

    expect(await isBackupDue(phone.storage.database)).toBe(true);
  });

  it('is false for a diary that has never had an entry', async () => {
    const { phone } = await createConfiguredPhone(server.createServices(), []);

    expect(await isBackupDue(phone.storage.database)).toBe(false);
  });
});

describe('lost entries', () => {
  it.each([
    [5, 3, null],
    [5, 4, 'entriesLost'],
    [1, 1, 'entriesLost'],
  ])('of %i entries, losing %i gives %s', async (entryCount, lostCount, expectedFailure) => {
    const entries = buildDiary(Array(entryCount).fill(0));
    const { phone } = await createBackedUpPhone(server.createServices(), entries);
    for (const entry of entries.slice(0, lostCount)) await deleteEntry(phone.storage, entry);

    expect(await backUpDiary(phone)).toBe(expectedFailure);
  });

  it('does not count an edited entry as lost', async () => {
    const entries = buildDiary([0, 0, 0, 0]);
    const { phone } = await createBackedUpPhone(server.createServices(), entries);
    for (const entry of entries) await saveEntry(phone.storage, { ...entry, text: 'Edited.' });

    expect(await backUpDiary(phone)).toBeNull();
  });
});
