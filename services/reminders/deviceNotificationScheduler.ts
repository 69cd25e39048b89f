import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, NotificationTrigger } from '@/types/reminders';
import { getReminderInstant, parseTime } from '@/utils/reminderSchedule';

import type { NotificationScheduler } from './notificationScheduler';

const { AndroidImportance, SchedulableTriggerInputTypes: TriggerTypes } = Notifications;

const CHANNEL_ID = 'reminders';

/** Creates the Android channel, or returns it as the user has configured it. */
async function ensureChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    description: 'A nudge to write, on the days you choose',
    importance: AndroidImportance.DEFAULT,
  });
}

async function resolvePermission(
  readStatus: () => Promise<Notifications.NotificationPermissionsStatus>,
): Promise<NotificationPermission> {
  // Android shows no permission prompt until the app has a channel.
  const channel = await ensureChannel();
  if (channel?.importance === AndroidImportance.NONE) return 'denied';
  // On Android, `granted` can be true while notifications are switched off; `status` cannot.
  return (await readStatus()).status;
}

function toNativeTrigger(trigger: NotificationTrigger): Notifications.NotificationTriggerInput {
  const { hour, minute } = parseTime(trigger.time);
  if (trigger.kind === 'weekly') {
    // Expo numbers weekdays from 1 = Sunday; NotificationTrigger uses ISO 8601.
    const weekday = (trigger.weekday % 7) + 1;
    return { type: TriggerTypes.WEEKLY, channelId: CHANNEL_ID, weekday, hour, minute };
  }
  const date = getReminderInstant(trigger.date, trigger.time);
  if (Platform.OS === 'android') return { type: TriggerTypes.DATE, channelId: CHANNEL_ID, date };
  // A calendar trigger follows time zone changes. Android has none.
  return {
    type: TriggerTypes.CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour,
    minute,
  };
}

function getDeliveryTime({ date }: Notifications.Notification): Date {
  // `date` is in seconds on iOS and in milliseconds on Android.
  return new Date(Platform.OS === 'ios' ? date * 1000 : date);
}

export function createDeviceNotificationScheduler(): NotificationScheduler {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: () => resolvePermission(Notifications.getPermissionsAsync),
    requestPermission: () =>
      resolvePermission(() =>
        Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      ),
    async listPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    async schedule({ id, title, body, trigger }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: toNativeTrigger(trigger),
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    dismissDelivered: Notifications.dismissAllNotificationsAsync,
    subscribeToTaps(listener) {
      function reportTap({ notification }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        listener(getDeliveryTime(notification));
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      const earlierResponse = Notifications.getLastNotificationResponse();
      if (earlierResponse) reportTap(earlierResponse);
      return () => subscription.remove();
    },
  };
}
