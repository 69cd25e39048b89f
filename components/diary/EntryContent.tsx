import { StyleSheet, View } from 'react-native';

import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Divider } from '@/components/shared/Divider';
import { RatingBadge } from '@/components/shared/RatingBadge';
import { useLocale } from '@/hooks/useLocale';
import type { Entry } from '@/types/entry';
import { formatDate, formatTimestamp } from '@/utils/dateFormat';
import { formatCount } from '@/utils/text';

export function EntryContent({ entry }: { entry: Entry }) {
  const locale = useLocale();
  const timestamps = [`Written ${formatTimestamp(entry.createdAt, locale)}`];
  if (entry.updatedAt !== entry.createdAt)
    timestamps.push(`Edited ${formatTimestamp(entry.updatedAt, locale)}`);

  return (
    <>
      <View style={styles.date}>
        <AppText variant="caption" color="textSecondary">
          {formatDate(entry.date, 'weekday', locale)}
        </AppText>
        <AppText role="heading" variant="title">
          {formatDate(entry.date, 'long', locale)}
        </AppText>
      </View>
      <Card style={styles.card}>
        <View style={styles.summary}>
          <RatingBadge rating={entry.rating} size={20} />
          <AppText variant="caption" color="textSecondary">
            {formatCount(entry.wordCount, 'word')}
          </AppText>
        </View>
        <AppText variant="entry" selectable>
          {entry.text}
        </AppText>
        {entry.images.length > 0 && <PhotoGrid images={entry.images} />}
        <Divider />
        <AppText variant="caption" color="textSecondary">
          {timestamps.join(' · ')}
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  date: { paddingHorizontal: 4 },
  card: { padding: 20, gap: 14 },
  summary: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
