import type { Page } from '@playwright/test';
import { strToU8, zipSync } from 'fflate';

import { getButton, openEmptyEditor, openPreview, test } from '../e2e/support/preview';
import { chooseImportFile, downloadExport, openExportImport } from '../e2e/support/transfer';
import { captureScreenshots } from './capture';

const DAY_ONE_ENTRIES = [
  { creationDate: '2021-03-04T09:00:00Z', text: 'I started running again.' },
  { creationDate: '2021-03-04T19:00:00Z', text: 'And I cooked.', photos: [{ md5: 'broken' }] },
  { creationDate: '2022-07-16T09:00:00Z', text: 'A day at the sea.', photos: [{ md5: 'absent' }] },
  { creationDate: '2024-11-30T09:00:00Z', text: 'I have so much to say about today. '.repeat(200) },
  { creationDate: '2027-01-19T09:00:00Z', text: 'I went to bed on time.' },
  { creationDate: '2027-01-20T09:00:00Z', text: 'I said no, kindly.' },
  { creationDate: '2023-02-01T09:00:00Z' },
  { creationDate: 'unknown', text: 'I fixed the bicycle by myself.' },
];
const DAY_ONE_ZIP = zipSync({
  'Journal.json': strToU8(JSON.stringify({ entries: DAY_ONE_ENTRIES })),
  'photos/broken.jpeg': strToU8('not an image'),
});

async function openDemoScreen(page: Page) {
  await openPreview(page, 'demo');
  await openExportImport(page);
}

test('export', async ({ page }) => {
  await openDemoScreen(page);
  await captureScreenshots(page, 'transfer');
  await getButton(page, 'Export a year as PDF').click();
  await captureScreenshots(page, 'transfer-year');
  const html = await downloadExport(page, 'Export 2027');
  await captureScreenshots(page, 'transfer-exported');

  const book = await page.context().newPage();
  await book.setContent(html.toString());
  await book.pdf({ path: 'screenshots/transfer-book.pdf', format: 'A4' });
});

test('export in progress', async ({ page }) => {
  await openDemoScreen(page);
  await page.evaluate(() => {
    window.preview.services.pdfPrinter.printPdf = () => new Promise(() => {});
  });
  await getButton(page, 'Export a year as PDF').click();
  await getButton(page, 'Export 2027').click();
  await captureScreenshots(page, 'transfer-progress');
  await getButton(page, 'Back').click();
  await captureScreenshots(page, 'transfer-leave');
});

test('import', async ({ page, expectedConsoleMessages }) => {
  expectedConsoleMessages.push(/could not be decoded/);
  await openDemoScreen(page);
  await chooseImportFile(page, 'Journal.zip', DAY_ONE_ZIP);
  await getButton(page, 'Add 2 entries').waitFor();
  await captureScreenshots(page, 'transfer-preview');
  await page.getByText('No text', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'transfer-omissions');
  await getButton(page, 'Add 2 entries').click();
  await getButton(page, 'Open Diary').waitFor();
  await captureScreenshots(page, 'transfer-imported');
});

test('import of a spreadsheet', async ({ page }) => {
  await openEmptyEditor(page);
  await openExportImport(page);
  await chooseImportFile(page, 'diary.csv', 'date,entry,Gratitude,Mood\n03/04/24,I ran.,Tea,Good');
  await captureScreenshots(page, 'transfer-year-first');
  await getButton(page, '3 April 2024').click();
  await captureScreenshots(page, 'transfer-ignored-columns');
});

test('import problems', async ({ page }) => {
  await openEmptyEditor(page);
  await openExportImport(page);
  await captureScreenshots(page, 'transfer-empty');
  await chooseImportFile(page, 'diary.csv', 'date,text\n03/04/2031,I rested.');
  await captureScreenshots(page, 'transfer-date-order');
  await getButton(page, '3 April 2031').click();
  await captureScreenshots(page, 'transfer-nothing');
  await getButton(page, 'Done').click();
  await chooseImportFile(page, 'diary.csv', Buffer.from('date,text\n2024-03-25,Thé', 'latin1'));
  await captureScreenshots(page, 'transfer-refused');
});
