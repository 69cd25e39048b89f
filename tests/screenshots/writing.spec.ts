import {
  chooseDate,
  getButton,
  getEntryField,
  openEmptyEditor,
  openPreview,
  openTab,
  test,
} from '../e2e/support/preview';
import { captureScreenshots } from './capture';

const ENTRY_TEXT =
  'I finally made the phone call I had been putting off all week. My voice shook a little, and I did it anyway.\n\nAfterwards I walked home the long way, by the water, just to enjoy how light I felt.';

test('welcome', async ({ page }) => {
  await openPreview(page, 'empty');
  await captureScreenshots(page, 'welcome');
  await getButton(page, 'Next card').click();
  await page.getByRole('heading', { name: 'Small wins count' }).waitFor();
  await getButton(page, 'Next card').click();
  await captureScreenshots(page, 'welcome-stars');
});

test('write', async ({ page }) => {
  await openPreview(page, 'demo');
  await captureScreenshots(page, 'write-empty');
  await getEntryField(page).fill(ENTRY_TEXT.repeat(26));
  await captureScreenshots(page, 'write-over-limit');
  await getEntryField(page).fill(ENTRY_TEXT);
  await captureScreenshots(page, 'write');
  await openTab(page, 'Diary');
  await captureScreenshots(page, 'write-discard');
  await getButton(page, 'Keep editing').click();
  await getButton(page, /^Date, /).click();
  await captureScreenshots(page, 'write-date');
  await getButton(page, 'Close').click();
  await chooseDate(page, '2027-01-20');
  await captureScreenshots(page, 'write-taken-date');
});

test('save confirmation', async ({ page }) => {
  await openPreview(page, 'demo');
  await getEntryField(page).fill(ENTRY_TEXT);
  await captureScreenshots(page, 'write-saved', async () => {
    if (await getButton(page, 'Continue').or(getButton(page, 'Edit')).isVisible())
      await getButton(page, 'Edit').click();
    await getButton(page, 'Save').click();
    await page.waitForTimeout(400);
  });
});

test('failed save', async ({ page, expectedConsoleMessages }) => {
  expectedConsoleMessages.push(/disk is full/);
  await openEmptyEditor(page);
  await page.evaluate(() => (window.preview.services.sqlFaults.failsWrites = true));
  await getEntryField(page).fill(ENTRY_TEXT);
  await getButton(page, 'Save').click();
  await captureScreenshots(page, 'write-save-failed');
  await getButton(page, 'OK').click();
  await captureScreenshots(page, 'write-draft-failed');
});

test('entry detail', async ({ page }) => {
  await openPreview(page, 'demo');
  await openTab(page, 'Diary');
  await getButton(page, /20 January 2027/)
    .first()
    .click();
  await captureScreenshots(page, 'detail');
  await getButton(page, 'Delete').click();
  await captureScreenshots(page, 'detail-delete');
  await getButton(page, 'Keep it').click();
  await getButton(page, 'Edit').click();
  await captureScreenshots(page, 'write-edit');
});

test('database error', async ({ page, expectedConsoleMessages }) => {
  expectedConsoleMessages.push(/exceeds supported version/);
  await openEmptyEditor(page);
  await page.evaluate(async () => {
    const connection = await window.preview.services.openSqlConnection();
    await connection.executeScript('PRAGMA user_version = 999');
  });
  await page.reload();
  await getButton(page, 'Retry').waitFor();
  await captureScreenshots(page, 'database-error');
});
