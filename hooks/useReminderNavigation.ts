import { min as getEarliestDate } from 'date-fns/min';
import { useEffect, useEffectEvent } from 'react';

import type { DateKey } from '@/types/entry';
import { toDateKey } from '@/utils/dateKey';

import { useServices } from './useServices';

/** Opens Write for the day on which a tapped reminder was delivered. Mount once. */
export function useReminderNavigation(openWrite: (date: DateKey) => void): void {
  const { notificationScheduler } = useServices();
  const openDeliveryDate = useEffectEvent((deliveredAt: Date) => {
    // The clock may have been set back since, and a future date cannot be written.
    openWrite(toDateKey(getEarliestDate([deliveredAt, new Date()])));
  });
  useEffect(
    () => notificationScheduler.subscribeToTaps((deliveredAt) => openDeliveryDate(deliveredAt)),
    [notificationScheduler],
  );
}
