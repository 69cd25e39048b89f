import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { DateKey } from '@/types/entry';
import { getToday } from '@/utils/dateKey';

function subscribeToDateChanges(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const scheduleMidnight = () => {
    clearTimeout(timer);
    timer = setTimeout(handleDateChange, startOfTomorrow().getTime() - Date.now());
  };
  const handleDateChange = () => {
    scheduleMidnight();
    onChange();
  };
  scheduleMidnight();
  // Timers pause in the background, where the time zone can change too.
  const subscription = AppState.addEventListener('change', handleDateChange);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** The local date, updated at midnight and on foreground. */
export function useToday(): DateKey {
  return useSyncExternalStore(subscribeToDateChanges, getToday);
}
