import { useState } from 'react';

import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { useLocale } from '@/hooks/useLocale';
import type { DateKey } from '@/types/entry';
import type { EntryMetrics, StatsRange } from '@/types/stats';
import { calculateBuckets, listPeriods } from '@/utils/periods';
import { describeBestPeriod, describeLatestAverage } from '@/utils/statsText';

import { AverageWordsChart } from './AverageWordsChart';
import { ChartCard } from './ChartCard';
import { EntryCountChart } from './EntryCountChart';

const RANGE_OPTIONS = [
  { value: '4weeks', label: '4 weeks' },
  { value: '6months', label: '6 months' },
  { value: '12months', label: '12 months' },
] as const;

export function RangeCharts({ entries, today }: { entries: EntryMetrics[]; today: DateKey }) {
  const locale = useLocale();
  const [range, setRange] = useState<StatsRange>('4weeks');
  const buckets = calculateBuckets(entries, listPeriods(range, today, locale.firstWeekday));

  return (
    <>
      <SegmentedControl label="Range" options={RANGE_OPTIONS} value={range} onChange={setRange} />
      <ChartCard
        title={range === '4weeks' ? 'Entries per week' : 'Entries per month'}
        subtitle={describeBestPeriod(buckets, locale)}
      >
        <EntryCountChart buckets={buckets} />
      </ChartCard>
      <ChartCard title="Average words per entry" subtitle={describeLatestAverage(buckets, locale)}>
        <AverageWordsChart buckets={buckets} />
      </ChartCard>
    </>
  );
}
