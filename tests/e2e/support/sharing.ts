import type { Page } from '@playwright/test';

import { getButton, openPreview, openTab } from './preview';

/** Opens the Share sheet of yesterday's demo entry, which has two photos. */
export async function openDemoShareSheet(page: Page) {
  await openPreview(page, 'demo');
  await openTab(page, 'Diary');
  await getButton(page, /20 January 2027/)
    .first()
    .click();
  await getButton(page, 'Share').click();
}

export function toggleSwitch(page: Page, name: string) {
  return page.getByRole('switch', { name }).click();
}

/** Presses Share in the sheet and returns what the system share sheet received. */
export async function confirmShare(page: Page) {
  await getButton(page, 'Share').click();
  await page.getByText('Share this entry').waitFor({ state: 'detached' });
  return page.evaluate(() => window.preview.services.entrySharing.shares.at(-1));
}
