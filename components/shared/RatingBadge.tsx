import { StyleSheet, View } from 'react-native';

import type { Rating } from '@/types/entry';
import { formatCount } from '@/utils/text';

import { Icon } from './Icon';

/** Shows the earned stars only. */
export function RatingBadge({ rating, size = 14 }: { rating: Rating; size?: number }) {
  return (
    <View accessible role="img" aria-label={formatCount(rating, 'star')} style={styles.row}>
      {Array.from({ length: rating }, (_, index) => (
        <Icon key={index} name="star" size={size} color="star" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 2 } });
