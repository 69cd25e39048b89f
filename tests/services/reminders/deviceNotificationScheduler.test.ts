import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotificationScheduler } from '@/services/reminders/deviceNotificationScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { WEEKLY: 'weekly', DATE: 'date', CALENDAR: 'calendar' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const nativeModule = jest.mocked(Notifications);
const DELIVERED_AT = new Date('2027-01-20T21:00');
const RESPONSE = {
  notification: { date: DELIVERED_AT.getTime() / Platform.select({ ios: 1000, android: 1 }) },
};

async function scheduleTrigger(trigger) {
  await createDeviceNotificationScheduler().schedule({ id: 'a', title: 'T', body: 'B', trigger });
  return nativeModule.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => {
  Object.values(nativeModule)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
  nativeModule.setNotificationChannelAsync.mockResolvedValue({ importance: 5 });
  nativeModule.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  nativeModule.requestPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  nativeModule.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
});

it.each([
  [1, 2],
  [6, 7],
  [7, 1],
])('schedules ISO weekday %i as Expo weekday %i', async (weekday, expectedWeekday) => {
  expect(await scheduleTrigger({ kind: 'weekly', weekday, time: '08:05' })).toEqual({
    identifier: 'a',
    content: { title: 'T', body: 'B', sound: true },
    trigger: {
      type: 'weekly',
      channelId: 'reminders',
      weekday: expectedWeekday,
      hour: 8,
      minute: 5,
    },
  });
});

it('schedules a one-shot as a calendar trigger on iOS and a date trigger on Android', async () => {
  const { trigger } = await scheduleTrigger({ kind: 'once', date: '2027-07-01', time: '21:30' });

  expect(trigger).toEqual(
    Platform.select({
      ios: { type: 'calendar', year: 2027, month: 7, day: 1, hour: 21, minute: 30 },
      android: { type: 'date', channelId: 'reminders', date: new Date('2027-07-01T20:30Z') },
    }),
  );
});

it('has created the Android channel when it requests permission', async () => {
  let channelCount;
  nativeModule.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = nativeModule.setNotificationChannelAsync.mock.calls.length;
    return { status: 'granted' };
  });

  await createDeviceNotificationScheduler().requestPermission();

  expect(channelCount).toBe(Platform.select({ ios: 0, android: 1 }));
});

it('reports denied when the permission is held but notifications are switched off', async () => {
  nativeModule.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true });

  expect(await createDeviceNotificationScheduler().getPermission()).toBe('denied');
});

it('reports denied on Android when the user has blocked the channel', async () => {
  nativeModule.setNotificationChannelAsync.mockResolvedValue({ importance: 2 });

  expect(await createDeviceNotificationScheduler().getPermission()).toBe(
    Platform.select({ ios: 'granted', android: 'denied' }),
  );
});

it('lists the identifiers of the pending requests', async () => {
  nativeModule.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'a' }]);

  expect(await createDeviceNotificationScheduler().listPendingIds()).toEqual(['a']);
});

it('shows a reminder that arrives in the foreground', async () => {
  createDeviceNotificationScheduler();
  const [handler] = nativeModule.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('reports the delivery time of a tapped notification', () => {
  const listener = jest.fn();
  createDeviceNotificationScheduler().subscribeToTaps(listener);

  nativeModule.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);

  expect(listener.mock.calls).toEqual([[DELIVERED_AT]]);
});

it('reports the tap that launched the app to the first subscriber only', () => {
  nativeModule.getLastNotificationResponse.mockReturnValue(RESPONSE);
  nativeModule.clearLastNotificationResponse.mockImplementation(() =>
    nativeModule.getLastNotificationResponse.mockReturnValue(null),
  );
  const scheduler = createDeviceNotificationScheduler();
  const listener = jest.fn();

  scheduler.subscribeToTaps(listener);
  scheduler.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[DELIVERED_AT]]);
});
