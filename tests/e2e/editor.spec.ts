import {
  addPhotos,
  expect,
  getButton,
  getEntryField,
  openEmptyEditor,
  test,
} from './support/preview';

const SAMPLE_TEXT = 'I closed my laptop on time and let the evening be mine.';

test.beforeEach(({ page }) => openEmptyEditor(page));

test('check 4, Eraser undo: Undo returns the original text', async ({ page }) => {
  await getEntryField(page).fill('I asked for help.');

  await getButton(page, 'Eraser').click();
  await expect(getEntryField(page)).toHaveValue('');
  await getButton(page, 'Undo').click();

  await expect(getEntryField(page)).toHaveValue('I asked for help.');
});

test('check 5, Voice permission denied: explains, offers settings and keeps the text', async ({
  page,
}) => {
  await page.evaluate(() => (window.preview.services.dictation.errorReason = 'denied'));
  await getEntryField(page).fill('I asked for help.');

  await getButton(page, 'Mic').click();

  await expect(page.getByText('Voice entry needs microphone access')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await expect(getEntryField(page)).toHaveValue('I asked for help.');
});

test('check 6, Sample insert: fills the field and updates the word count', async ({ page }) => {
  await getButton(page, 'Samples').click();
  await getButton(page, SAMPLE_TEXT).click();

  await expect(getEntryField(page)).toHaveValue(SAMPLE_TEXT);
  await expect(page.getByText('12 words')).toBeVisible();
});

test('check 7, Image limit: disables Image at 4 photos', async ({ page }) => {
  await addPhotos(page, Array(5).fill('assets/icon.png'));

  await expect(getButton(page, /^Remove photo/)).toHaveCount(4);
  await expect(page.getByLabel('Adding photo')).toHaveCount(0);
  await expect(getButton(page, 'Image')).toBeDisabled();
});

test('inserts dictated text at the cursor', async ({ page }) => {
  await page.evaluate(() => (window.preview.services.dictation.script = 'Two words.'));
  await getEntryField(page).fill('One. End.');
  for (let pressCount = 0; pressCount < 5; pressCount += 1) await page.keyboard.press('ArrowLeft');

  await getButton(page, 'Mic').click();

  await expect(getEntryField(page)).toHaveValue('One. Two words. End.');
});
