import type { Page } from '@playwright/test';

import { expect, getButton, openPreview, openTab, test } from '../e2e/support/preview';
import { captureScreenshots } from './capture';

const BUNDLED_NAMES = ['Sunrise', 'Meadow', 'Ocean', 'Blossom', 'Clouds', 'Forest'];
const PHOTO_COLORS = {
  black: ['#000000', '#000000'],
  white: ['#FFFFFF', '#FFFFFF'],
  vivid: ['#0057D9', '#FFB000'],
};

function getOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

function getSwitch(page: Page, name: string) {
  return page.getByRole('switch', { name });
}

async function openSettings(page: Page) {
  await openPreview(page, 'demo');
  await openTab(page, 'Settings');
}

/** Picks a photo of a disc in `discColor` on `fillColor`. */
async function pickPhoto(page: Page, colors: string[]) {
  const dataUrl = await page.evaluate(([fillColor, discColor]) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 600, height: 900 });
    const context = canvas.getContext('2d');
    context.fillStyle = fillColor;
    context.fillRect(0, 0, 600, 900);
    context.fillStyle = discColor;
    context.arc(380, 480, 260, 0, 2 * Math.PI);
    context.fill();
    return canvas.toDataURL();
  }, colors);
  const fileChooser = page.waitForEvent('filechooser');
  await getOption(page, 'Photo').click();
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await expect(getOption(page, 'Photo')).toBeEnabled();
}

test('settings', async ({ page }) => {
  await openSettings(page);
  await captureScreenshots(page, 'settings');
  await getSwitch(page, 'Reminders').click();
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await captureScreenshots(page, 'settings-reminders');
  await getButton(page, /^Time, /).click();
  await captureScreenshots(page, 'settings-time');
  await getButton(page, 'Close').click();
  await getButton(page, 'About and privacy').click();
  await captureScreenshots(page, 'about');
  await captureScreenshots(page, 'about-end', () =>
    page.getByText(/Ionicons/).scrollIntoViewIfNeeded(),
  );
});

test('notifications denied', async ({ page }) => {
  await openSettings(page);
  await page.evaluate(() => (window.preview.services.notificationScheduler.permission = 'denied'));
  await getSwitch(page, 'Reminders').click();
  await captureScreenshots(page, 'settings-denied');
});

test('app lock', async ({ page }) => {
  const setResult = (result) =>
    page.evaluate((value) => (window.preview.services.authentication.nextResult = value), result);
  const setVisibility = (state) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);

  await openSettings(page);
  await setResult('noPasscode');
  await getSwitch(page, 'App lock').click();
  await captureScreenshots(page, 'lock-no-passcode');
  await getButton(page, 'OK').click();
  await setResult('success');
  await getSwitch(page, 'App lock').click();
  await expect(getSwitch(page, 'App lock')).toBeChecked();
  await setResult('canceled');
  await setVisibility('hidden');
  await captureScreenshots(page, 'lock-cover');
  await page.clock.fastForward(60_000);
  await setVisibility('visible');
  await captureScreenshots(page, 'lock');
  await setResult('failed');
  await getButton(page, 'Unlock').click();
  await captureScreenshots(page, 'lock-failed');
});

test('appearance', async ({ page }) => {
  await openSettings(page);
  await getButton(page, /^Appearance/).click();
  await captureScreenshots(page, 'appearance');
  await getOption(page, 'Caveat').click();
  await pickPhoto(page, PHOTO_COLORS.vivid);
  await captureScreenshots(page, 'appearance-photo');
  await getOption(page, 'Forest').click();
  await getOption(page, 'Accent colour, Teal').click();
  await getOption(page, 'Text colour, Cocoa').click();
  await captureScreenshots(page, 'appearance-end', () =>
    getOption(page, 'System').scrollIntoViewIfNeeded(),
  );
});

test('backgrounds', async ({ page }) => {
  await openSettings(page);
  for (const name of [...BUNDLED_NAMES, 'None', ...Object.keys(PHOTO_COLORS)]) {
    await openTab(page, 'Settings');
    await getButton(page, /^Appearance/).click();
    if (name in PHOTO_COLORS) await pickPhoto(page, PHOTO_COLORS[name]);
    else await getOption(page, name).click();
    await getButton(page, 'Back').click();
    for (const tabName of ['Write', 'Diary']) {
      await openTab(page, tabName);
      await captureScreenshots(page, `background-${name}-${tabName}`.toLowerCase());
    }
  }
});
