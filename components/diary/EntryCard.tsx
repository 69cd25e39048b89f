import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Photo } from '@/components/shared/Photo';
import { RatingBadge } from '@/components/shared/RatingBadge';
import { ScalePressable } from '@/components/shared/ScalePressable';
import { useLocale } from '@/hooks/useLocale';
import type { DateKey, EntryPreview } from '@/types/entry';
import { formatDate } from '@/utils/dateFormat';
import { formatEntryLabel } from '@/utils/entryLabel';

// Below this screen width, a thumbnail beside the text leaves it two words a line.
const SIDE_THUMBNAIL_MIN_WIDTH = 360;

interface EntryCardProps {
  entry: EntryPreview;
  onOpen: (date: DateKey) => void;
}

export function EntryCard({ entry, onOpen }: EntryCardProps) {
  const locale = useLocale();
  const isNarrow = useSafeAreaFrame().width < SIDE_THUMBNAIL_MIN_WIDTH;
  const { date, preview, rating, thumbnailPath } = entry;
  const thumbnail = thumbnailPath !== null && (
    <Photo localPath={thumbnailPath} style={isNarrow ? styles.smallThumbnail : styles.thumbnail} />
  );
  return (
    <ScalePressable aria-label={formatEntryLabel(entry, locale)} onPress={() => onOpen(date)}>
      <Card style={styles.card}>
        <View style={styles.date}>
          <AppText variant="overline" color="accent">
            {formatDate(date, 'weekdayShort', locale)}
          </AppText>
          <AppText variant="subtitle">{Number(date.slice(8))}</AppText>
          {isNarrow && thumbnail}
        </View>
        <View style={styles.body}>
          <AppText variant="entryPreview">{preview}</AppText>
          <RatingBadge rating={rating} />
        </View>
        {!isNarrow && thumbnail}
      </Card>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, flexDirection: 'row', gap: 12 },
  date: { minWidth: 40, paddingTop: 2, alignItems: 'center' },
  body: { flex: 1, gap: 6 },
  smallThumbnail: { width: 40, height: 40, marginTop: 6 },
  thumbnail: { width: 68, height: 68 },
});
