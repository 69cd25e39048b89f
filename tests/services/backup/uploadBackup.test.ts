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
  FILE_UPLOAD,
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
import { seedEntries } from '../../support/testServices';

const server = setUpBackupServer({ maxFileBytes: 1000 });

async function createUnsavedPhone(entries) {
  const phone = await openPhone(server.createServices(), entries);
  return { phone, credentials: await setUpBackup(phone) };
}

function writeToday(phone, text = 'I rested.') {
  return saveEntry(phone.storage, { date: TODAY, text, images: [] });
}

describe('files', () => {
  it('uploads only the photos that the server lacks', async () => {
    const { phone } = await createBackedUpPhone(server.createServices(), buildDiary([2, 1]));
    const image = buildImage();
    await seedEntries(phone.storage, [buildEntry({ images: [image] })]);
    const uploadedFileNames = recordFileRequests(phone, FILE_UPLOAD);

    await backUpDiary(phone);

    expect(uploadedFileNames).toEqual([image.localPath]);
  });

  it('has 4 photos in flight at most', async () => {
    const { phone } = await createUnsavedPhone(buildDiary([4, 4, 4]));
    const inFlightCounts = [];
    let inFlightCount = 0;
    interceptRequests(phone, FILE_UPLOAD, (send) => {
      inFlightCounts.push(++inFlightCount);
      return send().finally(() => (inFlightCount -= 1));
    });

    await backUpDiary(phone);

    expect(Math.max(...inFlightCounts)).toBe(4);
  });

  it('resumes after a cancellation, which it does not record as a failure', async () => {
    const { phone } = await createUnsavedPhone(buildDiary([4, 4, 4]));
    const controller = new AbortController();
    const onProgress = ({ transferredCount }) => transferredCount === 6 && controller.abort();
    expect(await backUpDiary(phone, { signal: controller.signal, onProgress })).toBe('cancelled');
    expect(await readBackupInfo(phone)).toMatchObject({ failure: null, lastBackupAt: null });
    const uploadedFileNames = recordFileRequests(phone, FILE_UPLOAD);

    expect(await backUpDiary(phone)).toBeNull();

    expect(uploadedFileNames.length).toBeLessThanOrEqual(6);
  });

  it('leaves out and reports a photo whose file is gone', async () => {
    const entries = buildDiary([2]);
    const { phone, credentials } = await createUnsavedPhone(entries);
    await phone.files.deleteFile('images', entries[0].images[0].localPath);

    await backUpDiary(phone);

    expect((await readBackupInfo(phone)).missingPhotoCount).toBe(1);
    const diary = await readRestoredDiary(server.createServices(), credentials);
    expect(diary.entries[0].images).toEqual([entries[0].images[1]]);
  });

  it('keeps a photo that is gone from the phone when the server has it', async () => {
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
    const { phone, credentials } = await createUnsavedPhone(entries);
    interceptRequests(phone, FILE_UPLOAD, (send) =>
      deleteEntry(phone.storage, entries[1]).then(send),
    );

    await backUpDiary(phone);

    expect((await readRestoredDiary(server.createServices(), credentials)).entries).toEqual(
      entries,
    );
  });

  it('fails with tooLarge when the server refuses a file', async () => {
    const { phone } = await createUnsavedPhone([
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
    const { phone } = await createUnsavedPhone(buildDiary([0]));
    await updateSetting(phone.storage.database, REMINDER_SETTING, { enabled: true });
    await backUpDiary(phone);

    await applyChange(phone);

    expect(await isBackupDue(phone.storage.database)).toBe(expected);
  });

  it('stays true for a change made after the snapshot', async () => {
    const { phone } = await createUnsavedPhone(buildDiary([0]));
    interceptRequests(phone, COMMIT, (send) => writeToday(phone).then(send));

    expect(await backUpDiary(phone)).toBeNull();

    expect(await isBackupDue(phone.storage.database)).toBe(true);
  });

  it('is false for a diary that has never had an entry', async () => {
    const { phone } = await createUnsavedPhone([]);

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

describe('revisions', () => {
  async function createTwoPhones() {
    const { phone, credentials } = await createBackedUpPhone(
      server.createServices(),
      buildDiary([1]),
    );
    const otherPhone = await openPhone(server.createServices());
    await restorePhone(otherPhone, credentials);
    await writeToday(phone, 'From the first phone.');
    await writeToday(otherPhone, 'From the second phone.');
    return { phones: [phone, otherPhone], credentials };
  }

  it('lets one of two simultaneous commits win and reports a conflict for the other', async () => {
    const { phones, credentials } = await createTwoPhones();
    const waitingCommits = [];
    for (const phone of phones) {
      interceptRequests(phone, COMMIT, (send) =>
        new Promise((release) => {
          if (waitingCommits.push(release) === 2) waitingCommits.forEach((resolve) => resolve());
        }).then(send),
      );
    }

    const failures = await Promise.all(phones.map((phone) => backUpDiary(phone)));

    expect(new Set(failures)).toEqual(new Set([null, 'conflict']));
    expect(await readRestoredDiary(server.createServices(), credentials)).toEqual(
      await readDiary(phones[failures.indexOf(null)]),
    );
  });

  it('replaces the revision of another phone only with the conflict override', async () => {
    const { phones, credentials } = await createTwoPhones();
    await backUpDiary(phones[1]);

    expect(await backUpDiary(phones[0], { override: 'entriesLost' })).toBe('conflict');
    expect(await backUpDiary(phones[0], { override: 'conflict' })).toBeNull();

    expect(await readRestoredDiary(server.createServices(), credentials)).toEqual(
      await readDiary(phones[0]),
    );
  });

  it('recognizes its own revision after a lost commit response', async () => {
    const { phone } = await createUnsavedPhone(buildDiary([1]));
    const stopIntercepting = interceptRequests(phone, COMMIT, (send) =>
      send().then(() => Promise.reject(new TypeError('Connection reset'))),
    );
    expect(await backUpDiary(phone)).toBe('unreachable');
    stopIntercepting();

    expect(await backUpDiary(phone)).toBeNull();
    expect(await readBackupInfo(phone)).toMatchObject({ failure: null, pendingRevisionIds: [] });
  });

  it('recognizes its own commit that arrives during the next backup', async () => {
    const { phone, credentials } = await createUnsavedPhone(buildDiary([1]));
    const delayedCommits = [];
    const stopDelaying = interceptRequests(phone, COMMIT, async (send) => {
      delayedCommits.push(send);
      throw new TypeError('Connection reset');
    });
    await backUpDiary(phone);
    stopDelaying();
    await seedEntries(phone.storage, [buildEntry({ images: [buildImage()] })]);
    interceptRequests(phone, COMMIT, async (send) => {
      await delayedCommits.pop()?.();
      return send();
    });

    expect(await backUpDiary(phone)).toBeNull();

    expect(await readRestoredDiary(server.createServices(), credentials)).toEqual(
      await readDiary(phone),
    );
  });
});
