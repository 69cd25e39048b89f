import type { Page } from '@playwright/test';

import { getButton, openTab } from './preview';

export async function openBackup(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, /^Backup, /).click();
}

/** Continues from "Note these down" to the first upload, and returns the copied credentials. */
export async function finishSetup(page: Page) {
  await getButton(page, 'Copy Backup ID').click();
  await getButton(page, 'Copy Passphrase').click();
  await page.getByRole('checkbox', { name: 'I have noted both somewhere safe' }).click();
  await getButton(page, 'Finish and back up').click();
  const [backupId, passphrase] = await page.evaluate(() =>
    window.preview.services.clipboard.copiedTexts.slice(-2),
  );
  return { backupId, passphrase };
}

/** Sets up a backup with the suggested passphrase and waits for it to finish. */
export async function createBackup(page: Page) {
  await openBackup(page);
  await getButton(page, 'Back up now').click();
  await getButton(page, 'Continue').click();
  await page.getByText('Note these down').waitFor();
  const credentials = await finishSetup(page);
  await page.getByText('Your diary is backed up').waitFor();
  return credentials;
}

export async function submitCredentials(page: Page, { backupId, passphrase }) {
  await page.getByRole('textbox', { name: 'Backup ID' }).fill(backupId);
  await page.getByLabel('Passphrase', { exact: true }).fill(passphrase);
  await getButton(page, 'Restore').click();
}

export function setOffline(page: Page, isOffline: boolean) {
  return page.evaluate(
    (isConnected) => window.preview.services.network.setStatus({ isConnected }),
    !isOffline,
  );
}

export function setServerUrl(page: Page, url: string | null) {
  return page.evaluate((value) => void (window.preview.services.backupServer.url = value), url);
}
