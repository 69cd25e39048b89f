import { backUpDiary } from '@/services/backup/uploadBackup';

import {
  buildDiary,
  COMMIT,
  createBackedUpPhone,
  createConfiguredPhone,
  interceptRequests,
  openPhone,
  readBackupInfo,
  readDiary,
  readRestoredDiary,
  restorePhone,
  writeToday,
} from '../../support/backup/phones';
import { setUpBackupServer } from '../../support/backup/serverProcess';
import { buildEntry, buildImage } from '../../support/builders';
import { seedEntries } from '../../support/testServices';

const server = setUpBackupServer();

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

  it('accepts one of two concurrent commits and reports a conflict for the other', async () => {
    const { phones, credentials } = await createTwoPhones();
    const waitingCommits = [];
    for (const phone of phones) {
      interceptRequests(phone, COMMIT, (forwardRequest) =>
        new Promise((release) => {
          if (waitingCommits.push(release) === 2) waitingCommits.forEach((resolve) => resolve());
        }).then(forwardRequest),
      );
    }

    const failures = await Promise.all(phones.map((phone) => backUpDiary(phone)));

    expect(new Set(failures)).toEqual(new Set([null, 'conflict']));
    expect(await readRestoredDiary(server.createServices(), credentials)).toEqual(
      await readDiary(phones[failures.indexOf(null)]),
    );
  });

  it('overwrites a foreign revision only with the conflict override', async () => {
    const { phones, credentials } = await createTwoPhones();
    await backUpDiary(phones[1]);

    expect(await backUpDiary(phones[0], { override: 'entriesLost' })).toBe('conflict');
    expect(await backUpDiary(phones[0], { override: 'conflict' })).toBeNull();

    expect(await readRestoredDiary(server.createServices(), credentials)).toEqual(
      await readDiary(phones[0]),
    );
  });

  it('recognizes its own revision after a lost commit response', async () => {
    const { phone } = await createConfiguredPhone(server.createServices(), buildDiary([1]));
    const stopIntercepting = interceptRequests(phone, COMMIT, (forwardRequest) =>
      forwardRequest().then(() => Promise.reject(new TypeError('Connection reset'))),
    );
    expect(await backUpDiary(phone)).toBe('unreachable');
    stopIntercepting();

    expect(await backUpDiary(phone)).toBeNull();
    expect(await readBackupInfo(phone)).toMatchObject({ failure: null, pendingRevisionIds: [] });
  });

  it('recognizes its own commit that arrives during the next backup', async () => {
    const { phone, credentials } = await createConfiguredPhone(
      server.createServices(),
      buildDiary([1]),
    );
    const delayedCommits = [];
    const stopDelaying = interceptRequests(phone, COMMIT, async (forwardRequest) => {
      delayedCommits.push(forwardRequest);
      throw new TypeError('Connection reset');
    });
    await backUpDiary(phone);
    stopDelaying();
    await seedEntries(phone.storage, [buildEntry({ images: [buildImage()] })]);
    interceptRequests(phone, COMMIT, async (forwardRequest) => {
      await delayedCommits.pop()?.();
      return forwardRequest();
    });

    expect(await backUpDiary(phone)).toBeNull();

    expect(await readRestoredDiary(server.createServices(), credentials)).toEqual(
      await readDiary(phone),
    );
  });
});
