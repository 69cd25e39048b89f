import {
  addPhotos,
  getButton,
  getEntryField,
  openEmptyEditor,
  openPreview,
  openTab,
  test,
} from '../e2e/support/preview';
import { captureScreenshots } from './capture';

const ENTRY_TEXT = 'I finally made the phone call I had been putting off all week.';

test('sheets', async ({ page }) => {
  await openEmptyEditor(page);
  for (const name of ['Samples', 'Hints', 'Image']) {
    await getButton(page, name).click();
    await captureScreenshots(page, `editor-${name.toLowerCase()}`);
    await getButton(page, 'Close').click();
  }
});

test('dictation', async ({ page }) => {
  await openEmptyEditor(page);
  await addPhotos(page, ['assets/icon.png', 'assets/backgrounds/blossom-light.webp']);
  await page.evaluate(
    () => (window.preview.services.dictation.script = 'I kept going today. '.repeat(40)),
  );
  await getButton(page, 'Mic').click();
  await captureScreenshots(page, 'editor-listening');
});

test('dictation errors', async ({ page }) => {
  await openEmptyEditor(page);
  await getEntryField(page).fill(ENTRY_TEXT);
  for (const reason of ['denied', 'offline', 'unavailable'] as const) {
    await page.evaluate(
      (errorReason) => (window.preview.services.dictation.errorReason = errorReason),
      reason,
    );
    await getButton(page, 'Mic').click();
    await captureScreenshots(page, `editor-mic-${reason}`);
  }
});

test('photo errors', async ({ page, expectedConsoleMessages }) => {
  expectedConsoleMessages.push(/could not be decoded/, /ENOSPC/);
  await openEmptyEditor(page);
  await addPhotos(page, ['assets/icon.png', 'package.json']);
  await captureScreenshots(page, 'editor-photo-unreadable');
  await page.evaluate(() => (window.preview.services.files.isFull = true));
  await addPhotos(page, ['assets/icon.png']);
  await captureScreenshots(page, 'editor-photo-disk-full');
  await page.evaluate(() => (window.preview.services.imagePicker.isDenied = true));
  await getButton(page, 'Image').click();
  await getButton(page, 'Take a photo').click();
  await captureScreenshots(page, 'editor-camera-denied');
});

test('eraser', async ({ page }) => {
  await openEmptyEditor(page);
  await captureScreenshots(page, 'editor-undo', async () => {
    await getEntryField(page).fill(ENTRY_TEXT);
    await getButton(page, 'Eraser').click();
  });
});

for (const [title, name] of [
  ['Guide me', 'guide'],
  ['I had a hard day', 'hard-day'],
] as const) {
  test(title, async ({ page }) => {
    await openEmptyEditor(page);
    await getButton(page, title).click();
    await captureScreenshots(page, `editor-${name}-1`);
    await getButton(page, 'Skip').click();
    await page.getByLabel('Your answer').fill('I had to take a deep breath first.');
    await captureScreenshots(page, `editor-${name}-2`);
    await getButton(page, 'Next').click();
    await captureScreenshots(page, `editor-${name}-3`);
  });
}

test('photo viewer', async ({ page }) => {
  await openPreview(page, 'demo');
  await openTab(page, 'Diary');
  await getButton(page, /20 January 2027/)
    .first()
    .click();
  await getButton(page, 'Photo 2 of 2').click();
  await captureScreenshots(page, 'photo-viewer');
});
