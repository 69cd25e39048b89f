import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Icon, type IconName } from '@/components/shared/Icon';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Streaks } from '@/utils/streaks';
import { formatCount, formatInteger } from '@/utils/text';

const NARROW_FRAME_WIDTH = 375;

interface SummaryItemProps {
  icon: IconName;
  label: string;
  value: number;
  /** Spoken after the value. */
  unit?: string;
}

function SummaryItem({ icon, label, value, unit }: SummaryItemProps) {
  const valueText = formatInteger(value);
  const isNarrow = useSafeAreaFrame().width < NARROW_FRAME_WIDTH;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${unit ? formatCount(value, unit) : valueText}`}
      style={styles.item}
    >
      <View style={styles.value}>
        <Icon name={icon} size={isNarrow ? 15 : 18} color="accent" />
        <AppText
          variant={isNarrow ? 'heading' : 'subtitle'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {valueText}
        </AppText>
      </View>
      <AppText
        variant={isNarrow ? 'footnote' : 'caption'}
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {label}
      </AppText>
    </View>
  );
}

export function SummaryCard({ entryCount, streaks }: { entryCount: number; streaks: Streaks }) {
  const { colors } = useTheme();
  const separator = <View style={[styles.separator, { backgroundColor: colors.border }]} />;
  return (
    <Card style={styles.card}>
      <SummaryItem icon="book" label="Total entries" value={entryCount} />
      {separator}
      <SummaryItem icon="flame" label="Current streak" value={streaks.current} unit="day" />
      {separator}
      <SummaryItem icon="trophy" label="Longest streak" value={streaks.longest} unit="day" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 14, flexDirection: 'row' },
  item: { flex: 1, paddingHorizontal: 2, alignItems: 'center', gap: 2 },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 4,
  },
  separator: { width: 1 },
});
