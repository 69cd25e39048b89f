import { useEffect, useRef, useState } from 'react';

import { isDiskFullError } from '@/services/files/fileStorage';
import { logError } from '@/services/logging';
import { TransferCanceledError, TransferTask } from '@/services/transfer/transferTask';
import { showToast } from '@/store/toastStore';
import type { TransferProgress } from '@/types/transfer';
import { ImportError } from '@/utils/transfer/importError';
import { describeImportError } from '@/utils/transfer/transferMessages';

export type TransferKind = 'pdf' | 'zip' | 'read' | 'import';

export type TransferStatus =
  | {
      state: 'running';
      kind: TransferKind;
      progress: TransferProgress | null;
      isCanceling: boolean;
    }
  | { state: 'failed'; kind: TransferKind; message: string; retryTask: () => void };

export type TransferRunner = ReturnType<typeof useTransferRunner>;

function describeError(error: unknown): string {
  if (error instanceof ImportError) return describeImportError(error);
  if (isDiskFullError(error)) return 'Your phone is out of space. Free some up and try again.';
  return 'Something went wrong. Please try again.';
}

/** Runs one export or import at a time, and cancels it on unmount. */
export function useTransferRunner() {
  const [status, setStatus] = useState<TransferStatus | null>(null);
  const taskRef = useRef<TransferTask | null>(null);

  useEffect(() => () => taskRef.current?.cancel(), []);

  const updateRunningStatus = (changes: { progress: TransferProgress } | { isCanceling: true }) =>
    setStatus((current) => (current?.state === 'running' ? { ...current, ...changes } : current));

  /** Resolves with null after a failure or a cancel, and while another task is running. */
  async function runTask<Result>(
    kind: TransferKind,
    operation: (task: TransferTask) => Promise<Result>,
    retryTask: () => void,
  ): Promise<Result | null> {
    if (taskRef.current) return null;
    const task = new TransferTask((progress) => updateRunningStatus({ progress }));
    taskRef.current = task;
    setStatus({ state: 'running', kind, progress: null, isCanceling: false });
    try {
      const result = await operation(task);
      setStatus(null);
      return result;
    } catch (error) {
      if (error instanceof TransferCanceledError) {
        setStatus(null);
        showToast({ message: 'Cancelled. Your diary has not changed.' });
      } else {
        if (!(error instanceof ImportError)) logError(error);
        setStatus({ state: 'failed', kind, message: describeError(error), retryTask });
      }
      return null;
    } finally {
      taskRef.current = null;
    }
  }

  function cancelTask() {
    taskRef.current?.cancel();
    updateRunningStatus({ isCanceling: true });
  }

  return { status, runTask, cancelTask, dismissFailure: () => setStatus(null) };
}
