import { StyleSheet, View } from 'react-native';

import { MonthGrid } from '@/components/calendar/MonthGrid';
import { MonthHeader } from '@/components/calendar/MonthHeader';
import { MonthSummary } from '@/components/calendar/MonthSummary';
import { RatingLegend } from '@/components/calendar/RatingLegend';
import { Card } from '@/components/shared/Card';
import { Divider } from '@/components/shared/Divider';
import { IconButton } from '@/components/shared/IconButton';
import { QueryStatus } from '@/components/shared/QueryStatus';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useCalendarMonth } from '@/hooks/useCalendarMonth';
import { useToday } from '@/hooks/useToday';
import type { StackScreenProps } from '@/types/navigation';
import { toMonthKey } from '@/utils/monthKey';

export function CalendarScreen({ navigation }: StackScreenProps<'Calendar'>) {
  const today = useToday();
  const { result, selectMonth, shiftMonth } = useCalendarMonth(today);
  const currentMonth = toMonthKey(today);

  const header = (
    <ScreenHeader title="Calendar" onBack={navigation.goBack}>
      {result.status === 'ready' && result.data.month !== currentMonth && (
        <IconButton
          label="Go to this month"
          icon="today-outline"
          onPress={() => selectMonth(currentMonth)}
        />
      )}
    </ScreenHeader>
  );
  if (result.status !== 'ready') {
    return (
      <Screen header={header}>
        <QueryStatus result={result} />
      </Screen>
    );
  }

  const { month, lastMonth, ratings } = result.data;
  return (
    <Screen header={header}>
      <Card style={styles.card}>
        <MonthHeader
          month={month}
          lastMonth={lastMonth}
          onSelectMonth={selectMonth}
          onShiftMonth={shiftMonth}
        />
        <MonthGrid
          month={month}
          today={today}
          ratings={ratings}
          onShiftMonth={shiftMonth}
          onSelectDate={(date) =>
            navigation.navigate(ratings.has(date) ? 'EntryDetail' : 'EditEntry', { date })
          }
        />
        <View style={styles.footer}>
          <Divider />
          <RatingLegend />
        </View>
      </Card>
      <MonthSummary month={month} entryCount={ratings.size} today={today} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 4, paddingTop: 8 },
  footer: { paddingHorizontal: 12, paddingTop: 8, gap: 14 },
});
