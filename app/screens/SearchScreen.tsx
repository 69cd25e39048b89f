import { useCallback } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { SearchHeader } from '@/components/diary/SearchHeader';
import { SearchResults } from '@/components/diary/SearchResults';
import { EmptyState } from '@/components/shared/EmptyState';
import { QueryStatus } from '@/components/shared/QueryStatus';
import { Screen } from '@/components/shared/Screen';
import { SCREEN_PADDING } from '@/constants/theme';
import { useEntrySearch } from '@/hooks/useEntrySearch';
import type { DateKey } from '@/types/entry';
import type { StackScreenProps } from '@/types/navigation';

export function SearchScreen({ navigation }: StackScreenProps<'Search'>) {
  const { searchText, result, page, changeSearchText, loadMore } = useEntrySearch();
  const openEntry = useCallback(
    (date: DateKey) => {
      Keyboard.dismiss();
      navigation.navigate('EntryDetail', { date });
    },
    [navigation],
  );

  const header = (
    <SearchHeader
      searchText={searchText}
      onChangeText={changeSearchText}
      onBack={navigation.goBack}
    />
  );
  return (
    <Screen layout="list" header={header}>
      {page && page.matchCount > 0 ? (
        <SearchResults page={page} onOpen={openEntry} onEndReached={loadMore} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.state}>
          <QueryStatus result={result} />
          {result.status === 'ready' && !page && (
            <EmptyState
              icon="search-outline"
              title="Find a good moment"
              message="Type a word, a name or a place to search every year of your diary."
            />
          )}
          {page && (
            <EmptyState
              icon="telescope-outline"
              title="Nothing found"
              message="No entry matches your search. Try fewer words, or just part of a word."
            />
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ state: { padding: SCREEN_PADDING, paddingTop: 4 } });
