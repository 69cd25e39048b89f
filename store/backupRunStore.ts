import { create } from 'zustand';

import type { BackupContext } from '@/services/backup/backupContext';
import { backUpDiary, type BackupOptions } from '@/services/backup/uploadBackup';
import { logError } from '@/services/logging';
import type { BackupProgress } from '@/types/backup';

import { useBackupInfoStore } from './settingStores';

interface BackupRun {
  controller: AbortController;
  isAutomatic: boolean;
}

interface BackupRunState {
  /** The backup in progress. It continues when the user leaves the Backup screen. */
  run: BackupRun | null;
  progress: BackupProgress | null;
  /** True while a screen that can replace the diary or the backup ID is open. */
  isAutomaticBackupPaused: boolean;
}

export const useBackupRunStore = create<BackupRunState>(() => ({
  run: null,
  progress: null,
  isAutomaticBackupPaused: false,
}));

/** Does nothing while another backup is in progress. Never rejects. */
export async function startBackup(
  context: BackupContext,
  {
    override,
    isAutomatic = false,
  }: Pick<BackupOptions, 'override'> & { isAutomatic?: boolean } = {},
): Promise<void> {
  if (useBackupRunStore.getState().run) return;
  const run = { controller: new AbortController(), isAutomatic };
  const isCurrent = () => useBackupRunStore.getState().run === run;
  useBackupRunStore.setState({ run, progress: null });

  const failure = await backUpDiary(context, {
    override,
    signal: run.controller.signal,
    onProgress: (progress) => isCurrent() && useBackupRunStore.setState({ progress }),
  });
  await useBackupInfoStore.getState().load(context.storage.database).catch(logError);
  if (!isCurrent()) return;
  // On a full disk the failure could not be stored, and it must still be shown.
  if (failure !== 'canceled') {
    useBackupInfoStore.setState(({ value }) => ({ value: { ...value, failure } }));
  }
  useBackupRunStore.setState({ run: null, progress: null });
}

export function cancelBackup(): void {
  useBackupRunStore.getState().run?.controller.abort();
  useBackupRunStore.setState({ run: null, progress: null });
}
