import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { RatingBadge } from '@/components/shared/RatingBadge';
import { ScalePressable } from '@/components/shared/ScalePressable';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import type { SearchMatch } from '@/services/entries/searchQueries';
import type { DateKey } from '@/types/entry';
import { formatDate } from '@/utils/dateFormat';
import { formatEntryLabel } from '@/utils/entryLabel';
import { createSearchExcerpt } from '@/utils/searchExcerpt';

/** Memoized, because a keystroke usually changes only the excerpt of a result. */
const ResultSummary = memo(function ResultSummary({ date, rating }: Omit<SearchMatch, 'text'>) {
  const locale = useLocale();
  return (
    <View style={styles.summary}>
      <AppText variant="captionStrong" color="textSecondary" style={styles.date}>
        {formatDate(date, 'full', locale)}
      </AppText>
      <RatingBadge rating={rating} />
    </View>
  );
});

interface SearchResultCardProps {
  match: SearchMatch;
  terms: string[];
  onOpen: (date: DateKey) => void;
}

export function SearchResultCard({
  match: { date, rating, text },
  terms,
  onOpen,
}: SearchResultCardProps) {
  const locale = useLocale();
  const { colors, textStyles } = useTheme();
  const segments = createSearchExcerpt(text, terms);
  const preview = segments.map((segment) => segment.text).join('');
  const matchStyle = {
    fontFamily: textStyles.heading.fontFamily,
    color: colors.accent,
    backgroundColor: colors.accentTint,
  };
  return (
    <ScalePressable
      aria-label={formatEntryLabel({ date, rating, preview }, locale)}
      onPress={() => onOpen(date)}
    >
      <Card style={styles.card}>
        <ResultSummary date={date} rating={rating} />
        <AppText variant="entryPreview">
          {segments.map((segment, index) =>
            segment.isMatch ? (
              <Text key={index} testID="search-match" style={matchStyle}>
                {segment.text}
              </Text>
            ) : (
              segment.text
            ),
          )}
        </AppText>
      </Card>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  date: { flex: 1 },
});
