import type { Page } from '@playwright/test';

import { startDevBackupServer } from '../../dev/backupServer/startDevBackupServer';
import { createTestDatabase, queryDatabase } from '../support/postgres';
import {
  createBackup,
  openBackup,
  setOffline,
  setServerUrl,
  submitCredentials,
} from './support/backup';
import { expect, getButton, openPreview, test } from './support/preview';

test.use({ permissions: ['clipboard-write'] });

let database, server;

test.beforeAll(async () => {
  database = await createTestDatabase();
  server = await startDevBackupServer({ port: 0, databaseUrl: database.databaseUrl });
});

test.afterAll(async () => {
  await server?.close();
  await database?.drop();
});

/** Returns every entry and image row, and the SHA-256 of every photo. */
function readDiary(page: Page) {
  return page.evaluate(async () => {
    const { openSqlConnection, files } = window.preview.services;
    const connection = await openSqlConnection();
    const fileHashes = {};
    for (const fileName of await files.listFileNames('images')) {
      const hash = await crypto.subtle.digest('SHA-256', await files.readFile('images', fileName));
      fileHashes[fileName] = new Uint8Array(hash).join();
    }
    return {
      entries: await connection.query('SELECT * FROM entries ORDER BY date'),
      images: await connection.query('SELECT * FROM images ORDER BY id'),
      fileHashes,
    };
  });
}

test('check 11, Offline backup: disables "Back up now" and shows "No connection"', async ({
  page,
}) => {
  await openPreview(page, 'demo');
  await setOffline(page, true);

  await openBackup(page);

  await expect(getButton(page, 'Back up now')).toBeDisabled();
  await expect(page.getByText('No connection')).toBeVisible();
});

test('check 12, Restore on a new install: restores all data only with the correct passphrase', async ({
  page,
  browser,
}) => {
  await openPreview(page, 'demo');
  await setServerUrl(page, server.url);
  const credentials = await createBackup(page);
  expect(await queryDatabase(database.databaseUrl, 'SELECT name FROM files')).toHaveLength(12);

  const newProfile = await browser.newContext();
  const newPage = await newProfile.newPage();
  await openPreview(newPage, 'empty');
  await setServerUrl(newPage, server.url);
  await getButton(newPage, 'Restore a backup').click();

  await submitCredentials(newPage, { ...credentials, passphrase: 'another passphrase' });
  await expect(newPage.getByText('Backup ID or passphrase is incorrect')).toBeVisible();
  expect(await readDiary(newPage)).toEqual({ entries: [], images: [], fileHashes: {} });

  await submitCredentials(newPage, credentials);
  await expect(newPage.getByText(/has 140 entries/)).toBeVisible();
  await getButton(newPage, 'Replace').click();
  const latestEntry = getButton(newPage, /20 January 2027/);
  await expect(latestEntry.locator('img')).toHaveJSProperty('naturalWidth', 800);

  await newPage.reload();
  await getButton(newPage, 'Save').waitFor();
  expect(await readDiary(newPage)).toEqual(await readDiary(page));
  await newProfile.close();
});
