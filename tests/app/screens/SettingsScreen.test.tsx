import { screen } from '@testing-library/react-native';

import appConfig from '@/app.json';
import { LIST_SETTING } from '@/services/settings/settingDefinitions';
import { readSetting } from '@/services/settings/settingsRepository';

import { renderApp } from '../../support/renderApp';

async function openSettings() {
  const app = await renderApp();
  await app.press('Settings', 'tab');
  return app;
}

it('shows the rating thresholds', async () => {
  await openSettings();

  for (const label of ['1–49 words', '50–149 words', '150+ words']) {
    expect(screen.getByText(label)).toBeVisible();
  }
});

it('stores the "On this day" switch', async () => {
  const { press, database } = await openSettings();

  await press('On this day', 'switch');

  expect((await readSetting(database, LIST_SETTING)).showsOnThisDay).toBe(false);
});

it('opens About with the version from app.json', async () => {
  const { press } = await openSettings();

  await press('About and privacy');

  expect(screen.getByText(`Version ${appConfig.expo.version}`)).toBeVisible();
});
