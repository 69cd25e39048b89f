import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/utils/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

interface ButtonColors {
  background?: ColorName;
  foreground: ColorName;
}

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  tinted: { background: 'accentTint', foreground: 'accent' },
  /** For use directly on the wallpaper. */
  surface: { background: 'card', foreground: 'accent' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  plain: { foreground: 'textSecondary' },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = { background: 'track', foreground: 'textSecondary' };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground }: ButtonColors = isDisabled
    ? DISABLED_COLORS
    : VARIANT_COLORS[variant];
  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={foreground} />}
      <AppText variant="cardTitle" color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 24,
    paddingVertical: 8,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 20 },
  label: { flexShrink: 1 },
});
