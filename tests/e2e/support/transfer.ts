import type { Page } from '@playwright/test';

import { getButton, openTab } from './preview';

export async function openExportImport(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Export and import').click();
  await getButton(page, 'Import').waitFor();
}

export async function chooseImportFile(page: Page, name: string, content: string | Uint8Array) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import').click();
  const buffer = Buffer.from(content);
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

/** Starts an export with the named button and returns the downloaded file. */
export async function downloadExport(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  await getButton(page, 'Save or share').click();
  return Buffer.concat(await (await (await download).createReadStream()).toArray());
}
