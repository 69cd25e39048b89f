import { screen } from '@testing-library/react-native';

import { backUpDiary } from '@/services/backup/uploadBackup';
import { deleteEntry } from '@/services/entries/entryLifecycle';
import { countEntries } from '@/services/entries/entryRepository';

import {
  buildDiary,
  COMMIT,
  FILE_UPLOAD,
  interceptRequests,
  openPhone,
  PASSPHRASE,
  readRestoredDiary,
  restorePhone,
} from '../../support/backup/phones';
import {
  openBackup,
  renderBackedUpApp,
  waitForText,
  waitUntil,
} from '../../support/backup/screens';
import { setUpBackupServer } from '../../support/backup/serverProcess';
import { buildEntry, buildImage } from '../../support/builders';
import { captureLoggedErrors } from '../../support/loggedErrors';
import { advanceTime, renderApp } from '../../support/renderApp';
import { seedEntries } from '../../support/testServices';

const server = setUpBackupServer();
const entries = buildDiary([1, 0]);

async function renderBackupScreen(prepare?) {
  const services = server.createServices();
  // Keeps automatic backup out of these tests.
  services.network.setStatus({ isMetered: true });
  const result = await renderBackedUpApp(services, entries, prepare);
  await openBackup(result.app);
  return result;
}

async function startStalledUpload() {
  const { app } = await renderBackupScreen((phone) =>
    seedEntries(phone.storage, [buildEntry({ images: [buildImage(), buildImage()] })]),
  );
  const handleRequest = jest.fn(() => new Promise<Response>(() => {}));
  interceptRequests(app.services, FILE_UPLOAD, handleRequest);
  await app.press('Back up now');
  await waitUntil(() => expect(handleRequest).toHaveBeenCalledTimes(2));
  return app;
}

it('shows the time and size of the last backup', async () => {
  await renderBackupScreen();

  expect(screen.getByText('Today, 20:14')).toBeVisible();
  expect(screen.getByText('2 KB')).toBeVisible();
});

it('shows progress, and stops at Cancel without reporting a failure', async () => {
  const app = await startStalledUpload();
  expect(screen.getByText('Photo 1 of 2')).toBeVisible();

  await app.press('Cancel');

  expect(await waitForText('Ready to back up')).toBeVisible();
});

it('is not uploading after a kill during an upload', async () => {
  const app = await startStalledUpload();

  await openBackup(await app.restart());

  expect(screen.getByText('Ready to back up')).toBeVisible();
});

it('fails after 15 s without a response', async () => {
  await startStalledUpload();

  await advanceTime(15_000);

  expect(await waitForText(/connection was too slow/)).toBeVisible();
});

it('keeps a failure across a restart and clears it with Retry', async () => {
  const { app } = await renderBackupScreen();
  await server.setFault('refuse');
  await app.press('Back up now');
  await waitForText('Backup failed');
  await server.setFault('none');
  const restartedApp = await app.restart();
  await openBackup(restartedApp);

  await restartedApp.press('Retry');

  expect(await waitForText('Your diary is backed up')).toBeVisible();
});

it.each([
  [404, /no longer on the server/],
  [413, /larger than the backup server allows/],
  [429, /too many attempts/],
])('shows the failure message for status %i', async (status, expectedMessage) => {
  const { app } = await renderBackupScreen();
  interceptRequests(app.services, COMMIT, async () => ({
    status,
    headers: new Map(),
    arrayBuffer: async () => new ArrayBuffer(0),
  }));

  await app.press('Back up now');

  expect(await waitForText(expectedMessage)).toBeVisible();
});

it('shows a full disk although that failure cannot be stored', async () => {
  captureLoggedErrors();
  const { app } = await renderBackupScreen();
  app.services.sqlFaults.failsWrites = true;

  await app.press('Back up now');

  expect(await waitForText(/out of space/)).toBeVisible();
});

it('disables backup in a build with no server address', async () => {
  const services = server.createServices();
  services.backupServer.url = null;

  await openBackup(await renderApp({ services }));

  expect(screen.getByText(/has no backup server/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Back up now' })).toBeDisabled();
});

it('requires confirmation to overwrite a foreign revision', async () => {
  const { app, credentials } = await renderBackupScreen(async (_, credentials) => {
    const otherPhone = await openPhone(server.createServices(), [buildEntry()]);
    await restorePhone(otherPhone, credentials, { keepsLocalEntries: true });
    await backUpDiary(otherPhone);
  });
  await app.press('Back up now');
  await waitForText('There is a newer backup');

  await app.press('Replace that backup');
  await app.press('Replace');
  await waitForText('Your diary is backed up');

  expect((await readRestoredDiary(server.createServices(), credentials)).entries).toEqual(entries);
});

it('requires confirmation to back up after entriesLost', async () => {
  const { app, credentials } = await renderBackupScreen(async (phone) => {
    for (const entry of entries) await deleteEntry(phone.storage, entry);
  });
  await app.press('Back up now');
  await waitForText('Backup is paused');

  await app.press('Back up anyway');
  await waitForText('Your diary is backed up');

  expect((await readRestoredDiary(server.createServices(), credentials)).entries).toEqual([]);
});

it('asks for the passphrase again when the key is missing', async () => {
  const { app } = await renderBackupScreen((phone) => phone.secureStore.items.clear());
  await app.press('Back up now');
  await waitForText('Enter your passphrase');

  await app.user.paste(screen.getByLabelText('Passphrase'), PASSPHRASE);
  await app.press('Back up now');

  expect(await waitForText('Your diary is backed up')).toBeVisible();
});

it('deletes the backup and its key after confirmation, and keeps the diary', async () => {
  const { app, credentials } = await renderBackupScreen();

  await app.press('Delete backup');
  await app.press('Delete');
  await waitForText('Keep your diary safe');

  await expect(readRestoredDiary(server.createServices(), credentials)).rejects.toMatchObject({
    failure: 'incorrectCredentials',
  });
  expect(app.services.secureStore.items.size).toBe(0);
  expect(await countEntries(app.database)).toBe(2);
});

it('keeps the backup ID when the deletion fails', async () => {
  const { app } = await renderBackupScreen();
  await server.setFault('refuse');

  await app.press('Delete backup');
  await app.press('Delete');
  await waitForText('Your backup was not deleted');
  await app.press('OK');

  expect(screen.getByText('Backup ID')).toBeVisible();
});
