import { createContext, use } from 'react';

import type { DiaryStorage } from '@/services/diaryStorage';

export const DiaryStorageContext = createContext<DiaryStorage | null>(null);

export function useDiaryStorage(): DiaryStorage {
  const storage = use(DiaryStorageContext);
  if (!storage) throw new Error('useDiaryStorage requires a DiaryStorageContext provider');
  return storage;
}
