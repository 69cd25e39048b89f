import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { Photo } from '@/components/shared/Photo';
import { ScalePressable } from '@/components/shared/ScalePressable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import type { OnThisDayEntry } from '@/services/entries/previewQueries';
import type { DateKey } from '@/types/entry';
import { formatDate } from '@/utils/dateFormat';

interface OnThisDayCardProps {
  entry: OnThisDayEntry;
  onOpen: (date: DateKey) => void;
  onDismiss: () => void;
}

export function OnThisDayCard({ entry, onOpen, onDismiss }: OnThisDayCardProps) {
  const locale = useLocale();
  const { colors } = useTheme();
  const { date, ageLabel, preview, thumbnailPath } = entry;
  return (
    <Card style={styles.card}>
      <ScalePressable
        aria-label={`On this day, ${ageLabel}, ${preview}`}
        onPress={() => onOpen(date)}
        style={[styles.content, { backgroundColor: colors.accentTint }]}
      >
        <View style={styles.titleRow}>
          <Icon name="sparkles" size={14} color="accent" />
          <AppText variant="overline" color="accent" style={styles.fill}>
            On this day
          </AppText>
        </View>
        <View style={styles.body}>
          <View style={[styles.fill, styles.texts]}>
            <AppText variant="entryPreview">{preview}</AppText>
            <AppText variant="caption" color="textSecondary">
              {ageLabel} · {formatDate(date, 'medium', locale)}
            </AppText>
          </View>
          {thumbnailPath !== null && <Photo localPath={thumbnailPath} style={styles.thumbnail} />}
        </View>
      </ScalePressable>
      <View style={styles.dismissButton}>
        <IconButton
          label="Hide for today"
          icon="close"
          color="textSecondary"
          isPlain
          onPress={onDismiss}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { padding: 16, paddingTop: 0, borderRadius: RADIUS.card - 1 },
  titleRow: {
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  body: { flexDirection: 'row', gap: 12 },
  fill: { flex: 1 },
  texts: { gap: 6 },
  thumbnail: { width: 68, height: 68 },
  dismissButton: { position: 'absolute', top: 0, right: 2 },
});
