import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

const VARIANT_COLORS = {
  tinted: { background: 'accentTint', foreground: 'accent' },
  surface: { background: 'card', foreground: 'text' },
  selected: { background: 'accent', foreground: 'onAccent' },
} as const;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibleName?: string;
  /** `surface` is for use directly on the wallpaper. */
  variant?: 'tinted' | 'surface';
  icon?: IconName;
  trailingIcon?: IconName;
  /** When set, the chip is a radio button. */
  isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibleName = label,
  variant = 'tinted',
  icon,
  trailingIcon,
  isSelected,
}: ChipProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[isSelected ? 'selected' : variant];
  const borderColor = variant === 'surface' ? colors.border : 'transparent';
  return (
    <ScalePressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibleName}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, { backgroundColor: colors[background], borderColor }]}>
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <AppText variant="control" color={foreground} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={foreground} />}
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 38,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
