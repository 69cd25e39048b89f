import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, SCREEN_PADDING } from '@/constants/theme';
import type { SearchMatch, SearchPage } from '@/services/entries/searchQueries';
import type { DateKey } from '@/types/entry';
import { formatEntryCount } from '@/utils/text';

import { ListHeading } from './ListHeading';
import { SearchResultCard } from './SearchResultCard';

interface SearchResultsProps {
  page: SearchPage;
  onOpen: (date: DateKey) => void;
  onEndReached: (loadedRowCount: number) => void;
}

/** Memoized, so that a keystroke does not render the previous results again. */
export const SearchResults = memo(function SearchResults({
  page,
  onOpen,
  onEndReached,
}: SearchResultsProps) {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<SearchMatch>>(null);
  const searchKey = page.terms.join(' ');

  // Scrolling instead of remounting lets each keystroke recycle the rows.
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [searchKey]);

  return (
    <FlashList
      ref={listRef}
      testID="search-results"
      data={page.matches}
      renderItem={({ item }) => (
        <View style={[styles.row, styles.spacedRow]}>
          <SearchResultCard match={item} terms={page.terms} onOpen={onOpen} />
        </View>
      )}
      keyExtractor={(match) => match.date}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => onEndReached(page.matches.length)}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      ListHeaderComponent={
        <View aria-live="polite" style={styles.row}>
          <ListHeading title={`${formatEntryCount(page.matchCount)} found`} detail="Newest first" />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_PADDING },
  spacedRow: { paddingBottom: CARD_GAP },
});
