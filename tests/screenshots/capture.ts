import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots';
const LAYOUT_DELAY_MS = 500;

const VARIANTS = [
  { name: 'dark-320', colorScheme: 'dark', width: 320, height: 568, fontSize: 'M' },
  { name: 'light-320-L', colorScheme: 'light', width: 320, height: 568, fontSize: 'L' },
  { name: 'dark-390', colorScheme: 'dark', width: 390, height: 844, fontSize: 'M' },
  { name: 'light-390', colorScheme: 'light', width: 390, height: 844, fontSize: 'M' },
] as const;

type Variant = (typeof VARIANTS)[number];

async function applyVariant(page: Page, { colorScheme, width, height, fontSize }: Variant) {
  await page.emulateMedia({ colorScheme });
  // react-native-web drops a scheme change that coincides with a resize.
  await page.screenshot({ clip: { x: 0, y: 0, width: 1, height: 1 } });
  await page.setViewportSize({ width, height });
  await page.evaluate((size) => {
    window.preview.appearanceStore.setState(({ value }) => ({
      value: { ...value, fontSize: size },
    }));
  }, fontSize);
}

/** Lists the controls below 44 pt. A row of seven days may be 36 wide. */
function listSmallTargets(page: Page) {
  return page
    .locator('#phone')
    .locator('[role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], input')
    .evaluateAll((controls: HTMLElement[]) =>
      controls
        .filter(({ offsetWidth, offsetHeight, ariaLabel }) => {
          const minWidth = /^[A-Z][a-z]+day\b/.test(ariaLabel ?? '') ? 36 : 44;
          return offsetWidth > 0 && (offsetWidth < minWidth || offsetHeight < 44);
        })
        .map((control) => `${control.ariaLabel}: ${control.offsetWidth} x ${control.offsetHeight}`),
    );
}

/**
 * Saves the current state in every variant and ends in light at 390 x 844. For a state that times
 * out, `showState` recreates it in each variant.
 */
export async function captureScreenshots(
  page: Page,
  name: string,
  showState?: () => Promise<unknown>,
) {
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await showState?.();
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${variant.name}.png` });
    expect.soft(await listSmallTargets(page), `${name}.${variant.name}`).toEqual([]);
  }
}
