import { act, screen } from '@testing-library/react-native';

import { backUpDiary } from '@/services/backup/uploadBackup';
import { deleteEntry } from '@/services/entries/entryLifecycle';
import { useBackupRunStore } from '@/store/backupRunStore';

import { setAppState } from '../support/appState';
import {
  buildDiary,
  COMMIT,
  interceptRequests,
  openPhone,
  readRestoredDiary,
  restorePhone,
} from '../support/backup/phones';
import { openBackup, openRestore, renderBackedUpApp, waitUntil } from '../support/backup/screens';
import { setUpBackupServer } from '../support/backup/serverProcess';
import { buildEntry } from '../support/builders';
import { advanceTime, saveEntryText } from '../support/renderApp';
import { seedEntries } from '../support/testServices';

const BACKUP_DELAY_MS = 10_000;
const server = setUpBackupServer();
const entries = buildDiary([1, 0, 0, 0, 0]);

const addEntry = (phone) => seedEntries(phone.storage, [buildEntry({ date: '2027-01-15' })]);

async function launchBackedUpApp(prepare?) {
  const { app, credentials } = await renderBackedUpApp(server.createServices(), entries, prepare);
  return {
    app,
    countBackedUpEntries: async () =>
      (await readRestoredDiary(server.createServices(), credentials)).entries.length,
  };
}

/** Advances the clock, and waits for a backup that starts meanwhile. */
async function runAutomaticBackup(durationMs = BACKUP_DELAY_MS) {
  await advanceTime(durationMs);
  await waitUntil(() => expect(useBackupRunStore.getState().run).toBeNull());
}

it('backs up 10 s after a save', async () => {
  const { app, countBackedUpEntries } = await launchBackedUpApp();
  await saveEntryText(app, 'I rested.');

  await runAutomaticBackup();

  expect(await countBackedUpEntries()).toBe(6);
});

it('backs up at once when the app goes to the background', async () => {
  const { countBackedUpEntries } = await launchBackedUpApp(addEntry);

  await setAppState('background');
  await runAutomaticBackup(0);

  expect(await countBackedUpEntries()).toBe(6);
});

it('sends no request without a change', async () => {
  const { app } = await launchBackedUpApp();
  const fetch = jest.spyOn(app.services.backupServer, 'fetch');

  await runAutomaticBackup();

  expect(fetch).not.toHaveBeenCalled();
});

it('waits for an unmetered connection', async () => {
  const { app, countBackedUpEntries } = await launchBackedUpApp(addEntry);
  act(() => app.services.network.setStatus({ isMetered: true }));
  await runAutomaticBackup();
  expect(await countBackedUpEntries()).toBe(5);

  act(() => app.services.network.setStatus({ isMetered: false }));
  await runAutomaticBackup();

  expect(await countBackedUpEntries()).toBe(6);
});

it('does not run when its switch is off', async () => {
  const { app, countBackedUpEntries } = await launchBackedUpApp(addEntry);
  await openBackup(app);

  await app.press('Back up automatically', 'switch');
  await runAutomaticBackup();

  expect(await countBackedUpEntries()).toBe(5);
});

it('does not run while Restore is open', async () => {
  const { app, countBackedUpEntries } = await launchBackedUpApp(addEntry);

  await openRestore(app);
  await runAutomaticBackup();

  expect(await countBackedUpEntries()).toBe(5);
});

it('lets the user save during an upload, and backs that entry up afterwards', async () => {
  const { app, countBackedUpEntries } = await launchBackedUpApp(addEntry);
  let releaseCommit;
  const stopIntercepting = interceptRequests(app.services, COMMIT, (forwardRequest) =>
    new Promise((resolve) => (releaseCommit = resolve)).then(forwardRequest),
  );
  await advanceTime(BACKUP_DELAY_MS);
  await waitUntil(() => expect(releaseCommit).toBeDefined());

  await saveEntryText(app, 'I rested.');
  stopIntercepting();
  releaseCommit();
  await runAutomaticBackup(0);
  await runAutomaticBackup();

  expect(await countBackedUpEntries()).toBe(7);
});

it('does not overwrite a foreign revision, and shows the paused notice', async () => {
  const { app, countBackedUpEntries } = await launchBackedUpApp(async (phone, credentials) => {
    const otherPhone = await openPhone(server.createServices());
    await restorePhone(otherPhone, credentials);
    await backUpDiary(otherPhone);
    await addEntry(phone);
  });

  await runAutomaticBackup();
  await app.press('Diary', 'tab');

  expect(await countBackedUpEntries()).toBe(5);
  expect(screen.getByText(/Automatic backup is paused/)).toBeVisible();
});

it('does not run when lostEntryCount is 4', async () => {
  const { countBackedUpEntries } = await launchBackedUpApp(async (phone) => {
    for (const entry of entries.slice(1)) await deleteEntry(phone.storage, entry);
  });

  await runAutomaticBackup();

  expect(await countBackedUpEntries()).toBe(5);
});

it('stops after a 404', async () => {
  const { app } = await launchBackedUpApp(addEntry);
  await server.setFault('notFound');
  await runAutomaticBackup();
  const fetch = jest.spyOn(app.services.backupServer, 'fetch');

  await saveEntryText(app, 'I rested.');
  await runAutomaticBackup();

  expect(fetch).not.toHaveBeenCalled();
});

describe('on a metered connection', () => {
  const DAY_MS = 24 * 60 * 60 * 1000;
  const OVERDUE_MESSAGE = /waited a week for a backup/;

  async function advanceDays(dayCount: number) {
    await setAppState('background');
    await runAutomaticBackup(0);
    jest.setSystemTime(Date.now() + dayCount * DAY_MS);
    await setAppState('active');
    await runAutomaticBackup();
  }

  async function launchMeteredApp(prepare?) {
    const { app } = await launchBackedUpApp(prepare);
    act(() => app.services.network.setStatus({ isMetered: true }));
    return app;
  }

  it.each([
    [6, 0],
    [7, 1],
  ])('%i days after a change shows %i overdue notices', async (dayCount, expectedCount) => {
    const app = await launchMeteredApp(addEntry);

    await advanceDays(dayCount);
    await app.press('Diary', 'tab');

    expect(screen.queryAllByText(OVERDUE_MESSAGE)).toHaveLength(expectedCount);
  });

  it('shows no notice for a new change 30 days after the last backup', async () => {
    const app = await launchMeteredApp();
    await advanceDays(30);

    await saveEntryText(app, 'I rested.');
    await runAutomaticBackup();
    await app.press('Back');
    await app.press('Diary', 'tab');

    expect(screen.queryByText(OVERDUE_MESSAGE)).toBeNull();
  });

  it('hides the overdue notice after a backup', async () => {
    const app = await launchMeteredApp(addEntry);
    await advanceDays(7);

    act(() => app.services.network.setStatus({ isMetered: false }));
    await runAutomaticBackup();
    await app.press('Diary', 'tab');

    expect(screen.queryByText(OVERDUE_MESSAGE)).toBeNull();
  });
});
