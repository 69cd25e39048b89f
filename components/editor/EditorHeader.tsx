import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { DateTimePrompt } from '@/components/shared/DateTimePrompt';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { ScalePressable } from '@/components/shared/ScalePressable';
import {
  CARD_GAP,
  COMPACT_FONT_SCALE_LIMIT,
  MIN_TOUCH_SIZE,
  SCREEN_PADDING,
} from '@/constants/theme';
import type { EntryEditor } from '@/hooks/useEntryEditor';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useToday';
import { selectCanSave } from '@/store/editorStore';
import { formatDate } from '@/utils/dateFormat';
import { parseDateKey, toDateKey } from '@/utils/dateKey';
import { getGreeting } from '@/utils/greeting';

// Below this width the weekday does not fit beside the Save button.
const WEEKDAY_MIN_WIDTH = 380;

interface EditorHeaderProps {
  editor: EntryEditor;
  onSave: () => void;
  onBack?: () => void;
}

export function EditorHeader({ editor, onSave, onBack }: EditorHeaderProps) {
  const locale = useLocale();
  const today = useToday();
  const date = useStore(editor.store, (state) => state.draft.date);
  const hasEntry = useStore(editor.store, (state) => state.savedEntry !== null);
  const isReady = useStore(editor.store, (state) => state.status === 'ready');
  const canSave = useStore(editor.store, selectCanSave);
  const { fontScale } = useWindowDimensions();
  const hasRoomForWeekday = useSafeAreaFrame().width / fontScale >= WEEKDAY_MIN_WIDTH && !onBack;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function getCaption(): string {
    if (date === today) return getGreeting(new Date().getHours());
    const activity = hasEntry ? 'Editing' : 'Looking back';
    return date.slice(0, 4) === today.slice(0, 4) ? activity : `${activity} · ${date.slice(0, 4)}`;
  }

  function closePicker(value: Date | null) {
    setIsPickerOpen(false);
    if (value) void editor.changeDate(toDateKey(value));
  }

  return (
    <View style={styles.header}>
      {onBack && <IconButton label="Back" icon="chevron-back" onPress={onBack} />}
      <ScalePressable
        aria-label={`Date, ${formatDate(date, 'full', locale)}`}
        disabled={!isReady}
        onPress={() => setIsPickerOpen(true)}
        style={styles.dateButton}
      >
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {getCaption()}
        </AppText>
        <View style={styles.dateRow}>
          <AppText
            variant="subtitle"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.date}
          >
            {formatDate(date, hasRoomForWeekday ? 'weekdayDayMonth' : 'dayMonth', locale)}
          </AppText>
          <Icon name="chevron-down" size={18} color="textSecondary" />
        </View>
      </ScalePressable>
      <Button label="Save" isCompact isDisabled={!canSave} onPress={onSave} />
      <DateTimePrompt
        isOpen={isPickerOpen}
        title="Choose a day"
        mode="date"
        value={parseDateKey(date > today ? today : date)}
        maximumDate={parseDateKey(today)}
        onClose={closePicker}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: CARD_GAP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  dateButton: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingLeft: 4 },
  dateRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  date: { flexShrink: 1 },
});
