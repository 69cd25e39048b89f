import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RatingLegend } from '@/components/calendar/RatingLegend';
import { AppText } from '@/components/shared/AppText';
import { Divider } from '@/components/shared/Divider';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import type { DateKey } from '@/types/entry';
import type { EntryMetrics } from '@/types/stats';
import { formatDate } from '@/utils/dateFormat';
import { buildHeatMap, HEAT_MAP_LAYOUT, type HeatLevel } from '@/utils/heatMap';
import { describeRatingCounts } from '@/utils/statsText';
import { formatCount } from '@/utils/text';

import { ChartCard } from './ChartCard';

const { columnCount, rowCount, monthWidth, monthHeight } = HEAT_MAP_LAYOUT;
const GRID_WIDTH = columnCount * monthWidth;
const GRID_HEIGHT = rowCount * monthHeight;

// In day cells. Size repeats the rating for readers who cannot tell the colors apart.
const DOTS: { level: HeatLevel; diameter: number }[] = [
  { level: 0, diameter: 0.36 },
  { level: 1, diameter: 0.58 },
  { level: 2, diameter: 0.75 },
  { level: 3, diameter: 0.92 },
];

/** Draws a year of days as one SVG path per rating, under one labeled view per month. */
export function HeatMapCard({ entries, today }: { entries: EntryMetrics[]; today: DateKey }) {
  const { colors } = useTheme();
  const locale = useLocale();
  const { months, paths } = buildHeatMap(entries, today, locale.firstWeekday);
  const entryCount = months.reduce(
    (sum, { dayCounts }) => sum + dayCounts[1] + dayCounts[2] + dayCounts[3],
    0,
  );

  return (
    <ChartCard
      title="Your last 12 months"
      subtitle={
        entryCount > 0 ? `${formatCount(entryCount, 'day')} of praise` : 'Each entry adds a dot'
      }
    >
      <View style={styles.grid}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${GRID_WIDTH} ${GRID_HEIGHT}`}>
            {DOTS.map(({ level, diameter }) => (
              <Path
                key={level}
                d={paths[level]}
                stroke={level === 0 ? colors.track : colors.rating[level]}
                strokeWidth={diameter}
                strokeLinecap="round"
              />
            ))}
          </Svg>
        </View>
        {months.map(({ startDate, endDate, dayCounts }) => (
          <View
            key={startDate}
            accessible
            role="img"
            aria-label={`${formatDate(startDate, 'monthYear', locale)}, ${describeRatingCounts(dayCounts)}`}
            style={styles.month}
          >
            <AppText
              variant="footnote"
              color={endDate >= today ? 'accent' : 'textSecondary'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              isCentered
            >
              {formatDate(startDate, 'monthShort', locale)}
            </AppText>
          </View>
        ))}
      </View>
      <Divider />
      <RatingLegend />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  grid: {
    marginTop: 4,
    aspectRatio: GRID_WIDTH / GRID_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  month: { width: `${100 / columnCount}%`, aspectRatio: monthWidth / monthHeight },
});
