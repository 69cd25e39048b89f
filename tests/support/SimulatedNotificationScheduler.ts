import { getISODay } from 'date-fns/getISODay';

import { FakeNotificationScheduler } from '@/dev/fakes/FakeNotificationScheduler';
import type { NotificationRequest, NotificationTrigger } from '@/types/reminders';
import { addDaysToKey, parseDateKey, toDateKey } from '@/utils/dateKey';

function findNextAlarm(trigger: NotificationTrigger, after: Date): Date | null {
  const dates =
    trigger.kind === 'once'
      ? [trigger.date]
      : Array.from({ length: 8 }, (_, index) => addDaysToKey(toDateKey(after), index)).filter(
          (date) => getISODay(parseDateKey(date)) === trigger.weekday,
        );
  const alarms = dates.map((date) => new Date(`${date}T${trigger.time}`));
  return alarms.find((alarm) => alarm > after) ?? null;
}

/**
 * A model of the operating system, which delivers notifications without the app. Like Android, it
 * turns each trigger into an absolute alarm when it is scheduled and again when it fires.
 */
export class SimulatedNotificationScheduler extends FakeNotificationScheduler {
  readonly deliveries: { at: Date; title: string }[] = [];
  maxPendingCount = 0;
  private readonly alarmsById = new Map<string, Date>();

  override async schedule(request: NotificationRequest) {
    await super.schedule(request);
    this.maxPendingCount = Math.max(this.maxPendingCount, this.pendingRequests.size);
    this.setAlarm(request, new Date());
  }

  /** Like an Android force stop, which deletes the alarms and keeps the list of requests. */
  deleteAlarms() {
    this.alarmsById.clear();
  }

  /** Delivers everything that is due by `endTime`, and sets the fake clock to it. */
  advanceTo(endTime: Date) {
    for (const request of [...this.pendingRequests.values()]) {
      let alarm = this.alarmsById.get(request.id);
      while (alarm && alarm <= endTime) {
        this.deliveries.push({ at: alarm, title: request.title });
        this.setAlarm(request, alarm);
        alarm = this.alarmsById.get(request.id);
      }
    }
    this.deliveries.sort((first, second) => first.at.getTime() - second.at.getTime());
    jest.setSystemTime(endTime);
  }

  listDeliveryDates() {
    return this.deliveries.map((delivery) => toDateKey(delivery.at));
  }

  private setAlarm({ id, trigger }: NotificationRequest, after: Date) {
    const alarm = findNextAlarm(trigger, after);
    if (alarm) {
      this.alarmsById.set(id, alarm);
    } else {
      this.alarmsById.delete(id);
      this.pendingRequests.delete(id);
    }
  }
}
