import { screen } from '@testing-library/react-native';

import { buildEntry } from '../support/builders';
import { captureLoggedErrors } from '../support/loggedErrors';
import { advanceTime, getEntryField, launchApp, renderApp } from '../support/renderApp';
import { createTestServices, createTestStorage } from '../support/testServices';

describe('Welcome', () => {
  it('offers both buttons on the first card', async () => {
    await renderApp({ isOnboarded: false });

    expect(screen.getByRole('heading', { name: 'Praise yourself, once a day' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Start writing' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Restore a backup' })).toBeVisible();
  });

  it('is not shown again after Start writing', async () => {
    const { press, restart } = await renderApp({ isOnboarded: false });
    await press('Start writing');

    await restart();

    expect(getEntryField()).toBeVisible();
  });
});

describe('splash screen', () => {
  it('stays until the database is open', async () => {
    const services = createTestServices({ openConnection: () => new Promise(() => {}) });

    await launchApp(services);

    expect(services.system.isSplashScreenVisible).toBe(true);
  });

  it('is hidden once the app is ready', async () => {
    const { services } = await renderApp();

    expect(services.system.isSplashScreenVisible).toBe(false);
  });
});

describe('database errors', () => {
  it('opens the unchanged diary when Retry succeeds', async () => {
    captureLoggedErrors();
    const { services, kill } = await renderApp({ entries: [buildEntry({ text: 'Still here.' })] });
    kill();
    services.sqlFaults.failsOpen = true;
    const { press } = await launchApp(services);
    expect(screen.getByText('Your diary could not be opened')).toBeVisible();

    services.sqlFaults.failsOpen = false;
    await press('Retry');

    expect(await screen.findByDisplayValue('Still here.')).toBeVisible();
  });

  it('asks for an update when the schema is newer', async () => {
    captureLoggedErrors();
    const services = createTestServices();
    const { database } = await createTestStorage([], services);
    await database.query('PRAGMA user_version = 999');

    await launchApp(services);

    expect(screen.getByText(/Update Hanamaru and try again/)).toBeVisible();
  });
});

it('shows the error screen when rendering throws', async () => {
  const errorSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = createTestServices();
  services.system.locale = { ...services.system.locale, languageTag: '!' };

  await renderApp({ services });

  expect(screen.getByText('Something went wrong')).toBeVisible();
  errorSpy.mockRestore();
});

it('deletes an orphaned image file after start-up', async () => {
  const { services } = await renderApp({
    prepare: ({ files }) => files.writeFile('images', 'orphan.jpg', new Uint8Array(1)),
  });

  await advanceTime(5000);

  expect(await services.files.listFileNames('images')).toEqual([]);
});

it('deletes the staged files of an interrupted restore after start-up', async () => {
  const { services } = await renderApp({
    prepare: ({ files }) => files.writeFile('staging', 'partial.jpg', new Uint8Array(1)),
  });

  await advanceTime(5000);

  expect(await services.files.listFileNames('staging')).toEqual([]);
});
