import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Divider } from '@/components/shared/Divider';
import { ScalePressable } from '@/components/shared/ScalePressable';
import { RADIUS } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import type { DateKey, EntryPreview } from '@/types/entry';
import { formatDate } from '@/utils/dateFormat';
import { formatEntryLabel } from '@/utils/entryLabel';

interface EntryLineProps {
  entry: EntryPreview;
  isFirstInMonth: boolean;
  isLastInMonth: boolean;
  onOpen: (date: DateKey) => void;
}

/** A row of the simple list. The rows of one month join into one card. */
export function EntryLine({ entry, isFirstInMonth, isLastInMonth, onOpen }: EntryLineProps) {
  const locale = useLocale();
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.section,
        isFirstInMonth && styles.firstSection,
        isLastInMonth ? styles.lastSection : styles.overlappedSection,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <ScalePressable
        aria-label={formatEntryLabel(entry, locale)}
        onPress={() => onOpen(entry.date)}
        style={styles.row}
      >
        <AppText variant="captionStrong" color="accent" style={styles.date}>
          {formatDate(entry.date, 'dayMonth', locale)}
        </AppText>
        <AppText variant="entryPreview" numberOfLines={1} style={styles.firstLine}>
          {entry.firstLine}
        </AppText>
      </ScalePressable>
      {!isLastInMonth && <Divider />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: 16, borderLeftWidth: 1, borderRightWidth: 1 },
  firstSection: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  // FlashList can leave up to 1 pt between rows. An opaque overlap keeps the wallpaper out of it.
  overlappedSection: { paddingBottom: 2, marginBottom: -2 },
  lastSection: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  row: { minHeight: 52, paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 10 },
  date: { minWidth: 50 },
  firstLine: { flex: 1 },
});
