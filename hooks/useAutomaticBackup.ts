import { useEffect } from 'react';
import { AppState } from 'react-native';

import { isBackupDue } from '@/services/backup/backupState';
import { logError } from '@/services/logging';
import { cancelBackup, startBackup, useBackupRunStore } from '@/store/backupRunStore';
import { useEntryChangeStore } from '@/store/entryChangeStore';
import {
  useAppearanceStore,
  useBackupInfoStore,
  useListSettingsStore,
  useReminderStore,
} from '@/store/settingStores';
import { allowsAutomaticBackup } from '@/utils/backupRules';

import { useBackupContext } from './useBackupContext';
import { useNetworkStatus } from './useNetworkStatus';

// Merges a series of changes into one upload, and keeps the upload out of start-up.
const BACKUP_DELAY_MS = 10_000;

const CHANGE_SOURCES = [
  useEntryChangeStore,
  useAppearanceStore,
  useReminderStore,
  useListSettingsStore,
];

export function useAutomaticBackup(): void {
  const context = useBackupContext();
  const { isConnected, isMetered } = useNetworkStatus();
  const isAllowed = useBackupInfoStore((state) => allowsAutomaticBackup(state.value));
  const isPaused = useBackupRunStore((state) => state.isAutomaticBackupPaused);
  const isEnabled = isAllowed && !isPaused && isConnected && !isMetered;

  useEffect(() => {
    if (!isEnabled) return;
    let isCurrent = true;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function backUpIfDue() {
      const isDue = await isBackupDue(context.storage.database);
      if (!isDue || !isCurrent) return;
      // The running backup took its snapshot before the latest change.
      if (useBackupRunStore.getState().run) scheduleBackup();
      else await startBackup(context, { isAutomatic: true });
    }

    function scheduleBackup() {
      clearTimeout(timer);
      timer = setTimeout(() => backUpIfDue().catch(logError), BACKUP_DELAY_MS);
    }

    scheduleBackup();
    const unsubscribers = CHANGE_SOURCES.map((store) => store.subscribe(scheduleBackup));
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') scheduleBackup();
      // Timers stop in the background, and many users leave right after saving.
      if (status === 'background') backUpIfDue().catch(logError);
    });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      appStateSubscription.remove();
      if (useBackupRunStore.getState().run?.isAutomatic) cancelBackup();
    };
  }, [context, isEnabled]);
}

/** Stops automatic backup for as long as the calling component is mounted. */
export function usePauseAutomaticBackup(): void {
  useEffect(() => {
    useBackupRunStore.setState({ isAutomaticBackupPaused: true });
    return () => useBackupRunStore.setState({ isAutomaticBackupPaused: false });
  }, []);
}
