import { StyleSheet, View } from 'react-native';

import { THREE_STAR_MIN_WORDS, TWO_STAR_MIN_WORDS } from '@/constants/limits';

import { AppText } from './AppText';
import { RatingBadge } from './RatingBadge';

const WORD_RANGES = [
  { rating: 1, label: `1–${TWO_STAR_MIN_WORDS - 1} words` },
  { rating: 2, label: `${TWO_STAR_MIN_WORDS}–${THREE_STAR_MIN_WORDS - 1} words` },
  { rating: 3, label: `${THREE_STAR_MIN_WORDS}+ words` },
] as const;

export function RatingScale() {
  return (
    <View style={styles.row}>
      {WORD_RANGES.map(({ rating, label }) => (
        <View key={rating} accessible style={styles.column}>
          <RatingBadge rating={rating} size={18} />
          <AppText variant="caption" color="textSecondary" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
  column: { flex: 1, alignItems: 'center', gap: 4 },
});
