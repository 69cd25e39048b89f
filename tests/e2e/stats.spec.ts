import {
  chooseDate,
  expect,
  getButton,
  openEmptyEditor,
  openTab,
  saveEntryText,
  test,
} from './support/preview';

test("check 10, Stats: this week's bar equals 3 after 3 entries this week", async ({ page }) => {
  await openEmptyEditor(page);
  for (const date of ['2027-01-18', '2027-01-19', '2027-01-20']) {
    await chooseDate(page, date);
    await saveEntryText(page, 'I asked for help.');
    await getButton(page, 'Back').click();
  }

  await openTab(page, 'Stats');

  await expect(page.getByRole('radio', { name: '4 weeks' })).toBeChecked();
  await expect(page.getByRole('img', { name: 'This week, 3 entries' })).toBeVisible();
});
