import { useState } from 'react';
import { View } from 'react-native';

import { DateTimePrompt } from '@/components/shared/DateTimePrompt';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow, SwitchRow } from '@/components/shared/ListRow';
import { useLocale } from '@/hooks/useLocale';
import { useNextReminderLabel } from '@/hooks/useNextReminderLabel';
import { useReminderSwitch } from '@/hooks/useReminderSwitch';
import { useSetting } from '@/hooks/useSetting';
import { useReminderStore } from '@/store/settingStores';
import { showToast } from '@/store/toastStore';
import { formatTime } from '@/utils/dateFormat';
import { getReminderInstant, toggleWeekday, toTimeSetting } from '@/utils/reminderSchedule';

import { ReminderNotice } from './ReminderNotice';
import { WeekdayPicker } from './WeekdayPicker';

// The picker takes a whole date. On this one, no time zone skips an hour.
const PICKER_DATE = '2024-01-15';

export function ReminderCard() {
  const locale = useLocale();
  const [settings, updateSettings] = useSetting(useReminderStore);
  const { isOn, problem, setIsOn } = useReminderSwitch();
  const nextReminderLabel = useNextReminderLabel(settings);
  const [isPickingTime, setIsPickingTime] = useState(false);
  const time = getReminderInstant(PICKER_DATE, settings.time);

  function getDescription() {
    if (!settings.enabled) return 'A gentle nudge to write';
    return problem ? 'Paused' : nextReminderLabel;
  }

  function closeTimePrompt(value: Date | null) {
    setIsPickingTime(false);
    if (value) void updateSettings({ time: toTimeSetting(value) });
  }

  function changeWeekday(weekday: number) {
    const weekdays = toggleWeekday(settings.weekdays, weekday);
    if (weekdays) void updateSettings({ weekdays });
    else showToast({ message: 'Keep at least one day, or turn reminders off.' });
  }

  return (
    <>
      <ListCard>
        <View>
          <SwitchRow
            icon="notifications"
            label="Reminders"
            description={getDescription()}
            isOn={isOn}
            onChange={setIsOn}
          />
          {problem && (
            <ReminderNotice problem={problem} onRequestPermission={() => setIsOn(true)} />
          )}
        </View>
        {settings.enabled && (
          <ListRow
            icon="time"
            label="Time"
            value={formatTime(time, locale)}
            onPress={() => setIsPickingTime(true)}
          />
        )}
        {settings.enabled && (
          <WeekdayPicker weekdays={settings.weekdays} onToggle={changeWeekday} />
        )}
      </ListCard>
      <DateTimePrompt
        isOpen={isPickingTime}
        title="Reminder time"
        mode="time"
        value={time}
        onClose={closeTimePrompt}
      />
    </>
  );
}
