import type { Page } from '@playwright/test';

import {
  createBackup,
  finishSetup,
  openBackup,
  setOffline,
  setServerUrl,
  submitCredentials,
} from '../e2e/support/backup';
import { getButton, openPreview, openTab, test } from '../e2e/support/preview';
import { captureScreenshots } from './capture';

test.use({ permissions: ['clipboard-write'] });

const TOAST_DURATION_MS = 6000;
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

/** Forwards 4 photo requests and blocks the others. Returns the function that releases them. */
async function blockPhotoRequests(page: Page) {
  let release;
  const releasePromise = new Promise((resolve) => (release = resolve));
  let requestCount = 0;
  await page.route('**/files/*.jpg', async (route) => {
    if (++requestCount > 4) await releasePromise;
    await route.fallback();
  });
  return release;
}

test('set-up and first backup', async ({ page }) => {
  await openPreview(page, 'demo');
  await openTab(page, 'Diary');
  await captureScreenshots(page, 'backup-suggestion');
  await openBackup(page);
  await captureScreenshots(page, 'backup-not-set-up');
  await setOffline(page, true);
  await captureScreenshots(page, 'backup-offline');
  await setOffline(page, false);

  await getButton(page, 'Back up now').click();
  await captureScreenshots(page, 'backup-setup-suggested');
  await page.getByRole('radio', { name: 'My own' }).click();
  await page.getByLabel('Passphrase', { exact: true }).fill('violet kettle morning');
  await getButton(page, 'Continue').click();
  await captureScreenshots(page, 'backup-setup-own');
  await page.getByRole('radio', { name: 'Suggested' }).click();
  await getButton(page, 'Continue').click();
  await page.getByText('Note these down').waitFor();
  await captureScreenshots(page, 'backup-setup-credentials');

  const releaseRequests = await blockPhotoRequests(page);
  await finishSetup(page);
  await page.getByText('Photo 5 of 12').waitFor();
  await captureScreenshots(page, 'backup-uploading');
  releaseRequests();
  await page.getByText('Your diary is backed up').waitFor();
  await captureScreenshots(page, 'backup-done');
  await getButton(page, 'Delete backup').click();
  await captureScreenshots(page, 'backup-delete');
});

test('backup failures', async ({ page, expectedConsoleMessages }) => {
  expectedConsoleMessages.push(/Failed to load resource/);
  await openPreview(page, 'demo');
  await createBackup(page);
  await page.clock.fastForward(TOAST_DURATION_MS);

  for (const [status, buttonName, name] of [
    [503, 'Back up now', 'backup-failed'],
    [404, 'Retry', 'backup-not-found'],
    [409, 'Retry', 'backup-conflict'],
  ] as const) {
    await page.route('**/files', (route) => route.fulfill({ status, headers: CORS_HEADERS }));
    await getButton(page, buttonName).click();
    await captureScreenshots(page, name);
  }

  await page.evaluate(() => window.preview.services.secureStore.clear());
  await getButton(page, 'Replace that backup').click();
  await getButton(page, 'Replace').click();
  await captureScreenshots(page, 'backup-key-missing');
  await getButton(page, 'Back').click();
  await openTab(page, 'Diary');
  await captureScreenshots(page, 'backup-paused-notice');
});

test('lost entries', async ({ page }) => {
  await openPreview(page, 'demo');
  await createBackup(page);
  await page.clock.fastForward(TOAST_DURATION_MS);
  await page.evaluate(async () => {
    const connection = await window.preview.services.openSqlConnection();
    await connection.query('DELETE FROM entries', []);
  });
  await getButton(page, 'Back up now').click();
  await getButton(page, 'Back up anyway').waitFor();
  await captureScreenshots(page, 'backup-entries-lost');
});

test('missing photos', async ({ page }) => {
  await openPreview(page, 'demo');
  await openTab(page, 'Settings');
  await page.evaluate(async () => {
    const { files } = window.preview.services;
    const fileNames = await files.listFileNames('images');
    for (const fileName of fileNames.slice(0, 2)) await files.deleteFile('images', fileName);
  });
  await createBackup(page);
  await page.clock.fastForward(TOAST_DURATION_MS);
  await captureScreenshots(page, 'backup-missing-photos');
});

test('no server address', async ({ page }) => {
  await openPreview(page, 'demo');
  await setServerUrl(page, null);
  await openBackup(page);
  await captureScreenshots(page, 'backup-not-configured');
});

test('restore', async ({ page, expectedConsoleMessages }) => {
  expectedConsoleMessages.push(/Failed to load resource/);
  await openPreview(page, 'demo');
  const credentials = await createBackup(page);
  await page.goto('/?seed=large&insets');
  await openTab(page, 'Settings');
  await getButton(page, 'Restore').click();
  await captureScreenshots(page, 'restore-empty');
  await submitCredentials(page, { ...credentials, passphrase: 'another passphrase' });
  await captureScreenshots(page, 'restore-incorrect', () =>
    getButton(page, 'Restore').scrollIntoViewIfNeeded(),
  );
  await submitCredentials(page, credentials);
  await page.getByText('Replace all current entries?').waitFor();
  await captureScreenshots(page, 'restore-confirmation');

  await page.route(
    '**/files/*.jpg',
    (route) => route.fulfill({ body: 'damaged', headers: CORS_HEADERS }),
    { times: 2 },
  );
  const releaseRequests = await blockPhotoRequests(page);
  await getButton(page, 'Replace').click();
  await page.getByText('Photo 5 of 12').waitFor();
  await captureScreenshots(page, 'restore-downloading');
  releaseRequests();
  await getButton(page, 'Restore the rest').waitFor();
  await captureScreenshots(page, 'restore-damaged-photos');
});
