import { useCallback, useState } from 'react';

import type { Database } from '@/services/database/database';
import { searchEntries } from '@/services/entries/searchQueries';

import { useEntryQuery } from './useEntryQuery';
import { useRowLimit } from './useRowLimit';

export function useEntrySearch() {
  const [searchText, setSearchText] = useState('');
  const { rowLimit, loadMore, resetRowLimit } = useRowLimit();
  const result = useEntryQuery(
    useCallback(
      (database: Database) => searchEntries(database, searchText, rowLimit),
      [searchText, rowLimit],
    ),
  );

  return {
    searchText,
    result,
    page: result.status === 'ready' ? result.data : null,
    changeSearchText(text: string) {
      setSearchText(text);
      resetRowLimit();
    },
    loadMore,
  };
}
