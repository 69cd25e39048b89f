import type {
  NotificationPermission,
  NotificationRequest,
  ReminderSettings,
} from '@/types/reminders';
import { getToday } from '@/utils/dateKey';
import { planReminders } from '@/utils/reminderPlan';

import type { NotificationScheduler } from './notificationScheduler';

/** Calls must not overlap. `time` is `HH:mm` and `weekdays` are ISO 8601. */
interface Reminders {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listScheduledIds(): Promise<string[]>;
  /** Replaces all pending reminders and returns the new IDs. Idempotent. */
  schedule(time: string, weekdays: number[]): Promise<string[]>;
  /** Like `schedule`, without today's reminder. */
  skipToday(time: string, weekdays: number[]): Promise<string[]>;
  cancel(ids: string[]): Promise<void>;
}

export function createReminders(scheduler: NotificationScheduler): Reminders {
  // Held in memory only: Android still lists requests whose alarms a force stop has deleted, so
  // each launch schedules all of them again.
  const signaturesById = new Map<string, string>();

  async function cancel(ids: string[]) {
    for (const id of ids) await scheduler.cancel(id);
  }

  async function applyPlan(requests: NotificationRequest[]) {
    const plannedIds = requests.map((request) => request.id);
    const pendingIds = await scheduler.listPendingIds();
    // Canceling first keeps the pending count under the iOS limit.
    await cancel(pendingIds.filter((id) => !plannedIds.includes(id)));
    for (const request of requests) {
      // Android alarms are absolute instants, which a new UTC offset invalidates.
      const signature = JSON.stringify([request, new Date().getTimezoneOffset()]);
      if (pendingIds.includes(request.id) && signaturesById.get(request.id) === signature) continue;
      await scheduler.schedule(request);
      signaturesById.set(request.id, signature);
    }
    return plannedIds;
  }

  return {
    getPermission: () => scheduler.getPermission(),
    requestPermission: () => scheduler.requestPermission(),
    listScheduledIds: () => scheduler.listPendingIds(),
    schedule: (time, weekdays) => applyPlan(planReminders({ time, weekdays }, getToday(), false)),
    async skipToday(time, weekdays) {
      const ids = await applyPlan(planReminders({ time, weekdays }, getToday(), true));
      await scheduler.dismissDelivered();
      return ids;
    },
    cancel,
  };
}

interface SyncResult {
  permission: NotificationPermission;
  scheduledIds: string[];
}

/** Makes the pending reminders match `settings`. Without permission, none stay pending. */
export async function syncReminders(
  reminders: Reminders,
  { enabled, time, weekdays }: Omit<ReminderSettings, 'scheduledIds'>,
  hasEntryToday: () => Promise<boolean>,
): Promise<SyncResult> {
  const permission = await reminders.getPermission();
  if (!enabled || permission !== 'granted') {
    await reminders.cancel(await reminders.listScheduledIds());
    return { permission, scheduledIds: [] };
  }
  const scheduledIds = (await hasEntryToday())
    ? await reminders.skipToday(time, weekdays)
    : await reminders.schedule(time, weekdays);
  return { permission, scheduledIds };
}
