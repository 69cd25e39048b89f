import { act, fireEvent, screen } from '@testing-library/react-native';

import { insertEntries } from '@/services/entries/entryRepository';
import { REMINDER_SETTING } from '@/services/settings/settingDefinitions';
import { readSetting, updateSetting, writeSetting } from '@/services/settings/settingsRepository';
import { notifyEntriesChanged } from '@/store/entryChangeStore';
import { useReminderStore } from '@/store/settingStores';
import { DEFAULT_REMINDER_SETTINGS } from '@/types/reminders';

import { setAppState } from '../../support/appState';
import { buildEntry } from '../../support/builders';
import { captureLoggedErrors } from '../../support/loggedErrors';
import { advanceTime, getEntryField, renderApp, saveEntryText } from '../../support/renderApp';
import { SimulatedNotificationScheduler } from '../../support/SimulatedNotificationScheduler';
import { createTestServices } from '../../support/testServices';

const DENIED_MESSAGE = /Reminders need notifications/;

async function renderPhone({ settings = {}, permission = 'granted', entries = [] } = {}) {
  const scheduler = new SimulatedNotificationScheduler();
  scheduler.permission = permission;
  const app = await renderApp({
    entries,
    services: { ...createTestServices(), notificationScheduler: scheduler },
    prepare: ({ database }) => updateSetting(database, REMINDER_SETTING, settings),
  });
  return { ...app, scheduler };
}

async function openSettings(options) {
  const app = await renderPhone(options);
  await app.press('Settings', 'tab');
  return app;
}

function getReminderSwitch() {
  return screen.getByRole('switch', { name: 'Reminders' });
}

function listPendingTriggers(scheduler) {
  return [...scheduler.pendingRequests.values()].map((request) => request.trigger);
}

function listDeliveriesUntil(scheduler, date) {
  scheduler.advanceTo(new Date(`${date}T23:59`));
  return scheduler.listDeliveryDates();
}

describe('the switch', () => {
  it('asks for no permission before it is turned on', async () => {
    const { scheduler } = await openSettings({ permission: 'undetermined' });

    expect(getReminderSwitch()).not.toBeChecked();
    expect(scheduler.calls).toEqual([]);
  });

  it('asks for permission, schedules every weekday and stores the IDs', async () => {
    const { press, scheduler, database } = await openSettings({ permission: 'undetermined' });

    await press('Reminders', 'switch');

    expect(getReminderSwitch()).toBeChecked();
    expect(scheduler.pendingRequests.size).toBe(7);
    expect(await readSetting(database, REMINDER_SETTING)).toMatchObject({
      enabled: true,
      scheduledIds: [...scheduler.pendingRequests.keys()],
    });
  });

  it('reverts with a message and a link to settings when permission is denied', async () => {
    const { press, scheduler, services } = await openSettings({ permission: 'undetermined' });
    scheduler.promptAnswer = 'denied';

    await press('Reminders', 'switch');
    await press('Open settings');

    expect(getReminderSwitch()).not.toBeChecked();
    expect(screen.getByText(DENIED_MESSAGE)).toBeVisible();
    expect(services.system.openSettingsCallCount).toBe(1);
    expect(scheduler.pendingRequests.size).toBe(0);
  });

  it('cancels every request when turned off', async () => {
    const { press, scheduler } = await openSettings({
      settings: { enabled: true },
      entries: [buildEntry()],
    });

    await press('Reminders', 'switch');

    expect(scheduler.pendingRequests.size).toBe(0);
  });
});

