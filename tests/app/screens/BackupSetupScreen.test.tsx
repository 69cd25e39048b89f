import { screen } from '@testing-library/react-native';

import { buildDiary, readRestoredDiary } from '../../support/backup/phones';
import { openBackup, renderBackedUpApp, waitForText } from '../../support/backup/screens';
import { setUpBackupServer } from '../../support/backup/serverProcess';
import { renderApp } from '../../support/renderApp';

const server = setUpBackupServer();
const entries = buildDiary([1, 0]);

async function openSetup() {
  const app = await renderApp({ services: server.createServices(), entries });
  await openBackup(app);
  await app.press('Back up now');
  return app;
}

async function chooseOwnPassphrase(app, passphrase: string, repetition: string) {
  await app.press('My own', 'radio');
  await app.user.paste(screen.getByLabelText('Passphrase'), passphrase);
  await app.user.paste(screen.getByLabelText('Repeat passphrase'), repetition);
  await app.press('Continue');
}

/** Returns the credentials that the copy buttons give. */
async function finishSetup(app) {
  await waitForText('Note these down');
  await app.press('Copy Backup ID');
  await app.press('Copy Passphrase');
  await app.press('I have noted both somewhere safe', 'checkbox');
  await app.press('Finish and back up');
  await waitForText('Today, 20:14');
  await waitForText('Your diary is backed up');
  const [backupId, passphrase] = app.services.clipboard.copiedTexts;
  return { backupId, passphrase };
}

it('makes a backup that the copied ID and suggested passphrase restore', async () => {
  const app = await openSetup();

  await app.press('Continue');
  const credentials = await finishSetup(app);

  expect((await readRestoredDiary(server.createServices(), credentials)).entries).toEqual(entries);
});

it('shows the ID but neither shows nor stores the passphrase after the set-up', async () => {
  const app = await openSetup();

  await chooseOwnPassphrase(app, 'my own long words', 'my own long words');
  const { backupId, passphrase } = await finishSetup(app);

  expect(passphrase).toBe('my own long words');
  expect(screen.getByText(backupId)).toBeVisible();
  expect(screen.queryByText(passphrase)).toBeNull();
  const storedValues = [
    await app.database.query('SELECT * FROM settings'),
    [...app.services.secureStore.items],
  ];
  expect(JSON.stringify(storedValues)).not.toContain(passphrase);
});

it.each([
  ['too short', 'too short', 'Use at least 10 characters.'],
  ['my own long words', 'my own long word', 'The passphrases do not match.'],
])('rejects %j repeated as %j', async (passphrase, repetition, expectedError) => {
  const app = await openSetup();

  await chooseOwnPassphrase(app, passphrase, repetition);

  expect(screen.getByText(expectedError)).toBeVisible();
});

it('is incomplete until the user confirms that the credentials are noted', async () => {
  const app = await openSetup();
  await app.press('Continue');
  await waitForText(/Nobody can recover them/);
  expect(screen.getByRole('button', { name: 'Finish and back up' })).toBeDisabled();

  await openBackup(await app.restart());

  expect(screen.getByText('Keep your diary safe')).toBeVisible();
});

it('keeps the typed passphrase when the server cannot be reached', async () => {
  const app = await openSetup();
  await server.setFault('refuse');

  await chooseOwnPassphrase(app, 'my own long words', 'my own long words');

  expect(await waitForText(/could not be reached/)).toBeVisible();
  expect(screen.getByLabelText('Passphrase')).toHaveDisplayValue('my own long words');
});

it('starts a new backup and leaves the previous one restorable', async () => {
  const { app, credentials } = await renderBackedUpApp(server.createServices(), entries);
  await openBackup(app);

  await app.press('Start a new backup');
  await app.press('Continue');
  await app.press('Continue');
  const { backupId } = await finishSetup(app);

  expect(backupId.replaceAll('-', '')).not.toBe(credentials.backupId);
  expect((await readRestoredDiary(server.createServices(), credentials)).entries).toEqual(entries);
});
