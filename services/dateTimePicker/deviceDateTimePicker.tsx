import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { Locale } from '@/types/locale';

import type { DateTimePicker, DateTimeRequest, InlinePickerProps } from './dateTimePicker';

function IosPicker({ theme, onChange, ...request }: InlinePickerProps) {
  return (
    <NativeDateTimePicker
      {...request}
      display={request.mode === 'date' ? 'inline' : 'spinner'}
      accentColor={theme.colors.accent}
      themeVariant={theme.scheme}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

function openAndroidDialog(request: DateTimeRequest, locale: Locale): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...request,
      is24Hour: locale.uses24HourClock,
      onValueChange: (_event, value) => resolve(value),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

export function createDeviceDateTimePicker(): DateTimePicker {
  return Platform.OS === 'android'
    ? { kind: 'dialog', open: openAndroidDialog }
    : { kind: 'inline', Picker: IosPicker };
}
