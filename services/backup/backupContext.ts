import type { BackupProgress } from '@/types/backup';

import type { DiaryStorage } from '../diaryStorage';
import type { Services } from '../services';

export interface BackupContext extends Pick<
  Services,
  'backupServer' | 'secureStore' | 'subtle' | 'getRandomBytes'
> {
  storage: DiaryStorage;
}

export interface ProgressOptions {
  signal?: AbortSignal;
  onProgress?: (progress: BackupProgress) => void;
}
