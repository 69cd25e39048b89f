import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Logo } from '@/components/shared/Logo';
import { useLocale } from '@/hooks/useLocale';
import type { DateKey } from '@/types/entry';
import { parseDateKey } from '@/utils/dateKey';
import { formatMonth, type MonthKey, toMonthKey } from '@/utils/monthKey';
import { formatCount } from '@/utils/text';

interface MonthSummaryProps {
  month: MonthKey;
  entryCount: number;
  today: DateKey;
}

export function MonthSummary({ month, entryCount, today }: MonthSummaryProps) {
  const monthName = formatMonth(month, 'month', useLocale());
  const elapsedDayCount =
    month === toMonthKey(today)
      ? parseDateKey(today).getDate()
      : getDaysInMonth(parseDateKey(`${month}-01`));
  return (
    <Card accessible style={styles.card}>
      <Logo size={44} />
      <View style={styles.texts}>
        <AppText variant="cardTitle">
          {entryCount === 0
            ? `${monthName} is a blank page`
            : `${formatCount(entryCount, 'day')} of praise in ${monthName}`}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {entryCount < elapsedDayCount
            ? 'Tap an empty day to fill it in.'
            : 'Tap a day to read it again.'}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: 2 },
});
