import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BarChartPropsType, LineChartPropsType } from 'react-native-gifted-charts';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/shared/AppText';
import { COMPACT_FONT_SCALE_LIMIT, MAX_CONTENT_WIDTH, SCREEN_PADDING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import type { PeriodBucket } from '@/types/stats';
import { AXIS_SECTION_COUNT, calculateAxisMaximum } from '@/utils/chartAxis';
import { formatDate } from '@/utils/dateFormat';
import { formatPeriodName } from '@/utils/statsText';

// The padding and border of a Card.
const CARD_INSET = 17;
const PLOT_HEIGHT = 104;
// Room for the label of a value at the axis maximum.
const PLOT_TOP = 22;
const X_AXIS_HEIGHT = 24;
export const Y_AXIS_WIDTH = 34;
const VALUE_LABEL_GAP = 5;
// An upper bound for one character of an axis label at the default text size.
const CHARACTER_WIDTH = 8;

type AxisProps = BarChartPropsType & LineChartPropsType;

interface ChartFrameProps {
  buckets: PeriodBucket[];
  getValue: (bucket: PeriodBucket) => number | null;
  /** The value as a screen reader says it. */
  describeValue: (bucket: PeriodBucket) => string;
  renderChart: (axisProps: AxisProps, columnWidth: number) => ReactNode;
}

/**
 * Sizes a chart and lays one labeled column over it per bucket. The columns carry the values for
 * screen readers, because the chart library has no accessibility props.
 */
export function ChartFrame({ buckets, getValue, describeValue, renderChart }: ChartFrameProps) {
  const { colors, textStyles } = useTheme();
  const locale = useLocale();
  const contentWidth = Math.min(useSafeAreaFrame().width, MAX_CONTENT_WIDTH);
  const chartWidth = contentWidth - 2 * (SCREEN_PADDING + CARD_INSET);
  const columnWidth = (chartWidth - Y_AXIS_WIDTH) / buckets.length;
  const axisMaximum = calculateAxisMaximum(buckets.map((bucket) => getValue(bucket) ?? 0));
  const monthStyle = columnWidth >= 4 * CHARACTER_WIDTH ? 'monthShort' : 'monthNarrow';
  const hasValueLabels = buckets.every(
    (bucket) => String(getValue(bucket) ?? '').length * CHARACTER_WIDTH <= columnWidth,
  );

  const axisProps: AxisProps = {
    parentWidth: chartWidth,
    width: chartWidth - Y_AXIS_WIDTH,
    height: PLOT_HEIGHT,
    yAxisExtraHeight: PLOT_TOP,
    maxValue: axisMaximum,
    noOfSections: AXIS_SECTION_COUNT,
    showFractionalValues: false,
    endSpacing: 0,
    disableScroll: true,
    allowFontScaling: false,
    rulesType: 'solid',
    rulesColor: colors.border,
    xAxisColor: colors.track,
    yAxisThickness: 0,
    yAxisLabelWidth: Y_AXIS_WIDTH,
    yAxisTextStyle: { ...textStyles.footnote, color: colors.textSecondary },
  };

  function renderColumn(bucket: PeriodBucket, index: number) {
    const isCurrent = index === buckets.length - 1;
    const value = getValue(bucket);
    return (
      <View
        key={bucket.startDate}
        accessible
        role="img"
        aria-label={`${formatPeriodName(bucket, isCurrent, locale)}, ${describeValue(bucket)}`}
        style={styles.column}
      >
        {hasValueLabels && value !== null && (
          <AppText
            variant="footnote"
            allowFontScaling={false}
            style={[
              styles.valueLabel,
              {
                backgroundColor: colors.card,
                marginBottom: (value / axisMaximum) * PLOT_HEIGHT + VALUE_LABEL_GAP,
              },
            ]}
          >
            {value}
          </AppText>
        )}
        <AppText
          variant="footnote"
          color={isCurrent ? 'accent' : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.periodLabel}
        >
          {formatDate(bucket.startDate, bucket.unit === 'week' ? 'dayMonth' : monthStyle, locale)}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.frame}>
      <View aria-hidden style={styles.chart}>
        {renderChart(axisProps, columnWidth)}
      </View>
      {buckets.map(renderColumn)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: PLOT_TOP + PLOT_HEIGHT + X_AXIS_HEIGHT,
    paddingLeft: Y_AXIS_WIDTH,
    flexDirection: 'row',
  },
  chart: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  valueLabel: { paddingHorizontal: 1, borderRadius: 4 },
  periodLabel: { height: X_AXIS_HEIGHT, paddingTop: 6 },
});
