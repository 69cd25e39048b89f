import { useState } from 'react';

import { OptionGrid } from '@/components/diary/OptionGrid';
import { AppText } from '@/components/shared/AppText';
import { useLocale } from '@/hooks/useLocale';
import {
  createMonthKey,
  formatMonth,
  getYear,
  MONTH_NUMBERS,
  type MonthKey,
} from '@/utils/monthKey';

import { PeriodStepper } from './PeriodStepper';

interface MonthPickerProps {
  selectedMonth: MonthKey;
  lastMonth: MonthKey;
  onSelect: (month: MonthKey) => void;
}

export function MonthPicker({ selectedMonth, lastMonth, onSelect }: MonthPickerProps) {
  const locale = useLocale();
  const [year, setYear] = useState(getYear(selectedMonth));
  const options = MONTH_NUMBERS.map((monthNumber) => {
    const month = createMonthKey(year, monthNumber);
    return {
      value: month,
      label: formatMonth(month, 'monthShort', locale),
      accessibleName: formatMonth(month, 'monthYear', locale),
      isDisabled: month > lastMonth,
    };
  });
  return (
    <>
      <PeriodStepper
        unit="year"
        hasNext={year < getYear(lastMonth)}
        onStep={(stepCount) => setYear(year + stepCount)}
      >
        <AppText aria-live="polite" variant="heading">
          {year}
        </AppText>
      </PeriodStepper>
      <OptionGrid label="Month" options={options} value={selectedMonth} onChange={onSelect} />
    </>
  );
}
