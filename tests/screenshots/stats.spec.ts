import type { Page } from '@playwright/test';

import { buildText } from '../support/builders';
import {
  chooseDate,
  getButton,
  openEmptyEditor,
  openPreview,
  openTab,
  saveEntryText,
  test,
} from '../e2e/support/preview';
import { captureScreenshots } from './capture';

function selectRange(page: Page, name: string) {
  return page.getByRole('radio', { name }).click();
}

function scrollToHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

async function addEntry(page: Page, date: string, wordCount: number) {
  await openTab(page, 'Write');
  await chooseDate(page, date);
  await saveEntryText(page, buildText(wordCount));
  await getButton(page, 'Back').click();
}

test('stats', async ({ page }) => {
  await openPreview(page, 'demo');
  await openTab(page, 'Stats');
  await captureScreenshots(page, 'stats-4-weeks');
  await selectRange(page, '6 months');
  await captureScreenshots(page, 'stats-6-months');
  await captureScreenshots(page, 'stats-heat-map', () => scrollToHeading(page, /last 12 months/));
});

test('stats of ten years', async ({ page }) => {
  await openPreview(page, 'large');
  await openTab(page, 'Stats');
  await selectRange(page, '12 months');
  await captureScreenshots(page, 'stats-ten-years');
  await captureScreenshots(page, 'stats-12-months', () => scrollToHeading(page, /Entries per/));
});

test('stats of a new diary', async ({ page }) => {
  await openEmptyEditor(page);
  await openTab(page, 'Stats');
  await captureScreenshots(page, 'stats-empty');
  await addEntry(page, '2026-08-14', 30);
  await openTab(page, 'Stats');
  await captureScreenshots(page, 'stats-empty-range');
  await selectRange(page, '6 months');
  await captureScreenshots(page, 'stats-one-entry');
  await addEntry(page, '2026-10-02', 900);
  await addEntry(page, '2026-11-20', 160);
  await addEntry(page, '2027-01-19', 60);
  await openTab(page, 'Stats');
  await captureScreenshots(page, 'stats-gaps');
});

test('stats that fail to load', async ({ page, expectedConsoleMessages }) => {
  expectedConsoleMessages.push(/disk I\/O error/);
  await openEmptyEditor(page);
  await page.evaluate(() => (window.preview.services.sqlFaults.failsReads = true));
  await openTab(page, 'Stats');
  await captureScreenshots(page, 'stats-failed');
});
