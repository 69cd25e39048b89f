import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Background } from '@/components/shared/Background';
import { Card } from '@/components/shared/Card';
import { RatingBadge } from '@/components/shared/RatingBadge';
import { CARD_GAP, COMPACT_FONT_SCALE_LIMIT, RADIUS, SCREEN_PADDING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

// Fits two lines at size L, so that a choice does not move the controls below.
const MIN_HEIGHT = 124;

export function AppearancePreview() {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { borderColor: colors.track }]}>
      <View style={styles.wallpaper}>
        <Background />
      </View>
      <Card style={styles.card}>
        <View style={styles.header}>
          <AppText
            variant="overline"
            color="accent"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            Preview
          </AppText>
          <RatingBadge rating={1} />
        </View>
        <AppText variant="entry" numberOfLines={2} maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          I kept a promise to myself today.
        </AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: MIN_HEIGHT,
    marginHorizontal: SCREEN_PADDING,
    marginBottom: CARD_GAP,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  // Shows a band above the bottom edge, where the illustrations have the most detail.
  wallpaper: { position: 'absolute', top: 0, right: 0, bottom: '-60%', left: 0 },
  card: { paddingHorizontal: 14, paddingTop: 12, paddingBottom: 8, borderRadius: RADIUS.field },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
