import { screen } from '@testing-library/react-native';

import { backUpDiary } from '@/services/backup/uploadBackup';
import { ALL_DATES, listEntries } from '@/services/entries/entryRepository';
import { APPEARANCE_SETTING, REMINDER_SETTING } from '@/services/settings/settingDefinitions';
import { updateSetting } from '@/services/settings/settingsRepository';

import {
  buildDiary,
  createBackedUpPhone,
  FILE_DOWNLOAD,
  interceptRequests,
} from '../../support/backup/phones';
import {
  openRestore,
  submitCredentials,
  waitForText,
  waitUntil,
} from '../../support/backup/screens';
import { setUpBackupServer } from '../../support/backup/serverProcess';
import { buildEntry } from '../../support/builders';
import { captureLoggedErrors } from '../../support/loggedErrors';
import { getEntryField, renderApp } from '../../support/renderApp';

const server = setUpBackupServer();
const backupEntries = [...buildDiary([2]), buildEntry({ text: 'Today in the backup.' })];
const localEntries = [buildEntry({ date: '2027-01-10' }), buildEntry({ text: 'Today, local.' })];
let credentials;

beforeEach(async () => {
  const source = await createBackedUpPhone(server.createServices(), backupEntries);
  const { database } = source.phone.storage;
  await updateSetting(database, APPEARANCE_SETTING, { fontFamily: 'Nunito' });
  await updateSetting(database, REMINDER_SETTING, { enabled: true, time: '07:30' });
  await backUpDiary(source.phone);
  credentials = source.credentials;
});

async function renderRestoreScreen(entries = localEntries) {
  const app = await renderApp({ services: server.createServices(), entries });
  await openRestore(app);
  return app;
}

async function openConfirmation(entries = localEntries) {
  const app = await renderRestoreScreen(entries);
  await submitCredentials(app, credentials);
  await waitForText('Replace all current entries?');
  return app;
}

async function startStalledDownload() {
  const app = await openConfirmation();
  interceptRequests(
    app.services,
    new RegExp(backupEntries[0].images[1].id),
    () => new Promise(() => {}),
  );
  await app.press('Replace');
  await waitForText('Photo 2 of 2');
  return app;
}

it('shows the backup date and the total, local-only and differing entry counts', async () => {
  await openConfirmation();

  expect(
    screen.getByText(
      /from 21 Jan, 20:14 has 2 entries. This phone has 2 entries.*Only on this phone: 1 entry.*1 day differs/s,
    ),
  ).toBeVisible();
});

it('changes nothing when the confirmation is canceled', async () => {
  const app = await openConfirmation();

  await app.press('Cancel');

  expect(screen.getByRole('button', { name: 'Restore' })).toBeEnabled();
  expect(await listEntries(app.database, ALL_DATES)).toEqual(localEntries);
});

it('shows the restored text, font and reminder time at once', async () => {
  const app = await openConfirmation();

  await app.press('Replace');
  await waitForText('Your diary is back');

  await app.press('Write', 'tab');
  expect(getEntryField()).toHaveDisplayValue('Today in the backup.');
  expect(getEntryField()).toHaveStyle({ fontFamily: 'Nunito_400Regular' });
  await app.press('Settings', 'tab');
  expect(screen.getByText('07:30')).toBeVisible();
});

it('keeps local-only entries and merges shared dates on "Restore and keep mine"', async () => {
  const app = await openConfirmation();

  await app.press('Restore and keep mine');
  await waitForText('Your diary is back');

  expect(await listEntries(app.database, ALL_DATES)).toEqual([
    backupEntries[0],
    localEntries[0],
    expect.objectContaining({ text: 'Today in the backup.\n\nToday, local.' }),
  ]);
});

it.each([
  ['Today, local.', 1],
  ['Today in the backup.', 0],
])(
  'with only a shared date whose text is %j shows %i keep buttons',
  async (text, expectedCount) => {
    await openConfirmation([buildEntry({ text })]);

    expect(screen.queryAllByText('Restore and keep mine')).toHaveLength(expectedCount);
  },
);

it('deletes the staged files of a failed restore when the screen closes', async () => {
  const app = await openConfirmation();
  interceptRequests(app.services, new RegExp(backupEntries[0].images[1].id), () =>
    Promise.reject(new Error('Connection reset')),
  );
  await app.press('Replace');
  await waitForText(/could not be reached/);
  expect(await app.services.files.listFileNames('staging')).toHaveLength(1);

  await app.press('Back');

  await waitUntil(async () =>
    expect(await app.services.files.listFileNames('staging')).toEqual([]),
  );
});

it('blocks back navigation during the download', async () => {
  const app = await startStalledDownload();

  await app.press('Back');

  expect(screen.getByText('Restoring…')).toBeVisible();
});

it('keeps the diary and deletes the staged photos at Cancel', async () => {
  const app = await startStalledDownload();

  await app.press('Cancel');
  await waitForText('Cancelled. Nothing was changed.');

  expect(await listEntries(app.database, ALL_DATES)).toEqual(localEntries);
  await waitUntil(async () =>
    expect(await app.services.files.listFileNames('staging')).toEqual([]),
  );
});

it('offers to restore without damaged photos', async () => {
  const app = await openConfirmation();
  interceptRequests(app.services, FILE_DOWNLOAD, async () => ({
    ok: true,
    headers: new Map(),
    arrayBuffer: async () => new ArrayBuffer(3),
  }));
  await app.press('Replace');
  await waitForText('2 photos are damaged');

  await app.press('Restore the rest');
  await waitForText('Your diary is back');

  expect(await listEntries(app.database, ALL_DATES)).toEqual(
    backupEntries.map((entry) => ({ ...entry, images: [] })),
  );
});

it('shows the diskFull message and keeps the diary', async () => {
  captureLoggedErrors();
  const app = await openConfirmation();
  app.services.files.isFull = true;

  await app.press('Replace');

  expect(await waitForText(/out of space/)).toBeVisible();
  expect(await listEntries(app.database, ALL_DATES)).toEqual(localEntries);
});

it.each([
  ['AQID', /damaged or has been altered/],
  ['AgID', /made by a newer version/],
])(
  'shows the failure message for encryptedDocument %s',
  async (encryptedDocument, expectedMessage) => {
    const app = await renderRestoreScreen();
    const body = new TextEncoder().encode(JSON.stringify({ revisionId: 'r', encryptedDocument }));
    interceptRequests(app.services, /^GET \/$/, async () => ({
      ok: true,
      headers: new Map(),
      arrayBuffer: async () => body.buffer,
    }));

    await submitCredentials(app, credentials);

    expect(await waitForText(expectedMessage)).toBeVisible();
  },
);

it('shows the same message for an unknown ID as for a wrong passphrase', async () => {
  const app = await renderRestoreScreen();

  await submitCredentials(app, { ...credentials, backupId: 'AAAA-BBBB-CCCC' });

  expect(await waitForText('Backup ID or passphrase is incorrect')).toBeVisible();
});
