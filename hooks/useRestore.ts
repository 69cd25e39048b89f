import { useCallback, useEffect, useRef, useState } from 'react';

import { assertNotCanceled } from '@/services/backup/backupError';
import type { Credentials } from '@/services/backup/backupLifecycle';
import { downloadDocument } from '@/services/backup/downloadBackup';
import {
  discardStagedFiles,
  restoreBackup,
  summarizeRestore,
} from '@/services/backup/restoreBackup';
import { logError } from '@/services/logging';
import { cancelBackup } from '@/store/backupRunStore';
import { type DialogAction, showDialog } from '@/store/dialogStore';
import { notifyEntriesChanged } from '@/store/entryChangeStore';
import { loadSettingStores } from '@/store/settingStores';
import type { BackupProgress } from '@/types/backup';
import type { Locale } from '@/types/locale';
import { formatRestoreSummary, hasLocalChanges, type RestoreSummary } from '@/utils/backupText';
import { formatCount } from '@/utils/text';

import { usePauseAutomaticBackup } from './useAutomaticBackup';
import { useBackupContext } from './useBackupContext';
import { useBackupTask } from './useBackupTask';
import { useLocale } from './useLocale';

type RestoreStep =
  { kind: 'form' } | { kind: 'restoring'; progress: BackupProgress | null } | { kind: 'done' };

const CANCEL_ACTION: DialogAction<'cancel'> = { id: 'cancel', label: 'Cancel', variant: 'plain' };

function confirmRestore(summary: RestoreSummary, locale: Locale) {
  const canKeep = hasLocalChanges(summary);
  const actions: DialogAction<'keep' | 'replace' | 'cancel'>[] = [
    {
      id: 'replace',
      label: 'Replace',
      variant: summary.localEntryCount > 0 || canKeep ? 'danger' : 'primary',
    },
    CANCEL_ACTION,
  ];
  if (canKeep) actions.unshift({ id: 'keep', label: 'Restore and keep mine', variant: 'primary' });
  return showDialog({
    title: 'Replace all current entries?',
    message: formatRestoreSummary(summary, locale),
    actions,
  });
}

async function confirmDamagedPhotos(damagedPhotoCount: number): Promise<boolean> {
  const actionId = await showDialog<'continue' | 'cancel'>({
    title: `${formatCount(damagedPhotoCount, 'photo is', 'photos are')} damaged`,
    message: 'All your writing and every other photo can still be restored.',
    actions: [{ id: 'continue', label: 'Restore the rest', variant: 'primary' }, CANCEL_ACTION],
  });
  return actionId === 'continue';
}

export function useRestore() {
  const context = useBackupContext();
  const locale = useLocale();
  const { isRunning, failure, runTask } = useBackupTask();
  const [step, setStep] = useState<RestoreStep>({ kind: 'form' });
  const controllerRef = useRef<AbortController>(null);
  usePauseAutomaticBackup();

  const cancelRestore = useCallback(() => {
    controllerRef.current?.abort();
    void discardStagedFiles(context);
  }, [context]);
  // Leaving the screen also deletes the files that a failed attempt kept for a retry.
  useEffect(() => cancelRestore, [cancelRestore]);

  async function restoreDiary(credentials: Credentials): Promise<void> {
    const { database } = context.storage;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    cancelBackup();

    const backup = await downloadDocument(context, credentials, signal);
    const summary = await summarizeRestore(database, backup.document);
    assertNotCanceled(signal);
    const actionId = await confirmRestore(summary, locale);
    if (actionId !== 'keep' && actionId !== 'replace') return;

    let isRestored = false;
    setStep({ kind: 'restoring', progress: null });
    try {
      isRestored = await restoreBackup(context, backup, {
        signal,
        keepsLocalEntries: actionId === 'keep',
        confirmDamagedPhotos,
        onProgress: (progress) => setStep({ kind: 'restoring', progress }),
      });
    } finally {
      if (!isRestored) setStep({ kind: 'form' });
    }
    if (!isRestored) return discardStagedFiles(context);

    await loadSettingStores(database).catch(logError);
    notifyEntriesChanged();
    setStep({ kind: 'done' });
  }

  return {
    step,
    isRunning,
    failure,
    startRestore: (credentials: Credentials) => runTask(() => restoreDiary(credentials)),
    cancelRestore,
  };
}
