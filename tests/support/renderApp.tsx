import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import type { SqlConnection } from '@/services/database/sqlConnection';
import type { DiaryStorage } from '@/services/diaryStorage';
import { DEVICE_SETTING } from '@/services/settings/settingDefinitions';
import { updateSetting } from '@/services/settings/settingsRepository';
import type { Entry } from '@/types/entry';

import { resetStores } from './storeRegistry';
import { createTestServices, createTestStorage, type TestServices } from './testServices';

export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Advances the fake clock and lets the resulting queries and renders finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the app on the data that `services` already holds. */
export async function launchApp(services: TestServices) {
  resetStores();
  let isRunning = true;
  let connection: SqlConnection;
  // A killed process writes nothing more, not even from effect cleanups.
  const runWhileAlive = <Result,>(operation: () => Promise<Result>) =>
    isRunning ? operation() : new Promise<Result>(() => {});
  const openSqlConnection = async (): Promise<SqlConnection> => {
    connection = await services.openSqlConnection();
    return {
      ...connection,
      query: (sql, parameters) => runWhileAlive(() => connection.query(sql, parameters)),
      executeScript: (sql) => runWhileAlive(() => connection.executeScript(sql)),
    };
  };
  const { unmount } = render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={{ ...services, openSqlConnection }} />
    </SafeAreaProvider>,
  );
  await advanceTime();
  await advanceTime();

  const user = userEvent.setup({ advanceTimers: (durationMs) => advanceTime(durationMs) });
  const kill = () => {
    isRunning = false;
    unmount();
    jest.clearAllTimers();
  };
  return {
    user,
    services,
    /** For assertions on stored rows. */
    database: { query: (sql, parameters) => connection.query(sql, parameters) } as Pick<
      SqlConnection,
      'query'
    >,
    /** Presses the control with this accessible name and lets the result render. */
    async press(name: string | RegExp, role = 'button') {
      await user.press(await screen.findByRole(role === 'tab' ? TAB_ROLE : role, { name }));
      await advanceTime();
    },
    kill,
    /** Kills the app without warning and launches it again. */
    restart() {
      kill();
      return launchApp(services);
    },
  };
}

interface RenderOptions {
  entries?: Entry[];
  isOnboarded?: boolean;
  services?: TestServices;
  /** Stores further data before the launch. */
  prepare?: (storage: DiaryStorage) => Promise<unknown>;
}

export async function renderApp({
  entries = [],
  isOnboarded = true,
  services = createTestServices(),
  prepare,
}: RenderOptions = {}) {
  const storage = await createTestStorage(entries, services);
  await updateSetting(storage.database, DEVICE_SETTING, { onboarded: isOnboarded });
  await prepare?.(storage);
  return launchApp(services);
}

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

export function getEntryField() {
  return screen.getByLabelText('Entry text');
}

/** Types `text` into the open editor, saves it and continues to Entry Detail. */
export async function saveEntryText(app: TestApp, text: string) {
  await app.user.paste(getEntryField(), text);
  await app.press('Save');
  await app.press('Continue');
}
