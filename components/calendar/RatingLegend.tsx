import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { formatCount } from '@/utils/text';

import { RatingDot } from './RatingDot';

const RATINGS = [1, 2, 3] as const;

export function RatingLegend() {
  return (
    <View style={styles.legend}>
      {RATINGS.map((rating) => (
        <View key={rating} style={styles.item}>
          <RatingDot rating={rating} />
          <AppText variant="caption" color="textSecondary">
            {formatCount(rating, 'star')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 18 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
