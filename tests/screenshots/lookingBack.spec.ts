import type { Page } from '@playwright/test';

import { getButton, openEmptyEditor, openPreview, openTab, test } from '../e2e/support/preview';
import { captureScreenshots } from './capture';

async function openDiary(page: Page) {
  await openPreview(page, 'demo');
  await openTab(page, 'Diary');
}

test('diary', async ({ page }) => {
  await openDiary(page);
  await captureScreenshots(page, 'diary');
  await getButton(page, 'Dismiss').click();
  await getButton(page, 'Hide for today').click();
  await captureScreenshots(page, 'diary-cards');
  await getButton(page, 'Show simple list').click();
  await captureScreenshots(page, 'diary-list');
  await getButton(page, /^Year, /).click();
  await captureScreenshots(page, 'diary-year');
  await page.getByRole('radio', { name: '2026' }).click();
  await getButton(page, /^Month, /).click();
  await captureScreenshots(page, 'diary-month');
  await page.getByRole('radio', { name: 'March' }).click();
  await captureScreenshots(page, 'diary-no-match');
});

test('empty diary', async ({ page }) => {
  await openEmptyEditor(page);
  await openTab(page, 'Diary');
  await captureScreenshots(page, 'diary-empty');
  await getButton(page, 'Calendar').click();
  await captureScreenshots(page, 'calendar-empty');
});

test('unreadable diary', async ({ page, expectedConsoleMessages }) => {
  expectedConsoleMessages.push(/disk I\/O error/);
  await openPreview(page, 'demo');
  await page.evaluate(() => (window.preview.services.sqlFaults.failsReads = true));
  await openTab(page, 'Diary');
  await captureScreenshots(page, 'diary-failed');
});

test('search', async ({ page }) => {
  await openDiary(page);
  await getButton(page, 'Search').click();
  await captureScreenshots(page, 'search-empty');
  await page.getByRole('searchbox').fill('home');
  await captureScreenshots(page, 'search');
  await page.getByRole('searchbox').fill('zebra');
  await captureScreenshots(page, 'search-no-match');
});

test('calendar', async ({ page }) => {
  await openDiary(page);
  await getButton(page, 'Calendar').click();
  await captureScreenshots(page, 'calendar');
  await getButton(page, /choose a month$/).click();
  await captureScreenshots(page, 'calendar-month-picker');
  await getButton(page, 'Previous year').click();
  await page.getByRole('radio', { name: 'November 2026' }).click();
  await captureScreenshots(page, 'calendar-six-weeks');
});
