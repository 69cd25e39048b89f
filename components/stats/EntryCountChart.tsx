import { BarChart } from 'react-native-gifted-charts';

import { useTheme } from '@/hooks/useTheme';
import type { PeriodBucket } from '@/types/stats';
import { applyOpacity } from '@/utils/color';
import { formatEntryCount } from '@/utils/text';

import { ChartFrame, Y_AXIS_WIDTH } from './ChartFrame';

const BAR_WIDTH_RATIO = 0.6;
const MAX_BAR_WIDTH = 32;

export function EntryCountChart({ buckets }: { buckets: PeriodBucket[] }) {
  const { colors } = useTheme();
  const data = buckets.map((bucket, index) => ({
    value: bucket.entryCount,
    frontColor: index === buckets.length - 1 ? colors.accent : applyOpacity(colors.accent, 0.42),
  }));

  return (
    <ChartFrame
      buckets={buckets}
      getValue={(bucket) => bucket.entryCount}
      describeValue={(bucket) => formatEntryCount(bucket.entryCount)}
      renderChart={(axisProps, columnWidth) => {
        const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
        return (
          <BarChart
            {...axisProps}
            data={data}
            barWidth={barWidth}
            barBorderRadius={barWidth / 4}
            spacing={columnWidth - barWidth}
            // Centers the bars. BarChart applies initialSpacing to two nested views, so that
            // offset depends on how the layout engine pads absolute children.
            initialSpacing={0}
            yAxisLabelWidth={Y_AXIS_WIDTH + (columnWidth - barWidth) / 2}
            yAxisLabelContainerStyle={{ width: Y_AXIS_WIDTH }}
            disablePress
          />
        );
      }}
    />
  );
}
