import type { ComponentType } from 'react';

import type { Locale } from '@/types/locale';
import type { Theme } from '@/utils/theme';

export interface DateTimeRequest {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
}

export interface InlinePickerProps extends DateTimeRequest {
  theme: Theme;
  onChange: (value: Date) => void;
}

/** Android opens its own dialog. iOS provides a view, which the app shows in a sheet. */
export type DateTimePicker =
  | { kind: 'dialog'; open(request: DateTimeRequest, locale: Locale): Promise<Date | null> }
  | { kind: 'inline'; Picker: ComponentType<InlinePickerProps> };
