import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { ScalePressable } from '@/components/shared/ScalePressable';
import { Sheet } from '@/components/shared/Sheet';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { formatMonth, type MonthKey } from '@/utils/monthKey';

import { MonthPicker } from './MonthPicker';
import { PeriodStepper } from './PeriodStepper';

interface MonthHeaderProps {
  month: MonthKey;
  lastMonth: MonthKey;
  onSelectMonth: (month: MonthKey) => void;
  onShiftMonth: (monthCount: number) => void;
}

export function MonthHeader({ month, lastMonth, onSelectMonth, onShiftMonth }: MonthHeaderProps) {
  const locale = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = formatMonth(month, 'monthYear', locale);

  function selectMonth(nextMonth: MonthKey) {
    onSelectMonth(nextMonth);
    setIsPickerOpen(false);
  }

  return (
    <>
      <PeriodStepper unit="month" hasNext={month < lastMonth} onStep={onShiftMonth}>
        <ScalePressable
          aria-label={`${title}, choose a month`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.titleButton}
        >
          <AppText
            variant="heading"
            isCentered
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.title}
          >
            {title}
          </AppText>
          <Icon name="chevron-down" size={14} color="textSecondary" />
        </ScalePressable>
      </PeriodStepper>
      <Sheet isOpen={isPickerOpen} title="Go to month" onClose={() => setIsPickerOpen(false)}>
        <MonthPicker selectedMonth={month} lastMonth={lastMonth} onSelect={selectMonth} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  titleButton: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  title: { flexShrink: 1 },
});
