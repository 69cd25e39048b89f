import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import type { InlinePickerProps } from '@/services/dateTimePicker/dateTimePicker';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The browser's date and time inputs, in place of the native picker. */
export function BrowserPicker({ mode, value, maximumDate, theme, onChange }: InlinePickerProps) {
  const inputFormat = INPUT_FORMATS[mode];

  function changeValue(inputText: string) {
    const nextValue = parse(inputText, inputFormat, value);
    if (isValid(nextValue) && !(maximumDate && nextValue > maximumDate)) onChange(nextValue);
  }

  return (
    <input
      type={mode}
      aria-label={mode === 'date' ? 'Day' : 'Time of day'}
      defaultValue={format(value, inputFormat)}
      max={maximumDate && format(maximumDate, inputFormat)}
      onChange={(event) => changeValue(event.target.value)}
      style={{
        margin: '16px 0',
        padding: '16px 20px',
        border: 0,
        borderRadius: 16,
        fontSize: 24,
        fontFamily: theme.textStyles.label.fontFamily,
        color: theme.colors.accent,
        background: theme.colors.accentTint,
        colorScheme: theme.scheme,
      }}
    />
  );
}
