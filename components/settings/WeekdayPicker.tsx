import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { ScalePressable } from '@/components/shared/ScalePressable';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import { formatDate } from '@/utils/dateFormat';
import { findWeekdayDate, listWeekdays } from '@/utils/reminderSchedule';

// Any date serves to look up the names of the weekdays.
const REFERENCE_DATE = '2024-01-01';

interface WeekdayPickerProps {
  /** ISO 8601 weekdays. */
  weekdays: number[];
  onToggle: (weekday: number) => void;
}

export function WeekdayPicker({ weekdays, onToggle }: WeekdayPickerProps) {
  const { colors } = useTheme();
  const locale = useLocale();
  return (
    <View role="group" aria-label="Reminder days" style={styles.row}>
      {listWeekdays(locale.firstWeekday).map((weekday) => {
        const date = findWeekdayDate(REFERENCE_DATE, weekday);
        const isSelected = weekdays.includes(weekday);
        return (
          <ScalePressable
            key={weekday}
            role="checkbox"
            aria-label={formatDate(date, 'weekday', locale)}
            aria-checked={isSelected}
            onPress={() => onToggle(weekday)}
            style={styles.touchTarget}
          >
            <View
              style={[
                styles.circle,
                { backgroundColor: isSelected ? colors.accent : colors.track },
              ]}
            >
              <AppText
                variant="control"
                color={isSelected ? 'onAccent' : 'textSecondary'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {formatDate(date, 'weekdayNarrow', locale)}
              </AppText>
            </View>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -4, paddingVertical: 10, flexDirection: 'row' },
  touchTarget: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: '88%',
    maxWidth: MIN_TOUCH_SIZE,
    aspectRatio: 1,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
