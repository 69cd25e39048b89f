import { useRef, useState } from 'react';

import { reportFailure } from '@/services/backup/backupError';
import type { BackupFailure } from '@/types/backup';

/** Tracks one task at a time for a form: whether it is running, and why it last failed. */
export function useBackupTask() {
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<BackupFailure | null>(null);
  // A second press can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function runTask(task: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setFailure(null);
    try {
      await task();
    } catch (error) {
      setFailure(reportFailure(error));
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { isRunning, failure, runTask };
}
