import { LineChart } from 'react-native-gifted-charts';

import { useTheme } from '@/hooks/useTheme';
import type { PeriodBucket } from '@/types/stats';
import { formatAverageWordCount } from '@/utils/statsText';

import { ChartFrame } from './ChartFrame';

export function AverageWordsChart({ buckets }: { buckets: PeriodBucket[] }) {
  const { colors } = useTheme();
  const data = buckets.map((bucket) => ({ value: bucket.averageWordCount ?? undefined }));
  const hasValues = buckets.some((bucket) => bucket.entryCount > 0);

  return (
    <ChartFrame
      buckets={buckets}
      getValue={(bucket) => bucket.averageWordCount}
      describeValue={(bucket) => formatAverageWordCount(bucket.averageWordCount)}
      renderChart={(axisProps, columnWidth) => (
        <LineChart
          {...axisProps}
          data={data}
          // By default the library invents a value for a period without entries.
          interpolateMissingValues={false}
          spacing={columnWidth}
          initialSpacing={columnWidth / 2}
          // Without any value the library draws a line along zero.
          color={hasValues ? colors.accent : 'transparent'}
          thickness={2.5}
          dataPointsColor={colors.accent}
          dataPointsRadius={4}
          areaChart
          startFillColor={colors.accent}
          endFillColor={colors.accent}
          startOpacity={0.2}
          endOpacity={0.04}
        />
      )}
    />
  );
}
