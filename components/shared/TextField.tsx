import { type Ref, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { BUTTON_HEIGHT, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { applyOpacity } from '@/utils/color';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  /** Replaces `hint`, and is announced to screen readers. */
  error?: string;
}

/** A labelled single-line field. With `secureTextEntry` it has a button that reveals the text. */
export function TextField({ label, hint, error, secureTextEntry, ...inputProps }: TextFieldProps) {
  const { colors, textStyles, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorderColor = isFocused ? colors.accent : applyOpacity(colors.textSecondary, 0.7);
  const { fontFamily, color } = textStyles.body;

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="control">
        {label}
      </AppText>
      <View style={[styles.box, { borderColor: error ? colors.danger : validBorderColor }]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance={scheme}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { fontFamily, color }]}
        />
        {secureTextEntry && (
          <IconButton
            label={`${isRevealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            color="textSecondary"
            isPlain
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {(error ?? hint) !== undefined && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'textSecondary'}
        >
          {error ?? hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    paddingRight: 4,
    borderWidth: 1.5,
    borderRadius: RADIUS.field,
    flexDirection: 'row',
    alignItems: 'center',
  },
  // The border of `box` is the focus indicator.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: BUTTON_HEIGHT - 4,
    paddingLeft: 14,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
