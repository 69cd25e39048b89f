import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/shared/Icon';
import { formatCount } from '@/utils/text';

const POP_SCALE = 1.5;

function Star({ isEarned }: { isEarned: boolean }) {
  const scale = useSharedValue(1);
  const wasEarned = useRef(isEarned);
  useEffect(() => {
    if (isEarned && !wasEarned.current) {
      scale.set(withSequence(withTiming(POP_SCALE, { duration: 120 }), withSpring(1)));
    }
    wasEarned.current = isEarned;
  }, [isEarned, scale]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={animatedStyle}>
      <Icon name="star" size={18} color={isEarned ? 'star' : 'track'} />
    </Animated.View>
  );
}

/** Shows all three stars, of which `starCount` are filled. */
export function LiveRating({ starCount }: { starCount: number }) {
  return (
    <View
      accessible
      role="img"
      aria-label={starCount === 0 ? 'No stars yet' : formatCount(starCount, 'star')}
      style={styles.row}
    >
      {[1, 2, 3].map((rating) => (
        <Star key={rating} isEarned={rating <= starCount} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 2 } });
