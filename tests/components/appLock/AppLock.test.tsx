import { act, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { DEVICE_SETTING } from '@/services/settings/settingDefinitions';
import { readSetting, updateSetting } from '@/services/settings/settingsRepository';

import { setAppState } from '../../support/appState';
import { buildEntry } from '../../support/builders';
import { advanceTime, getEntryField, renderApp } from '../../support/renderApp';
import { createTestServices } from '../../support/testServices';

const LOCK_TITLE = 'Your diary is locked';

/** Launches with app lock on. The first prompt ends with `launchResult`; later ones are canceled. */
async function renderWithAppLock(launchResult = 'success') {
  const services = createTestServices();
  services.authentication.nextResult = launchResult;
  const app = await renderApp({
    services,
    entries: [buildEntry({ text: 'A private thought.' })],
    prepare: ({ database }) => updateSetting(database, DEVICE_SETTING, { isAppLockEnabled: true }),
  });
  services.authentication.nextResult = 'canceled';
  return app;
}

async function leaveApp(durationMs, appState = 'background') {
  await setAppState(appState);
  await advanceTime(durationMs);
  await setAppState('active');
  await advanceTime();
}

async function unlockApp({ services, press }) {
  services.authentication.nextResult = 'success';
  await press('Unlock');
}

function listReachableButtons() {
  return screen.queryAllByRole('button').map((button) => button.props.accessibilityLabel);
}

describe('the switch', () => {
  async function pressSwitch({ services, press }, result) {
    services.authentication.nextResult = result;
    await press('Settings', 'tab');
    await press('App lock', 'switch');
  }

  it('is off by default, and the app then never locks', async () => {
    const { services } = await renderApp();

    await leaveApp(120_000);

    expect(getEntryField()).toBeVisible();
    expect(services.authentication.promptMessages).toEqual([]);
    expect(services.screenPrivacy.isEnabled).toBe(false);
  });

  it('turns on after authentication, with app switcher protection', async () => {
    const app = await renderApp();

    await pressSwitch(app, 'success');

    expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
    expect(app.services.authentication.promptMessages).toEqual(['Turn on app lock']);
    expect(app.services.screenPrivacy.isEnabled).toBe(true);
  });

  it('stays off and explains when the phone has no passcode', async () => {
    const app = await renderApp();

    await pressSwitch(app, 'noPasscode');

    expect(screen.getByText('Set a passcode first')).toBeVisible();
    expect((await readSetting(app.database, DEVICE_SETTING)).isAppLockEnabled).toBe(false);
  });

  it.each(['canceled', 'failed'])('stays on when authentication is %s', async (result) => {
    await pressSwitch(await renderWithAppLock(), result);

    expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
  });

  it('turns off after authentication, with app switcher protection', async () => {
    const app = await renderWithAppLock();

    await pressSwitch(app, 'success');

    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
    expect(app.services.screenPrivacy.isEnabled).toBe(false);
  });
});

describe('at launch', () => {
  it('prompts once and opens the diary', async () => {
    const { services } = await renderWithAppLock();

    expect(services.authentication.promptMessages).toEqual(['Unlock your diary']);
    expect(getEntryField()).toHaveDisplayValue('A private thought.');
  });

  it('exposes nothing but Unlock when the prompt is canceled', async () => {
    await renderWithAppLock('canceled');

    expect(listReachableButtons()).toEqual(['Unlock']);
    expect(screen.queryByLabelText('Entry text')).toBeNull();
  });

  it('says when authentication failed', async () => {
    await renderWithAppLock('failed');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not confirm it is you/);
  });

  it('opens the diary and turns app lock off when the passcode was removed', async () => {
    const { press, database } = await renderWithAppLock('noPasscode');

    expect(screen.getByText('App lock is now off')).toBeVisible();
    await press('OK');

    expect(getEntryField()).toBeVisible();
    expect((await readSetting(database, DEVICE_SETTING)).isAppLockEnabled).toBe(false);
  });
});

describe('away from the app', () => {
  it.each(['inactive', 'background'])('covers the diary while %s', async (appState) => {
    await renderWithAppLock();

    await setAppState(appState);

    expect(screen.queryByLabelText('Entry text')).toBeNull();
  });

  it('stays unlocked after 59 s in the background', async () => {
    await renderWithAppLock();

    await leaveApp(59_000);

    expect(getEntryField()).toBeVisible();
  });

  it('locks and prompts after 60 s in the background', async () => {
    const { services } = await renderWithAppLock();

    await leaveApp(60_000);

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
    expect(services.authentication.promptMessages).toHaveLength(2);
  });

  it('stays unlocked after a long system prompt', async () => {
    await renderWithAppLock();

    await leaveApp(120_000, 'inactive');

    expect(getEntryField()).toBeVisible();
  });

  it('stays locked without a new prompt after a short absence', async () => {
    const { services } = await renderWithAppLock('canceled');

    await leaveApp(5000);

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
    expect(services.authentication.promptMessages).toHaveLength(1);
  });

  it('does not lock again after a slow passcode screen that backgrounds the app', async () => {
    const { services, press } = await renderWithAppLock('canceled');
    let finishPrompt;
    services.authentication.authenticate = () => new Promise((resolve) => (finishPrompt = resolve));
    await press('Unlock');
    await setAppState('background');
    await advanceTime(90_000);

    await act(async () => finishPrompt('success'));
    await setAppState('active');

    expect(getEntryField()).toBeVisible();
  });
});

describe('locking', () => {
  it('hides an open dialog, and shows it again after unlocking', async () => {
    const app = await renderWithAppLock();
    await app.user.paste(getEntryField(), 'Not saved yet.');
    await app.press('Diary', 'tab');

    await leaveApp(60_000);
    expect(listReachableButtons()).toEqual(['Unlock']);

    await unlockApp(app);
    expect(screen.getByText('Discard changes?')).toBeVisible();
  });

  it('keeps the draft', async () => {
    const app = await renderWithAppLock();
    await app.user.paste(getEntryField(), 'Not saved yet.');

    await leaveApp(60_000);
    await unlockApp(app);

    expect(getEntryField()).toHaveDisplayValue('Not saved yet.');
  });

  it('dismisses the keyboard', async () => {
    await renderWithAppLock();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await leaveApp(60_000);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('leaves no dictation running', async () => {
    const { press, services } = await renderWithAppLock();
    await press('Mic');
    expect(services.dictation.isListening).toBe(true);

    await setAppState('background');

    expect(services.dictation.isListening).toBe(false);
  });

  it('hides an open sheet', async () => {
    const { press } = await renderWithAppLock();
    await press('Samples');

    await leaveApp(60_000);

    expect(listReachableButtons()).toEqual(['Unlock']);
  });

  it('closes the app on Android back instead of navigating the hidden screens', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);
    await renderWithAppLock('canceled');

    // The latest listener receives the event first.
    addListener.mock.lastCall[1]();

    expect(exitApp).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
  });

  it('is not bypassed by a tapped reminder', async () => {
    const { services } = await renderWithAppLock('canceled');

    act(() => services.notificationScheduler.tapNotification(new Date()));
    await advanceTime();

    expect(listReachableButtons()).toEqual(['Unlock']);
  });
});
