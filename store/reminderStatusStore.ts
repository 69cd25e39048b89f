import { create } from 'zustand';

import type { NotificationPermission } from '@/types/reminders';

interface ReminderStatus {
  /** null until it has been read. */
  permission: NotificationPermission | null;
  hasSyncFailed: boolean;
  syncRequestCount: number;
}

export const useReminderStatusStore = create<ReminderStatus>(() => ({
  permission: null,
  hasSyncFailed: false,
  syncRequestCount: 0,
}));

/** Makes `useReminderScheduling` read the permission and apply the settings again. */
export function requestReminderSync(): void {
  useReminderStatusStore.setState(({ syncRequestCount }) => ({
    syncRequestCount: syncRequestCount + 1,
  }));
}
