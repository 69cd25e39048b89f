import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { LOGO_PETALS, LOGO_SPIRAL, LOGO_STROKE_WIDTH, LOGO_VIEW_BOX } from '@/constants/logo';
import { useTheme } from '@/hooks/useTheme';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const STROKE_DURATION_MS = 350;

function AnimatedStroke({ stroke, delayMs }: { stroke: typeof LOGO_SPIRAL; delayMs: number }) {
  const { path, length } = stroke;
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withDelay(delayMs, withTiming(1, { duration: STROKE_DURATION_MS, easing: Easing.linear })),
    );
  }, [progress, delayMs]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
    // A zero-length dash would still draw its round cap.
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));
  return <AnimatedPath d={path} strokeDasharray={[length, length]} animatedProps={animatedProps} />;
}

export function Logo({ size, isAnimated }: { size: number; isAnimated?: boolean }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={LOGO_VIEW_BOX}>
        <G
          fill="none"
          stroke={colors.accent}
          strokeWidth={LOGO_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {[LOGO_SPIRAL, LOGO_PETALS].map((stroke, index) =>
            isAnimated ? (
              <AnimatedStroke
                key={stroke.path}
                stroke={stroke}
                delayMs={index * STROKE_DURATION_MS}
              />
            ) : (
              <Path key={stroke.path} d={stroke.path} />
            ),
          )}
        </G>
      </Svg>
    </View>
  );
}
