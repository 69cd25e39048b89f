import { useLocale } from '@/hooks/useLocale';
import type { DiaryPage } from '@/services/entries/previewQueries';
import { createMonthKey, formatMonth, MONTH_NUMBERS } from '@/utils/monthKey';
import { formatEntryCount } from '@/utils/text';

import { OptionGrid } from './OptionGrid';

interface MonthOptionsProps {
  page: DiaryPage;
  onChange: (monthNumber: number | null) => void;
}

/** "All" and the 12 months of the filter's year, each with its entry count. */
export function MonthOptions({ page: { filter, entryCounts }, onChange }: MonthOptionsProps) {
  const locale = useLocale();
  const yearEntryCount = [...entryCounts.values()].reduce((sum, count) => sum + count, 0);
  const monthOptions = MONTH_NUMBERS.map((monthNumber) => {
    const month = createMonthKey(filter.year, monthNumber);
    const entryCount = entryCounts.get(month);
    return {
      value: monthNumber,
      label: formatMonth(month, 'monthShort', locale),
      accessibleName: formatMonth(month, 'month', locale),
      detail: entryCount === undefined ? undefined : formatEntryCount(entryCount),
    };
  });
  const allOption = {
    value: null,
    label: 'All',
    detail: `${formatEntryCount(yearEntryCount)} in ${filter.year}`,
    isFullWidth: true,
  };
  return (
    <OptionGrid
      label="Month"
      options={[allOption, ...monthOptions]}
      value={filter.monthNumber}
      onChange={onChange}
    />
  );
}
