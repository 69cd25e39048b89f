import { StyleSheet } from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/utils/theme';

import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
  /** Omits the circle, for use inside a card. */
  isPlain?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ label, icon, onPress, color, isPlain, isDisabled }: IconButtonProps) {
  const { colors } = useTheme();
  const circleStyle = { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 };
  return (
    <ScalePressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, !isPlain && circleStyle, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={color} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
});
