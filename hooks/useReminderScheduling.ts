import pLimit from 'p-limit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { findEntry } from '@/services/entries/entryRepository';
import { logError } from '@/services/logging';
import { createReminders, syncReminders } from '@/services/reminders/reminders';
import { useEntryChangeStore } from '@/store/entryChangeStore';
import { requestReminderSync, useReminderStatusStore } from '@/store/reminderStatusStore';
import { useReminderStore } from '@/store/settingStores';
import { getToday } from '@/utils/dateKey';

import { useAppStateChange } from './useAppStateChange';
import { useDiaryStorage } from './useDiaryStorage';
import { useServices } from './useServices';
import { useToday } from './useToday';

/** Keeps the pending notifications in step with the settings and with today's entry. Mount once. */
export function useReminderScheduling(): void {
  const { notificationScheduler } = useServices();
  const { database } = useDiaryStorage();
  const [reminders] = useState(() => createReminders(notificationScheduler));
  const [queue] = useState(() => pLimit(1));

  const today = useToday();
  const entryRevision = useEntryChangeStore((state) => state.revision);
  const syncRequestCount = useReminderStatusStore((state) => state.syncRequestCount);
  const scheduleKey = useReminderStore(({ value }) =>
    [value.enabled, value.time, ...value.weekdays].join(),
  );
  const wasEnabled = useRef(useReminderStore.getState().value.enabled);

  async function syncLatestSettings() {
    const { value: settings, update } = useReminderStore.getState();
    // A restore can enable reminders on a phone that has never been asked for permission.
    const isNewlyEnabled = settings.enabled && !wasEnabled.current;
    wasEnabled.current = settings.enabled;
    try {
      if (isNewlyEnabled) await reminders.requestPermission();
      const { permission, scheduledIds } = await syncReminders(
        reminders,
        settings,
        async () => (await findEntry(database, getToday())) !== null,
      );
      useReminderStatusStore.setState({ permission, hasSyncFailed: false });
      if (!shallow(scheduledIds, settings.scheduledIds)) {
        await update(database, { scheduledIds }).catch(logError);
      }
    } catch (error) {
      logError(error);
      useReminderStatusStore.setState({ hasSyncFailed: true });
    }
  }

  const enqueueSync = useEffectEvent(() => {
    // A queued sync reads the settings when it starts, so one is enough.
    if (queue.pendingCount === 0) void queue(syncLatestSettings);
  });
  useEffect(() => {
    enqueueSync();
  }, [scheduleKey, entryRevision, today, syncRequestCount]);

  useAppStateChange((status) => {
    if (status === 'active') requestReminderSync();
  });
}
