import { test as base, expect, type Page } from '@playwright/test';

import { TODAY } from '../../support/builders';

export { expect };

/** Fails a test that logs an error or a warning not matched by `expectedConsoleMessages`. */
export const test = base.extend<{ expectedConsoleMessages: RegExp[] }>({
  expectedConsoleMessages: [
    async ({ page }, runTest) => {
      const expectedPatterns = [...LIBRARY_WARNINGS];
      const messages: string[] = [];
      page.on('pageerror', (error) => messages.push(error.message));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) messages.push(message.text());
      });
      await runTest(expectedPatterns);
      expect(
        messages.filter((text) => !expectedPatterns.some((pattern) => pattern.test(text))),
      ).toEqual([]);
    },
    { auto: true },
  ],
});

// react-native-web logs this for props that React Navigation and the sheet library pass.
const LIBRARY_WARNINGS = [/props\.pointerEvents is deprecated/];

/** Opens the preview on `TODAY` at 20:14. The empty seed stays on Welcome. */
export async function openPreview(page: Page, seedName: 'empty' | 'demo' | 'large') {
  await page.clock.install({ time: new Date(`${TODAY}T20:14:00Z`) });
  await page.goto(`/?seed=${seedName}&insets`);
  await getButton(page, seedName === 'empty' ? 'Start writing' : 'Save').waitFor({
    timeout: 60_000,
  });
}

/** Opens Write in an empty diary. */
export async function openEmptyEditor(page: Page) {
  await openPreview(page, 'empty');
  await getButton(page, 'Start writing').click();
  await expect(getEntryField(page)).toBeEditable();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getEntryField(page: Page) {
  return page.getByRole('textbox', { name: 'Entry text' });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Changes the editor's date through the picker. */
export async function chooseDate(page: Page, date: string) {
  await getButton(page, /^Date, /).click();
  await page.getByLabel('Day', { exact: true }).fill(date);
  await getButton(page, 'Done').click();
}

/** Types `text` into the open editor, saves it and waits for Entry Detail. */
export async function saveEntryText(page: Page, text: string) {
  await getEntryField(page).fill(text);
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit').waitFor();
}

/** Adds the files at `paths` to the open editor through the library picker. */
export async function addPhotos(page: Page, paths: string[]) {
  await getButton(page, 'Image').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles(paths);
}
