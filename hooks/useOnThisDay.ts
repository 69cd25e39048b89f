import { useCallback } from 'react';

import type { Database } from '@/services/database/database';
import { findOnThisDayEntry } from '@/services/entries/previewQueries';
import { useDeviceStateStore, useListSettingsStore } from '@/store/settingStores';

import { useEntryQuery } from './useEntryQuery';
import { useSetting } from './useSetting';
import { useToday } from './useToday';

/** `entry` is null when there is none, when the card is switched off and once it is dismissed. */
export function useOnThisDay() {
  const today = useToday();
  const isEnabled = useListSettingsStore((state) => state.value.showsOnThisDay);
  const [{ onThisDayDismissedDate }, updateDeviceState] = useSetting(useDeviceStateStore);
  const result = useEntryQuery(
    useCallback((database: Database) => findOnThisDayEntry(database, today), [today]),
  );
  const isVisible = isEnabled && onThisDayDismissedDate !== today;
  return {
    entry: isVisible && result.status === 'ready' ? result.data : null,
    dismiss: () => updateDeviceState({ onThisDayDismissedDate: today }),
  };
}
