import type { Page } from '@playwright/test';

import { expect, getButton, openPreview, openTab, saveEntryText, test } from './support/preview';

const ENTRY_ROW_PATTERN = /\d{4}, \d stars?, /;

async function openDiary(page: Page, seedName: 'demo' | 'large') {
  await openPreview(page, seedName);
  await openTab(page, 'Diary');
}

async function selectFilterOption(page: Page, selector: 'Year' | 'Month', name: string) {
  await getButton(page, new RegExp(`^${selector}, `)).click();
  await page.getByRole('radio', { name }).click();
  await getButton(page, `${selector}, ${name}`).waitFor();
}

/** Returns the dates of the mounted entry rows, from top to bottom. */
function getListedDates(page: Page) {
  return getButton(page, ENTRY_ROW_PATTERN).evaluateAll((rows) =>
    rows
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((row) => /\d+ \w+ \d{4}/.exec(row.ariaLabel ?? '')?.[0]),
  );
}

test('check 8, Filter and sort: 2024/March, oldest first, lists March in ascending order', async ({
  page,
}) => {
  // Tall enough to mount the whole month.
  await page.setViewportSize({ width: 390, height: 2200 });
  await openDiary(page, 'large');
  await getButton(page, 'Show simple list').click();

  await selectFilterOption(page, 'Year', '2024');
  await selectFilterOption(page, 'Month', 'March');
  await getButton(page, 'Sort, Newest first').click();

  await expect
    .poll(() => getListedDates(page))
    .toEqual(Array.from({ length: 31 }, (_, index) => `${index + 1} March 2024`));
});

test('check 9, Calendar: the 5th has a dot and opens its entry', async ({ page }) => {
  await openDiary(page, 'large');
  await getButton(page, 'Calendar').click();

  const day = getButton(page, / 5 January 2027, \d stars?$/);
  await expect(day.getByTestId('rating-dot')).toBeVisible();
  await day.click();

  await expect(page.getByRole('heading', { name: '5 January 2027' })).toBeVisible();
});

test('swipes Calendar to the previous month without opening a day', async ({ page }) => {
  await openDiary(page, 'demo');
  await getButton(page, 'Calendar').click();

  await getButton(page, / 11 January 2027/).hover();
  await page.mouse.down();
  await page.mouse.move(300, 355, { steps: 10 });
  await page.mouse.up();

  await expect(getButton(page, 'December 2026, choose a month')).toBeVisible();
});

test('scrolls through a full year with a bounded number of mounted rows', async ({ page }) => {
  await openDiary(page, 'large');
  await selectFilterOption(page, 'Year', '2025');
  const list = page.getByTestId('diary-list');

  await expect(async () => {
    await list.evaluate((element) => (element.scrollTop = element.scrollHeight));
    expect((await getListedDates(page)).at(-1)).toBe('1 January 2025');
  }).toPass({ intervals: [300], timeout: 60_000 });

  expect(await getButton(page, ENTRY_ROW_PATTERN).count()).toBeLessThan(40);
});

test('shows an entry saved while Diary was filtered to another year', async ({ page }) => {
  await openDiary(page, 'demo');
  await selectFilterOption(page, 'Year', '2026');

  await openTab(page, 'Write');
  await saveEntryText(page, 'I kept going.');
  await getButton(page, 'Back').click();
  await openTab(page, 'Diary');

  await expect(getButton(page, /21 January 2027, 1 star, I kept going/)).toBeInViewport();
  await expect(getButton(page, /20 January 2027/)).toBeInViewport();
});

test('keeps the scroll position after an entry is edited', async ({ page }) => {
  await openDiary(page, 'demo');
  await page.getByTestId('diary-list').evaluate((element) => (element.scrollTop = 1200));
  const row = getButton(page, / 11 January 2027/);
  await row.click();

  await getButton(page, 'Edit').click();
  await saveEntryText(page, 'I listened.');
  await getButton(page, 'Back').click();

  await expect(row).toHaveAccessibleName(/I listened\.$/);
  await expect(row).toBeInViewport();
});

test('searches every year without accents and opens a result', async ({ page }) => {
  await openDiary(page, 'large');
  await getButton(page, 'Search').click();

  await page.getByRole('searchbox').pressSequentially('CAFE');
  await expect(page.getByText('159 entries found')).toBeVisible();
  await expect(page.getByTestId('search-match').first()).toHaveText('café');

  await getButton(page, / 7 January 2027/).click();
  await expect(page.getByRole('heading', { name: '7 January 2027' })).toBeVisible();
});
