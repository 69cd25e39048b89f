import { chromium, type FullConfig } from '@playwright/test';

const BUNDLE_TIMEOUT_MS = 600_000;

/** Metro bundles on the first request. Loading the app once keeps that out of the tests' timeouts. */
export default async function buildPreviewBundle(config: FullConfig) {
  const { baseURL, launchOptions } = config.projects[0]!.use;
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  await page.goto(baseURL!, { timeout: BUNDLE_TIMEOUT_MS });
  await page.getByRole('button', { name: 'Start writing' }).waitFor({ timeout: 120_000 });
  await browser.close();
}
