import { expect, getButton, openEmptyEditor, openPreview, test } from './support/preview';
import { chooseImportFile, downloadExport, openExportImport } from './support/transfer';

test('a downloaded ZIP imports into an empty diary with its photos', async ({ page }) => {
  await openPreview(page, 'demo');
  await openExportImport(page);
  const zip = await downloadExport(page, 'Export everything as ZIP');
  await openEmptyEditor(page);
  await openExportImport(page);

  await chooseImportFile(page, 'diary.zip', zip);
  await getButton(page, 'Add 140 entries').click();

  await expect(page.getByText('Your writing is in your diary, with 12 photos.')).toBeVisible();
});

test('the year book loads its font and photos from the document itself', async ({ page }) => {
  await openPreview(page, 'demo');
  await openExportImport(page);
  await getButton(page, 'Export a year as PDF').click();
  const html = await downloadExport(page, 'Export 2027');

  const book = await page.context().newPage();
  await book.setContent(html.toString());

  const resources = await book.evaluate(async () => ({
    fontStatuses: [...(await document.fonts.ready)].map((font) => font.status),
    photoWidths: [...document.images].map((image) => image.naturalWidth),
  }));
  expect(resources).toEqual({
    fontStatuses: ['loaded', 'loaded'],
    photoWidths: Array(12).fill(420),
  });
});
