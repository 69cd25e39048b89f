import type { Page } from '@playwright/test';

import {
  addPhotos,
  expect,
  getButton,
  openEmptyEditor,
  saveEntryText,
  test,
} from './support/preview';

async function dragMouse(page: Page, deltaX: number, deltaY: number) {
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(300 + deltaX, 400 + deltaY, { steps: 20 });
  await page.mouse.up();
}

async function getPhotoWidth(page: Page) {
  return (await page.getByRole('img', { name: 'Photo 1' }).boundingBox())?.width;
}

test.beforeEach(async ({ page }) => {
  await openEmptyEditor(page);
  await addPhotos(page, ['assets/icon.png', 'assets/splash-light.png']);
  await saveEntryText(page, 'I took two photos.');
  await getButton(page, 'Photo 1 of 2').click();
  await page.getByRole('img', { name: 'Photo 1' }).waitFor();
});

test('shows the next photo after a swipe left', async ({ page }) => {
  await dragMouse(page, -250, 0);

  await expect(page.getByText('2 of 2')).toBeVisible();
});

test('closes after a swipe down', async ({ page }) => {
  await dragMouse(page, 0, 300);

  await expect(page.getByRole('dialog', { name: 'Photo viewer' })).toBeHidden();
});

test('zooms to 2.5x after a double tap', async ({ page }) => {
  await page.mouse.dblclick(195, 420, { delay: 40 });

  await expect.poll(() => getPhotoWidth(page)).toBe(975);
});

test('zooms in after a pinch', async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  const getTouchPoints = (distance: number) => [
    { id: 0, x: 195 - distance, y: 420 },
    { id: 1, x: 195 + distance, y: 420 },
  ];

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(30),
  });
  for (let distance = 40; distance <= 160; distance += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(distance),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(() => getPhotoWidth(page)).toBeGreaterThan(600);
});
