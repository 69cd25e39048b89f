import { useState } from 'react';

import { activateBackup, createBackup } from '@/services/backup/backupLifecycle';
import type { BackupKey } from '@/services/backup/encryption';
import { cancelBackup, startBackup } from '@/store/backupRunStore';
import { useBackupInfoStore } from '@/store/settingStores';

import { usePauseAutomaticBackup } from './useAutomaticBackup';
import { useBackupContext } from './useBackupContext';
import { useBackupTask } from './useBackupTask';

export function useBackupSetup(onFinished: () => void) {
  const context = useBackupContext();
  const { isRunning, failure, runTask } = useBackupTask();
  const [newBackup, setNewBackup] = useState<{ key: BackupKey; passphrase: string } | null>(null);
  usePauseAutomaticBackup();

  return {
    isRunning,
    failure,
    /** Set once the server has accepted the passphrase. The user has yet to note it. */
    newBackup,
    submitPassphrase: (passphrase: string) =>
      runTask(async () => {
        setNewBackup({
          key: await createBackup(context, passphrase),
          passphrase: passphrase.trim(),
        });
      }),
    finishSetup: (key: BackupKey) =>
      runTask(async () => {
        cancelBackup();
        await activateBackup(context, key);
        await useBackupInfoStore.getState().load(context.storage.database);
        void startBackup(context);
        onFinished();
      }),
  };
}
