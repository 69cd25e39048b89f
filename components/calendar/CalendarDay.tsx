import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { AppText } from '@/components/shared/AppText';
import { ScalePressable } from '@/components/shared/ScalePressable';
import { COMPACT_FONT_SCALE_LIMIT, DISABLED_OPACITY, RADIUS } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import type { DateKey, Rating } from '@/types/entry';
import { formatDate } from '@/utils/dateFormat';
import { formatCount } from '@/utils/text';

import { RatingDot } from './RatingDot';

export interface CalendarDayState {
  today: DateKey;
  ratings: Map<DateKey, Rating>;
  onSelectDate: (date: DateKey) => void;
}

/** react-native-calendars passes only its own props to a day, and memoizes it on them. */
export const CalendarDayContext = createContext<CalendarDayState | null>(null);

export function CalendarDay({ date }: { date?: DateData }) {
  const locale = useLocale();
  const { colors } = useTheme();
  const state = use(CalendarDayContext);
  if (!state || !date) throw new Error('CalendarDay requires date and a CalendarDayContext');

  const { dateString, day } = date;
  const rating = state.ratings.get(dateString);
  const isToday = dateString === state.today;
  // An entry can be in the future after a westward flight, and must still open.
  const isDisabled = dateString > state.today && rating === undefined;
  const dateLabel = `${isToday ? 'Today, ' : ''}${formatDate(dateString, 'full', locale)}`;
  return (
    <ScalePressable
      aria-label={`${dateLabel}, ${rating ? formatCount(rating, 'star') : 'no entry'}`}
      disabled={isDisabled}
      onPress={() => state.onSelectDate(dateString)}
      style={[
        styles.day,
        isToday && { backgroundColor: colors.accentTint },
        isDisabled && styles.disabled,
      ]}
    >
      <AppText
        variant={isToday ? 'cardTitle' : 'label'}
        color={isToday ? 'accent' : 'text'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.number}
      >
        {day}
      </AppText>
      <View style={styles.dotFrame}>{rating && <RatingDot rating={rating} />}</View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    minHeight: 54,
    borderRadius: RADIUS.field,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  number: { fontSize: 16, lineHeight: 22 },
  dotFrame: { height: 12, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
});
