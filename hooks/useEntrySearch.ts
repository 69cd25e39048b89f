import { useCallback, useState } from 'react';

import type { Database } from '@/services/database/database';
import { searchEntries } from '@/services/entries/searchQueries';

import { useEntryQuery } from './useEntryQuery';
import { useRowLimit } from './useRowLimit';

export function useEntrySearch() {
  const [searchText, setSearchText] = useState('');
  const { rowLimit, increaseRowLimit, resetRowLimit } = useRowLimit();
  const result = useEntryQuery(
    useCallback(
      (database: Database) => searchEntries(database, searchText, rowLimit),
      [searchText, rowLimit],
    ),
  );
  const page = result.status === 'ready' ? result.data : null;

  return {
    searchText,
    result,
    page,
    changeSearchText(text: string) {
      setSearchText(text);
      resetRowLimit();
    },
    loadMore: () => increaseRowLimit(page?.matches.length ?? 0),
  };
}
