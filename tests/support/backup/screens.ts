import { setTimeout as sleep } from 'node:timers/promises';

import { act, screen } from '@testing-library/react-native';

import { DEVICE_SETTING } from '@/services/settings/settingDefinitions';
import { updateSetting } from '@/services/settings/settingsRepository';

import { advanceTime, launchApp, type TestApp } from '../renderApp';
import { waitForImageDeletion } from '../testServices';
import { createBackedUpPhone } from './phones';

const POLL_INTERVAL_MS = 10;
const MAX_POLL_COUNT = 3000;

/**
 * Retries `assertion` in real time. `findBy` would advance the fake clock instead, and so time out
 * requests that are still on their way.
 */
export async function waitUntil<Result>(assertion: () => Result | Promise<Result>) {
  for (let pollCount = 1; ; pollCount += 1) {
    await act(() => sleep(POLL_INTERVAL_MS));
    await advanceTime();
    try {
      return await assertion();
    } catch (error) {
      if (pollCount === MAX_POLL_COUNT) throw error;
    }
  }
}

export function waitForText(text: string | RegExp) {
  return waitUntil(() => screen.getByText(text));
}

/** Launches a phone whose `entries` are backed up. */
export async function renderBackedUpApp(services, entries, prepare?) {
  const { phone, credentials } = await createBackedUpPhone(services, entries);
  await updateSetting(phone.storage.database, DEVICE_SETTING, { onboarded: true });
  await prepare?.(phone, credentials);
  await waitForImageDeletion(phone.storage);
  return { app: await launchApp(services), credentials };
}

export async function openBackup(app: TestApp) {
  await app.press('Settings', 'tab');
  await app.press(/^Backup, /);
}

export async function openRestore(app: TestApp) {
  await app.press('Settings', 'tab');
  await app.press('Restore');
}

export async function submitCredentials(app: TestApp, { backupId, passphrase }) {
  await app.user.paste(screen.getByLabelText('Backup ID'), backupId);
  await app.user.paste(screen.getByLabelText('Passphrase'), passphrase);
  await app.press('Restore');
}
