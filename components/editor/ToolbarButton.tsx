import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { ScalePressable } from '@/components/shared/ScalePressable';
import {
  COMPACT_FONT_SCALE_LIMIT,
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  RADIUS,
} from '@/constants/theme';
import { useIsEditorCompact } from '@/hooks/useIsEditorCompact';
import { useTheme } from '@/hooks/useTheme';

interface ToolbarButtonProps {
  label: string;
  onPress: () => void;
  isActive?: boolean;
  isDisabled?: boolean;
}

/** `children` is the icon. */
export function ToolbarButton({
  label,
  onPress,
  isActive,
  isDisabled,
  children,
}: PropsWithChildren<ToolbarButtonProps>) {
  const { colors } = useTheme();
  const isCompact = useIsEditorCompact();
  return (
    <ScalePressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <View style={[styles.icon, isActive && { backgroundColor: colors.accent }]}>{children}</View>
      {!isCompact && (
        <AppText
          variant="footnote"
          color="textSecondary"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: 6, alignItems: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  icon: {
    width: 44,
    height: 34,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { marginTop: 2, marginBottom: 4 },
});
