import { getButton, openEmptyEditor, saveEntryText, test } from '../e2e/support/preview';
import { openDemoShareSheet, toggleSwitch } from '../e2e/support/sharing';
import { captureScreenshots } from './capture';

const LONG_TEXT = 'I kept my promise to myself and went outside, even in the rain. '.repeat(78);

test('share', async ({ page, expectedConsoleMessages }) => {
  expectedConsoleMessages.push(/share sheet is not available/);
  await openDemoShareSheet(page);
  await captureScreenshots(page, 'share');
  await toggleSwitch(page, 'Share as a card');
  await captureScreenshots(page, 'share-card');
  await toggleSwitch(page, 'Include photo');
  await captureScreenshots(page, 'share-card-photo');
  await toggleSwitch(page, 'Share as a card');
  await captureScreenshots(page, 'share-photo');
  await page.evaluate(() => (window.preview.services.entrySharing.outcome = 'failed'));
  // Reopens the sheet, which keeps its position when the window shrinks below its content.
  await captureScreenshots(page, 'share-failed', async () => {
    await getButton(page, 'Close').click();
    await page.getByText('Share this entry').waitFor({ state: 'detached' });
    await getButton(page, 'Share').click();
    await toggleSwitch(page, 'Include photo');
    await getButton(page, 'Share').click();
  });
});

test('share of a long entry', async ({ page }) => {
  await openEmptyEditor(page);
  await saveEntryText(page, LONG_TEXT);
  await getButton(page, 'Share').click();
  await captureScreenshots(page, 'share-long');
  await toggleSwitch(page, 'Share as a card');
  await captureScreenshots(page, 'share-long-card');
});
