import { screen } from '@testing-library/react-native';

import { ALL_DATES, listEntries } from '@/services/entries/entryRepository';

import { buildDiary, createBackedUpPhone, openPhone, readDiary } from '../support/backup/phones';
import { openBackup, openRestore, submitCredentials, waitForText } from '../support/backup/screens';
import { setUpBackupServer } from '../support/backup/serverProcess';
import { renderApp } from '../support/renderApp';

const server = setUpBackupServer();

it('check 11, Offline backup: disables "Back up now" and shows "No connection"', async () => {
  const services = server.createServices();
  services.network.setStatus({ isConnected: false });
  const app = await renderApp({ services });

  await openBackup(app);

  expect(screen.getByRole('button', { name: 'Back up now' })).toBeDisabled();
  expect(screen.getByText('No connection')).toBeVisible();
});

it('check 12, Restore on a new install: all entries and images appear', async () => {
  const { phone, credentials } = await createBackedUpPhone(
    server.createServices(),
    buildDiary([2, 0, 1]),
  );
  const app = await renderApp({ services: server.createServices(), isOnboarded: false });

  await app.press('Restore a backup');
  await submitCredentials(app, credentials);
  await waitForText('Replace all current entries?');
  await app.press('Replace');
  await waitForText('Your diary is back');

  expect(await screen.findAllByRole('button', { name: /I asked for help on day/ })).toHaveLength(3);
  app.kill();
  expect(await readDiary(await openPhone(app.services))).toEqual(await readDiary(phone));
});

it('check 12, Restore on a new install: a wrong passphrase shows the error and changes no data', async () => {
  const { credentials } = await createBackedUpPhone(server.createServices(), buildDiary([1]));
  const entries = buildDiary([0, 0], 'Local');
  const app = await renderApp({ services: server.createServices(), entries });

  await openRestore(app);
  await submitCredentials(app, { ...credentials, passphrase: 'another passphrase' });

  expect(await waitForText('Backup ID or passphrase is incorrect')).toBeVisible();
  expect(await listEntries(app.database, ALL_DATES)).toEqual(entries);
});
