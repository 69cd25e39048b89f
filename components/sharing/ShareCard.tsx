import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Background } from '@/components/shared/Background';
import { Logo } from '@/components/shared/Logo';
import { Photo } from '@/components/shared/Photo';
import { RADIUS } from '@/constants/theme';
import { DIARY_FONTS } from '@/constants/typography';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import type { Entry, EntryImage } from '@/types/entry';
import { formatDate } from '@/utils/dateFormat';
import { fitCardText } from '@/utils/shareText';

const LINE_HEIGHT_RATIO = 1.45;
// A taller photo is cropped.
const MIN_PHOTO_ASPECT_RATIO = 3 / 4;

interface ShareCardProps {
  ref: Ref<View>;
  entry: Entry;
  photo?: EntryImage;
}

/** The view that is captured as the shared picture. It ignores the system text size. */
export function ShareCard({ ref, entry, photo }: ShareCardProps) {
  const { appearance, colors } = useTheme();
  const locale = useLocale();
  const { text, fontSize } = fitCardText(entry.text);
  const scaledFontSize = fontSize * DIARY_FONTS[appearance.fontFamily].scale;
  const textStyle = { fontSize: scaledFontSize, lineHeight: scaledFontSize * LINE_HEIGHT_RATIO };

  return (
    // Android removes layout-only views, and a removed view cannot be captured.
    <View ref={ref} collapsable={false} testID="share-card" style={styles.picture}>
      <Background />
      <View style={[styles.paper, { backgroundColor: colors.card, borderColor: colors.border }]}>
        <AppText variant="overline" color="accent" allowFontScaling={false}>
          {formatDate(entry.date, 'full', locale)}
        </AppText>
        {photo && (
          <Photo
            localPath={photo.localPath}
            style={{ aspectRatio: Math.max(photo.width / photo.height, MIN_PHOTO_ASPECT_RATIO) }}
          />
        )}
        <AppText variant="entry" allowFontScaling={false} style={textStyle}>
          {text}
        </AppText>
        <View style={styles.signature}>
          <Logo size={22} />
          <AppText variant="footnote" color="textSecondary" allowFontScaling={false}>
            Hanamaru
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: '100%',
    maxWidth: 420,
    minHeight: 300,
    paddingHorizontal: 20,
    paddingTop: 28,
    paddingBottom: 52,
    alignSelf: 'center',
    justifyContent: 'center',
  },
  paper: { padding: 20, borderRadius: RADIUS.card, borderWidth: 1, gap: 12 },
  signature: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 6 },
});
