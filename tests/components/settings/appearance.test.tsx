import { screen } from '@testing-library/react-native';

import { BUNDLED_BACKGROUNDS } from '@/constants/backgrounds';
import { APPEARANCE_SETTING } from '@/services/settings/settingDefinitions';
import { readSetting } from '@/services/settings/settingsRepository';
import { useAppearanceStore } from '@/store/settingStores';

import { captureLoggedErrors } from '../../support/loggedErrors';
import { getEntryField, launchApp, renderApp } from '../../support/renderApp';

const PREVIEW_TEXT = 'I kept a promise to myself today.';

async function openAppearance() {
  const app = await renderApp();
  await app.press('Settings', 'tab');
  await app.press(/^Appearance/);
  return { ...app, choose: (name) => app.press(name, 'radio') };
}

function getOption(name) {
  return screen.getByRole('radio', { name });
}

it.each([
  ['Nunito', { fontFamily: 'Nunito_400Regular' }],
  ['Large', { fontSize: 21 }],
  ['Text colour, Teal', { color: '#0A6A69' }],
  ['Dark', { color: '#F4EEF2' }],
])('applies %s to the preview and to the editor at once', async (name, expectedStyle) => {
  const { choose, press } = await openAppearance();

  await choose(name);
  expect(screen.getByText(PREVIEW_TEXT)).toHaveStyle(expectedStyle);

  await press('Back');
  await press('Write', 'tab');
  expect(getEntryField()).toHaveStyle(expectedStyle);
});

it('applies the accent color to the preview', async () => {
  const { choose } = await openAppearance();

  await choose('Accent colour, Indigo');

  expect(screen.getByText('Preview')).toHaveStyle({ color: '#3A51BC' });
});

it('has the stored choice on screen when the splash screen hides after a restart', async () => {
  const { choose, kill, services } = await openAppearance();
  await choose('Caveat');
  kill();
  let fontAtSplashEnd;
  const hideSplashScreen = () =>
    (fontAtSplashEnd ??= useAppearanceStore.getState().value.fontFamily);

  await launchApp({ ...services, hideSplashScreen });

  expect(fontAtSplashEnd).toBe('Caveat');
  expect(getEntryField()).toHaveStyle({ fontFamily: 'Caveat_500Medium' });
});

it('stores each of the 6 bundled backgrounds', async () => {
  const { choose, database } = await openAppearance();
  const storedNames = [];

  for (const name of Object.keys(BUNDLED_BACKGROUNDS)) {
    await choose(name);
    storedNames.push((await readSetting(database, APPEARANCE_SETTING)).backgroundRef);
  }

  expect(storedNames).toEqual(['Sunrise', 'Meadow', 'Ocean', 'Blossom', 'Clouds', 'Forest']);
});

it('summarizes the choices in Settings', async () => {
  const { choose, press } = await openAppearance();

  await choose('Inter');
  await choose('None');
  await press('Back');

  expect(screen.getByText('Inter · None')).toBeVisible();
});

describe('a custom background', () => {
  it('is stored as a file, and the picked copy is released', async () => {
    const { choose, services, database } = await openAppearance();

    await choose('Photo');

    const { backgroundRef } = await readSetting(database, APPEARANCE_SETTING);
    expect(getOption('Photo')).toBeChecked();
    expect(await services.files.listFileNames('images')).toEqual([backgroundRef]);
    expect(services.imagePicker.releasedUris).toEqual(['file:///picked/photo.jpg']);
  });

  it.each(['Photo', 'Forest', 'None'])('is deleted when replaced by %s', async (name) => {
    const { choose, services } = await openAppearance();
    await choose('Photo');
    const [fileName] = await services.files.listFileNames('images');

    await choose(name);

    expect(await services.files.getFileSize('images', fileName)).toBeNull();
  });

  it('is kept when its replacement cannot be saved', async () => {
    captureLoggedErrors();
    const { choose, services } = await openAppearance();
    await choose('Photo');
    const fileNames = await services.files.listFileNames('images');
    services.sqlFaults.failsWrites = true;

    await choose('Photo');

    expect(await services.files.listFileNames('images')).toEqual(fileNames);
    expect(screen.getByText(/could not be saved/)).toBeVisible();
  });

  it('changes nothing when the picker is canceled', async () => {
    const { choose, services } = await openAppearance();
    services.imagePicker.nextUris = [];

    await choose('Photo');

    expect(getOption('Sunrise')).toBeChecked();
  });

  it('says when the photo cannot be read', async () => {
    captureLoggedErrors();
    const { choose, services } = await openAppearance();
    services.imageEncoder.unreadableUris.add('file:///picked/photo.jpg');

    await choose('Photo');

    expect(screen.getByText(/That photo could not be opened/)).toBeVisible();
    expect(getOption('Sunrise')).toBeChecked();
  });

  it('says when the phone is out of space', async () => {
    captureLoggedErrors();
    const { choose, services } = await openAppearance();
    services.files.isFull = true;

    await choose('Photo');

    expect(screen.getByText(/out of space/)).toBeVisible();
  });

  it('links to the system settings when photo access is denied', async () => {
    const { choose, press, services } = await openAppearance();
    services.imagePicker.isDenied = true;

    await choose('Photo');
    await press('Open settings');

    expect(services.system.openSettingsCallCount).toBe(1);
  });
});
