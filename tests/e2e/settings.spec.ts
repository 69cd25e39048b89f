import { expect, getButton, getEntryField, openPreview, openTab, test } from './support/preview';

test.beforeEach(async ({ page }) => {
  await openPreview(page, 'demo');
  await openTab(page, 'Settings');
});

test('keeps the preview in view while the last section is chosen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await getButton(page, 'Appearance').click();

  await page.getByRole('radio', { name: 'Dark', exact: true }).click();

  await expect(page.getByText('I kept a promise to myself today.')).toBeInViewport({ ratio: 1 });
});

test('keeps the chosen font after a reload', async ({ page }) => {
  await getButton(page, 'Appearance').click();
  await page.getByRole('radio', { name: 'Caveat' }).click();
  await page.waitForTimeout(1000);

  await page.reload();

  await expect(getEntryField(page)).toHaveCSS('font-family', /Caveat/);
});

test('schedules reminders at the time chosen in the picker', async ({ page }) => {
  await page.getByRole('switch', { name: 'Reminders' }).click();
  await getButton(page, /^Time, /).click();
  await page.getByLabel('Time of day').fill('07:30');

  await getButton(page, 'Done').click();

  await expect(page.getByText('Next: tomorrow at 07:30')).toBeVisible();
});

test('applies the accent color to charts that were already on screen', async ({ page }) => {
  const countShapes = (color: string) =>
    page.locator(`svg [stroke="${color}" i], svg [fill="${color}" i]`).count();
  await openTab(page, 'Stats');
  await expect.poll(() => countShapes('#B5341C')).toBeGreaterThan(0);
  await openTab(page, 'Settings');
  await getButton(page, 'Appearance').click();

  await page.getByRole('radio', { name: 'Accent colour, Teal' }).click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Stats');

  await expect.poll(() => countShapes('#0A6A69')).toBeGreaterThan(0);
  expect(await countShapes('#B5341C')).toBe(0);
});
