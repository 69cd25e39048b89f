import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/shared/AppText';
import { COMPACT_FONT_SCALE_LIMIT, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { MAX_DICTATION_DURATION_MS } from '@/services/dictation/timedDictation';

const BAR_HEIGHTS = [10, 16, 22, 14, 20, 10];
const MIN_BAR_SCALE = 0.3;

function LevelBar({ level, height }: { level: SharedValue<number>; height: number }) {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: withTiming(Math.max(MIN_BAR_SCALE, level.get()), { duration: 120 }) }],
  }));
  return (
    <Animated.View
      style={[styles.levelBar, { height, backgroundColor: colors.accent }, animatedStyle]}
    />
  );
}

/** Mount it when listening starts: it counts down from then. */
export function ListeningBar({ level }: { level: SharedValue<number> }) {
  const { colors } = useTheme();
  const [secondsLeft, setSecondsLeft] = useState(MAX_DICTATION_DURATION_MS / 1000);
  useEffect(() => {
    const timer = setInterval(() => setSecondsLeft((seconds) => Math.max(0, seconds - 1)), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <View
      accessible
      role="timer"
      aria-label={`Listening, ${secondsLeft} seconds left`}
      style={[styles.bar, { backgroundColor: colors.accentTint }]}
    >
      <View style={styles.levels}>
        {BAR_HEIGHTS.map((height, index) => (
          <LevelBar key={index} level={level} height={height} />
        ))}
      </View>
      <AppText
        variant="control"
        color="accent"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.label}
      >
        Listening…
      </AppText>
      <AppText
        variant="control"
        color="accent"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.time}
      >
        {Math.floor(secondsLeft / 60)}:{String(secondsLeft % 60).padStart(2, '0')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 40,
    paddingHorizontal: 14,
    borderRadius: RADIUS.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  levels: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  levelBar: { width: 3, borderRadius: RADIUS.pill },
  label: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
