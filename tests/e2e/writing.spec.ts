import { buildText } from '../support/builders';
import {
  expect,
  getButton,
  getEntryField,
  openEmptyEditor,
  openTab,
  saveEntryText,
  test,
} from './support/preview';

test.beforeEach(({ page }) => openEmptyEditor(page));

test('check 1, Empty diary: shows "No entries yet" and the write button', async ({ page }) => {
  await openTab(page, 'Diary');

  await expect(page.getByText('No entries yet')).toBeVisible();
  await expect(getButton(page, 'Write your first praise')).toBeVisible();
});

test('check 2, One-star rating: rates 30 words 1 star and lists the entry after a reload', async ({
  page,
}) => {
  await getEntryField(page).fill(buildText(30));
  await expect(page.getByText('30 words')).toBeVisible();
  await expect(page.getByRole('img', { name: '1 star' })).toBeVisible();

  await getButton(page, 'Save').click();
  await getButton(page, 'Edit').waitFor();
  await page.reload();
  await openTab(page, 'Diary');

  await expect(getButton(page, /21 January 2027, 1 star, good good/)).toBeVisible();
});

test('check 3, Three-star rating: editing to 160 words gives 3 stars and an edit time', async ({
  page,
}) => {
  await saveEntryText(page, buildText(30));
  await getButton(page, 'Edit').click();

  await saveEntryText(page, buildText(160));

  await expect(page.getByRole('img', { name: '3 stars' })).toBeVisible();
  await expect(page.getByText(/Edited 21 Jan/)).toBeVisible();
});

test('restores the draft after a reload', async ({ page }) => {
  await getEntryField(page).fill('I kept going.');
  await page.waitForTimeout(1000);

  await page.reload();

  await expect(getEntryField(page)).toHaveValue('I kept going.');
});
