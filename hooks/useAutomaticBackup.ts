import { useEffect } from 'react';
import { AppState } from 'react-native';

import { isBackupDue, updateDueSince } from '@/services/backup/backupState';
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

/** Also records `dueSince`, whether or not an automatic backup can run. */
export function useAutomaticBackup(): void {
  const context = useBackupContext();
  const { isConnected, isMetered } = useNetworkStatus();
  const hasBackup = useBackupInfoStore((state) => state.value.backupId !== null);
  const isAllowed = useBackupInfoStore((state) => allowsAutomaticBackup(state.value));
  const isPaused = useBackupRunStore((state) => state.isAutomaticBackupPaused);
  const isEnabled = isAllowed && !isPaused && isConnected && !isMetered;

  useEffect(() => {
    if (!hasBackup) return;
    const { database } = context.storage;
    let isCurrent = true;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function recordDueSince() {
      if (await updateDueSince(database)) await useBackupInfoStore.getState().load(database);
    }

    async function backUpIfDue() {
      await recordDueSince().catch(logError);
      const isDue = await isBackupDue(database);
      if (!isDue || !isCurrent) return;
      // The running backup took its snapshot before the latest change.
      if (useBackupRunStore.getState().run) scheduleBackup();
      else if (isEnabled) await startBackup(context, { isAutomatic: true });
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
  }, [context, hasBackup, isEnabled]);
}

/** Stops automatic backup for as long as the calling component is mounted. */
export function usePauseAutomaticBackup(): void {
  useEffect(() => {
    useBackupRunStore.setState({ isAutomaticBackupPaused: true });
    return () => useBackupRunStore.setState({ isAutomaticBackupPaused: false });
  }, []);
}
