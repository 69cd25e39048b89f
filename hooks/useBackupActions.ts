import { useState } from 'react';

import { FAILURE_MESSAGES } from '@/constants/backupMessages';
import { reportFailure } from '@/services/backup/backupError';
import { deleteBackup } from '@/services/backup/backupLifecycle';
import { cancelBackup, startBackup } from '@/store/backupRunStore';
import { showDialog, showMessageDialog } from '@/store/dialogStore';
import { useBackupInfoStore } from '@/store/settingStores';
import { showToast } from '@/store/toastStore';

import { useBackupContext } from './useBackupContext';

export type BackupActions = ReturnType<typeof useBackupActions>;

/** The commands of the Backup screen. Those that can lose data ask first. */
export function useBackupActions(openSetup: () => void) {
  const context = useBackupContext();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmReplace() {
    const actionId = await showDialog({
      title: 'Replace the other phone’s backup?',
      message: 'Entries that are only on the other phone will no longer be in the backup.',
      actions: [
        { id: 'replace', label: 'Replace', variant: 'danger' },
        { id: 'cancel', label: 'Cancel', variant: 'plain' },
      ],
    });
    if (actionId === 'replace') await startBackup(context, { override: 'conflict' });
  }

  async function confirmNewBackup() {
    const actionId = await showDialog({
      title: 'Start a new backup?',
      message:
        'You will get a new ID and passphrase. Your current backup is not deleted, but this phone stops updating it.',
      actions: [
        { id: 'continue', label: 'Continue', variant: 'primary' },
        { id: 'cancel', label: 'Cancel', variant: 'plain' },
      ],
    });
    if (actionId === 'continue') openSetup();
  }

  async function confirmDelete() {
    const actionId = await showDialog({
      title: 'Delete your backup?',
      message:
        'It will be removed from the server and can no longer be restored. The diary on this phone stays as it is.',
      actions: [
        { id: 'delete', label: 'Delete', variant: 'danger' },
        { id: 'cancel', label: 'Keep it', variant: 'plain' },
      ],
    });
    if (actionId !== 'delete') return;
    cancelBackup();
    setIsDeleting(true);
    try {
      await deleteBackup(context);
      await useBackupInfoStore.getState().load(context.storage.database);
      showToast({ message: 'Backup deleted' });
    } catch (error) {
      const failure = reportFailure(error);
      // Shows the passphrase form.
      if (failure === 'keyMissing') void startBackup(context);
      showMessageDialog({
        title: 'Your backup was not deleted',
        message: FAILURE_MESSAGES[failure],
      });
    }
    setIsDeleting(false);
  }

  return {
    isDeleting,
    openSetup,
    backUp: () => startBackup(context),
    backUpDespiteLoss: () => startBackup(context, { override: 'entriesLost' }),
    confirmReplace,
    confirmNewBackup,
    confirmDelete,
  };
}
