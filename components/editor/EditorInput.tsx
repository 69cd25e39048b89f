import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { applyOpacity } from '@/utils/color';

/** A borderless multi-line field in the writer's font. */
export function EditorInput({ style, ...props }: TextInputProps) {
  const { colors, textStyles, scheme } = useTheme();
  return (
    <TextInput
      {...props}
      multiline
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // iOS derives the cursor from selectionColor; Android paints it opaque behind the text.
      selectionColor={Platform.OS === 'android' ? applyOpacity(colors.accent, 0.3) : colors.accent}
      keyboardAppearance={scheme}
      style={[textStyles.entry, styles.field, style]}
    />
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: 20, textAlignVertical: 'top' } });
