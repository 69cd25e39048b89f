import { useCallback } from 'react';

import { logError } from '@/services/logging';
import type { SettingStore } from '@/store/settingStores';
import { showToast } from '@/store/toastStore';

import { useDiaryStorage } from './useDiaryStorage';

/** Returns the setting and its updater, which shows a toast and resolves with false on failure. */
export function useSetting<Value>(useStore: SettingStore<Value>) {
  const { database } = useDiaryStorage();
  const value = useStore((state) => state.value);
  const update = useStore((state) => state.update);
  const updateValue = useCallback(
    async (changes: Partial<Value>): Promise<boolean> => {
      try {
        await update(database, changes);
        return true;
      } catch (error) {
        logError(error);
        showToast({ message: 'That change could not be saved. Please try again.' });
        return false;
      }
    },
    [database, update],
  );
  return [value, updateValue] as const;
}
