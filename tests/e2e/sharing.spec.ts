import type { Page } from '@playwright/test';

import { expect, getButton, openEmptyEditor, saveEntryText, test } from './support/preview';
import { confirmShare, openDemoShareSheet, toggleSwitch } from './support/sharing';

function measureImage(page: Page, uri: string) {
  return page.evaluate(async (imageUri) => {
    const { width, height } = await createImageBitmap(await (await fetch(imageUri)).blob());
    return { width, height };
  }, uri);
}

test('shares the previewed text with the first photo', async ({ page }) => {
  await openDemoShareSheet(page);
  await toggleSwitch(page, 'Include photo');
  const previewText = await page.getByTestId('share-preview').textContent();

  const share = await confirmShare(page);

  expect(share.message).toBe(previewText);
  expect(await measureImage(page, share.imageUri)).toEqual({ width: 800, height: 700 });
});

for (const [name, text] of [
  ['Latin text', 'I did well today. '.repeat(278).slice(0, 5000)],
  ['Japanese text', '今日はよく頑張った。'.repeat(500)],
  ['one-letter lines', 'a\n'.repeat(2500)],
]) {
  test(`captures the whole card of 5,000 characters of ${name} in under 4,000 pt`, async ({
    page,
  }) => {
    await openEmptyEditor(page);
    await saveEntryText(page, text);
    await getButton(page, 'Share').click();
    await toggleSwitch(page, 'Share as a card');
    const card = await page.getByTestId('share-card').boundingBox();

    const image = await measureImage(page, (await confirmShare(page)).imageUri);

    expect(image.height / image.width).toBeCloseTo(card.height / card.width, 1);
    expect(card.height).toBeLessThan(4000);
  });
}
