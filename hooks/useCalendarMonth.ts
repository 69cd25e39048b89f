import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Database } from '@/services/database/database';
import { readCalendarMonth } from '@/services/entries/calendarQueries';
import type { DateKey } from '@/types/entry';
import { addMonthsToKey, formatMonth, type MonthKey, toMonthKey } from '@/utils/monthKey';

import { useEntryQuery } from './useEntryQuery';
import { useLocale } from './useLocale';

/** The month that Calendar shows. It starts at the month of `today`. */
export function useCalendarMonth(today: DateKey) {
  const locale = useLocale();
  const [month, setMonth] = useState(toMonthKey(today));
  const result = useEntryQuery(
    useCallback((database: Database) => readCalendarMonth(database, month, today), [month, today]),
  );

  function selectMonth(nextMonth: MonthKey) {
    if (result.status !== 'ready' || (nextMonth > month && nextMonth > result.data.lastMonth)) {
      return;
    }
    setMonth(nextMonth);
    AccessibilityInfo.announceForAccessibility(formatMonth(nextMonth, 'monthYear', locale));
  }

  return {
    result,
    selectMonth,
    shiftMonth: (monthCount: number) => selectMonth(addMonthsToKey(month, monthCount)),
  };
}
