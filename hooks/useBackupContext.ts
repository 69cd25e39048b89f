import { useMemo } from 'react';

import type { BackupContext } from '@/services/backup/backupContext';

import { useDiaryStorage } from './useDiaryStorage';
import { useServices } from './useServices';

export function useBackupContext(): BackupContext {
  const services = useServices();
  const storage = useDiaryStorage();
  return useMemo(() => ({ ...services, storage }), [services, storage]);
}
