import { type ComponentType, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { DateTimeRequest, InlinePickerProps } from '@/services/dateTimePicker/dateTimePicker';
import { logError } from '@/services/logging';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface InlineFormProps {
  Picker: ComponentType<InlinePickerProps>;
  request: DateTimeRequest;
  onSubmit: (value: Date) => void;
}

function InlineForm({ Picker, request, onSubmit }: InlineFormProps) {
  const theme = useTheme();
  const [value, setValue] = useState(request.value);
  return (
    <>
      <View style={styles.picker}>
        <Picker {...request} value={value} theme={theme} onChange={setValue} />
      </View>
      <Button label="Done" onPress={() => onSubmit(value)} />
    </>
  );
}

interface DateTimePromptProps extends DateTimeRequest {
  isOpen: boolean;
  title: string;
  /** `value` is null when the user cancels. */
  onClose: (value: Date | null) => void;
}

/** Asks for a date or a time with the platform's own picker. */
export function DateTimePrompt({ isOpen, title, onClose, ...request }: DateTimePromptProps) {
  const { dateTimePicker } = useServices();
  const locale = useLocale();

  const openDialog = useEffectEvent(() => {
    if (dateTimePicker.kind !== 'dialog') return;
    dateTimePicker.open(request, locale).then(onClose, (error: unknown) => {
      logError(error);
      onClose(null);
    });
  });
  useEffect(() => {
    if (isOpen) openDialog();
  }, [isOpen]);

  if (dateTimePicker.kind === 'dialog') return null;
  return (
    <Sheet isOpen={isOpen} title={title} onClose={() => onClose(null)}>
      <InlineForm Picker={dateTimePicker.Picker} request={request} onSubmit={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
