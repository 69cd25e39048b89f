import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { Rating } from '@/types/entry';

// The size repeats what the color shows, for users who cannot tell the colors apart.
const DOT_SIZES = { 1: 6, 2: 8, 3: 10 } as const;

export function RatingDot({ rating }: { rating: Rating }) {
  const { colors } = useTheme();
  const size = DOT_SIZES[rating];
  return (
    <View
      testID="rating-dot"
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: colors.rating[rating],
      }}
    />
  );
}
