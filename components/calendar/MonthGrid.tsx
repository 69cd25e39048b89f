import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/shared/AppText';
import { useLocale } from '@/hooks/useLocale';
import { formatDate } from '@/utils/dateFormat';
import { addDaysToKey } from '@/utils/dateKey';
import type { MonthKey } from '@/utils/monthKey';

import { CalendarDay, CalendarDayContext, type CalendarDayState } from './CalendarDay';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
// Adding an ISO weekday to this Sunday gives a date on that weekday.
const REFERENCE_SUNDAY = '2023-12-31';
const SWIPE_ACTIVATION_DISTANCE = 16;
const SWIPE_MIN_DISTANCE = 48;

/** Hidden from screen readers, because the name of each day includes its weekday. */
function WeekdayNames() {
  const locale = useLocale();
  return (
    <View aria-hidden style={styles.weekdays}>
      {Array.from({ length: 7 }, (_, index) => (
        <AppText
          key={index}
          testID="weekday-name"
          variant="caption"
          color="textSecondary"
          isCentered
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.weekday}
        >
          {formatDate(
            addDaysToKey(REFERENCE_SUNDAY, locale.firstWeekday + index),
            'weekdayShort',
            locale,
          )}
        </AppText>
      ))}
    </View>
  );
}

interface MonthGridProps extends CalendarDayState {
  month: MonthKey;
  onShiftMonth: (monthCount: number) => void;
}

export function MonthGrid({ month, onShiftMonth, ...dayState }: MonthGridProps) {
  const { firstWeekday } = useLocale();
  // The library's own swipe works only with its own header, which has English names.
  const swipeGesture = Gesture.Pan()
    .withTestId('month-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_MIN_DISTANCE) {
        onShiftMonth(translationX < 0 ? 1 : -1);
      }
    });

  return (
    <CalendarDayContext value={dayState}>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false}>
          <Calendar
            // The library reads `current` only on mount.
            key={month}
            current={`${month}-01`}
            firstDay={firstWeekday % 7}
            hideExtraDays
            customHeader={WeekdayNames}
            dayComponent={CalendarDay}
            theme={CALENDAR_THEME}
          />
        </View>
      </GestureDetector>
    </CalendarDayContext>
  );
}

const styles = StyleSheet.create({
  weekdays: { paddingTop: 4, paddingBottom: 8, flexDirection: 'row' },
  weekday: { flex: 1 },
});
