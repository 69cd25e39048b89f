import { fireEvent } from '@testing-library/react-native';

import { backUpDiary } from '@/services/backup/uploadBackup';
import { ALL_DATES, listEntries } from '@/services/entries/entryRepository';

import { setAppState } from '../support/appState';
import { openPhone } from '../support/backup/phones';
import { renderBackedUpApp, submitCredentials, waitForText } from '../support/backup/screens';
import { setUpBackupServer } from '../support/backup/serverProcess';
import { buildEntry } from '../support/builders';
import { addPhotos } from '../support/editorActions';
import { captureLoggedErrors } from '../support/loggedErrors';
import { advanceTime, getEntryField, renderApp, type TestApp } from '../support/renderApp';
import { setTimeZone } from '../support/timeZone';

const server = setUpBackupServer();

type Interruption = (app: TestApp) => Promise<TestApp | void>;

// Each happens between typing and Save. The days of the month cycle through them.
const INTERRUPTIONS: Interruption[] = [
  async function killApp(app) {
    await advanceTime(1000);
    return app.restart();
  },
  async function passMidnight() {
    await advanceTime(20 * 60_000);
  },
  async function fillDisk({ services, press }) {
    services.sqlFaults.failsWrites = true;
    await press('Save');
    await press('OK');
    services.sqlFaults.failsWrites = false;
  },
  async function revokePermissions({ services, press }) {
    services.dictation.errorReason = 'denied';
    services.notificationScheduler.permission = 'denied';
    await press('Mic');
  },
  async function addPhotoAndKillApp(app) {
    await addPhotos(app);
    await setAppState('background');
    await setAppState('active');
    return app.restart();
  },
  async function flyEast() {
    await setAppState('background');
    setTimeZone('Pacific/Auckland');
    await setAppState('active');
  },
  async function flyWest() {
    await setAppState('background');
    setTimeZone('America/Los_Angeles');
    await setAppState('active');
  },
];

const MARCH_DATES = Array.from(
  { length: 31 },
  (_, index) => `2027-03-${String(index + 1).padStart(2, '0')}`,
);

async function writeEntryLateOn(app: TestApp, date: string, interrupt: Interruption) {
  await setAppState('background');
  jest.setSystemTime(new Date(`${date}T23:50`));
  await setAppState('active');
  await advanceTime();
  fireEvent.changeText(getEntryField(), `Written on ${date}.`);
  const runningApp = (await interrupt(app)) ?? app;
  for (const name of ['Save', 'Continue', 'Back']) await runningApp.press(name);
  return runningApp;
}

it('moves every entry of an interrupted month to a new phone under its own date', async () => {
  captureLoggedErrors();
  const services = server.createServices();
  // Keeps automatic backup, which runs in real time, out of the fake clock's jumps.
  services.network.setStatus({ isMetered: true });
  const firstEntry = buildEntry({ text: 'Written on 2027-01-21.' });
  const { app: launchedApp, credentials } = await renderBackedUpApp(services, [firstEntry]);
  let app = launchedApp;
  for (const [index, date] of MARCH_DATES.entries()) {
    app = await writeEntryLateOn(app, date, INTERRUPTIONS[index % INTERRUPTIONS.length]!);
  }
  app.kill();
  await backUpDiary(await openPhone(services));

  const newApp = await renderApp({ services: server.createServices(), isOnboarded: false });
  await newApp.press('Restore a backup');
  await submitCredentials(newApp, credentials);
  await waitForText('Replace all current entries?');
  await newApp.press('Replace');
  await waitForText('Your diary is back');

  const entries = await listEntries(newApp.database, ALL_DATES);
  expect(entries.map(({ date, text }) => [date, text])).toEqual(
    ['2027-01-21', ...MARCH_DATES].map((date) => [date, `Written on ${date}.`]),
  );
  expect(await newApp.services.files.listFileNames('images')).toHaveLength(4);
});
