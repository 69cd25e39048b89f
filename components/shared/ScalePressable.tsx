import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { PRESSED_SCALE } from '@/constants/theme';

interface ScalePressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: role `button` by default, with press feedback. */
export function ScalePressable({ style, role = 'button', ...props }: ScalePressableProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      {...props}
      role={role}
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  scaled: { transform: [{ scale: PRESSED_SCALE }] },
});