describe('the schedule', () => {
  it('uses the picked time', async () => {
    const { press, scheduler, services } = await openSettings({
      settings: { enabled: true, weekdays: [5] },
    });
    services.dateTimePicker.nextValue = new Date('2027-01-21T07:05');

    await press('Time, 21:00');

    expect(listPendingTriggers(scheduler)).toEqual([{ kind: 'weekly', weekday: 5, time: '07:05' }]);
    expect(screen.getByText('Next: tomorrow at 07:05')).toBeVisible();
  });

  it('keeps the last weekday selected', async () => {
    const { press } = await openSettings({ settings: { enabled: true, weekdays: [5] } });

    await press('Friday', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Friday' })).toBeChecked();
    expect(screen.getByText(/Keep at least one day/)).toBeVisible();
  });

  it('advances the next reminder when its time passes', async () => {
    await openSettings({ settings: { enabled: true, time: '20:15' } });
    expect(screen.getByText('Next: today at 20:15')).toBeVisible();

    await advanceTime(60_000);

    expect(screen.getByText('Next: tomorrow at 20:15')).toBeVisible();
  });

  it('leaves no stale trigger after changes made while a slow scheduler is busy', async () => {
    const { scheduler } = await openSettings({
      settings: { enabled: true, weekdays: [1] },
      entries: [buildEntry()],
    });
    const schedule = scheduler.schedule.bind(scheduler);
    scheduler.schedule = async (request) => {
      await new Promise((resolve) => setTimeout(resolve, 20));
      await schedule(request);
    };

    for (const name of ['Thursday', 'Friday', 'Monday', 'Thursday', 'Sunday', 'Friday']) {
      fireEvent.press(screen.getByRole('checkbox', { name }));
      await advanceTime(30);
    }
    await advanceTime(3000);

    expect(listPendingTriggers(scheduler)).toEqual([{ kind: 'weekly', weekday: 7, time: '21:00' }]);
  });

  it('offers Retry when scheduling fails', async () => {
    captureLoggedErrors();
    const { press, scheduler } = await openSettings();
    scheduler.failsScheduling = true;
    await press('Reminders', 'switch');
    scheduler.failsScheduling = false;

    await press('Retry');

    expect(scheduler.pendingRequests.size).toBe(7);
    expect(screen.queryByText(/could not be set up/)).toBeNull();
  });
});

describe("today's entry", () => {
  it("skips only today's reminder when it is saved", async () => {
    const app = await renderPhone({ settings: { enabled: true, weekdays: [4, 5] } });

    await saveEntryText(app, 'I asked for help.');

    expect(listDeliveriesUntil(app.scheduler, '2027-01-28')).toEqual(['2027-01-22', '2027-01-28']);
  });

  it('reschedules the reminder when it is deleted', async () => {
    const app = await renderPhone({ settings: { enabled: true } });
    await saveEntryText(app, 'I asked for help.');

    await app.press('Delete');
    await app.press('Delete');

    expect(listDeliveriesUntil(app.scheduler, '2027-01-21')).toEqual(['2027-01-21']);
  });

  it("skips today's reminder when it is imported", async () => {
    const { database, scheduler } = await renderPhone({ settings: { enabled: true } });

    await insertEntries(database, [buildEntry()]);
    act(() => notifyEntriesChanged());
    await advanceTime();

    expect(listDeliveriesUntil(scheduler, '2027-01-22')).toEqual(['2027-01-22']);
  });
});

describe('permission', () => {
  it('shows that it was revoked in the system settings', async () => {
    const { scheduler } = await openSettings({ settings: { enabled: true } });

    scheduler.permission = 'denied';
    await setAppState('active');
    await advanceTime();

    expect(screen.getByText(DENIED_MESSAGE)).toBeVisible();
    expect(screen.queryByText(/^Next:/)).toBeNull();
  });

  it('resumes the reminders when it is granted in the system settings', async () => {
    const { scheduler } = await openSettings({ settings: { enabled: true }, permission: 'denied' });

    scheduler.permission = 'granted';
    await setAppState('active');
    await advanceTime();

    expect(scheduler.pendingRequests.size).toBe(7);
    expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
  });

  it('is requested when a restore turns reminders on', async () => {
    const { database, scheduler } = await renderPhone({ permission: 'undetermined' });

    await writeSetting(database, REMINDER_SETTING, { ...DEFAULT_REMINDER_SETTINGS, enabled: true });
    await act(() => useReminderStore.getState().load(database));
    await advanceTime();

    expect(scheduler.permission).toBe('granted');
    expect(scheduler.pendingRequests.size).toBe(7);
  });

  it('can be requested from Settings when reminders are on without it', async () => {
    const { press, scheduler } = await openSettings({
      settings: { enabled: true },
      permission: 'undetermined',
    });

    await press('Allow notifications');

    expect(scheduler.pendingRequests.size).toBe(7);
  });
});

describe('a tapped reminder', () => {
  const YESTERDAY_EVENING = new Date('2027-01-20T21:00');
  const YESTERDAY_ENTRY = buildEntry({ date: '2027-01-20', text: 'Written yesterday.' });

  it('opens Write for the day on which it fired', async () => {
    const { scheduler } = await openSettings({ entries: [YESTERDAY_ENTRY] });

    act(() => scheduler.tapNotification(YESTERDAY_EVENING));
    await advanceTime();

    expect(getEntryField()).toHaveDisplayValue('Written yesterday.');
  });

  it('opens that day from a cold start', async () => {
    const services = createTestServices();
    services.notificationScheduler.tapNotification(YESTERDAY_EVENING);

    await renderApp({ services, entries: [YESTERDAY_ENTRY] });
    await advanceTime();

    expect(getEntryField()).toHaveDisplayValue('Written yesterday.');
  });

  it('asks before it replaces unsaved text', async () => {
    const { user, scheduler } = await renderPhone();
    await user.paste(getEntryField(), 'Not saved yet.');

    act(() => scheduler.tapNotification(YESTERDAY_EVENING));

    expect(await screen.findByText('Discard changes?')).toBeVisible();
  });
});
