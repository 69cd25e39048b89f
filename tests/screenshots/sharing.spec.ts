import type { Page } from '@playwright/test';

import { getButton, openEmptyEditor, saveEntryText, test } from '../e2e/support/preview';
import { openDemoShareSheet, toggleSwitch } from '../e2e/support/sharing';
import { captureScreenshots } from './capture';

const LONG_TEXT = 'I kept my promise to myself and went outside, even in the rain. '.repeat(78);

const SHEET_ANIMATION_MS = 700;

/** A sheet keeps its old target position when the window is resized during its animation. */
async function captureSheet(page: Page, name: string) {
  await page.waitForTimeout(SHEET_ANIMATION_MS);
  await captureScreenshots(page, name);
}

test('share', async ({ page, expectedConsoleMessages }) => {
  expectedConsoleMessages.push(/share sheet is not available/);
  await openDemoShareSheet(page);
  await captureSheet(page, 'share');
  await toggleSwitch(page, 'Share as a card');
  await captureSheet(page, 'share-card');
  await toggleSwitch(page, 'Include photo');
  await captureSheet(page, 'share-card-photo');
  await toggleSwitch(page, 'Share as a card');
  await captureSheet(page, 'share-photo');
  await page.evaluate(() => (window.preview.services.entrySharing.outcome = 'failed'));
  await getButton(page, 'Share').click();
  await captureSheet(page, 'share-failed');
});

test('share of a long entry', async ({ page }) => {
  await openEmptyEditor(page);
  await saveEntryText(page, LONG_TEXT);
  await getButton(page, 'Share').click();
  await captureSheet(page, 'share-long');
  await toggleSwitch(page, 'Share as a card');
  await captureSheet(page, 'share-long-card');
});
