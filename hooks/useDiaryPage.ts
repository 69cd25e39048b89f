import { useCallback, useEffect, useState } from 'react';

import type { Database } from '@/services/database/database';
import { readDiaryPage } from '@/services/entries/previewQueries';
import { useEntryChangeStore } from '@/store/entryChangeStore';
import { useListSettingsStore } from '@/store/settingStores';
import { type DiaryFilter, moveFilterToDate } from '@/utils/diaryFilter';

import { useEntryQuery } from './useEntryQuery';
import { useRowLimit } from './useRowLimit';

/** The user's filter, which follows each saved entry so that it never hides one. */
function useFilterSelection() {
  const [selection, setSelection] = useState<DiaryFilter | null>(() => {
    // The Diary tab mounts on its first visit, which can come after a save.
    const { savedDate } = useEntryChangeStore.getState();
    return savedDate === null ? null : moveFilterToDate(null, savedDate);
  });
  useEffect(
    () =>
      useEntryChangeStore.subscribe(({ savedDate }) => {
        if (savedDate !== null) setSelection((current) => moveFilterToDate(current, savedDate));
      }),
    [],
  );
  return [selection, setSelection] as const;
}

export function useDiaryPage() {
  const sortOrder = useListSettingsStore((state) => state.value.sortOrder);
  const [selection, setSelection] = useFilterSelection();
  const { rowLimit, loadMore, resetRowLimit } = useRowLimit();
  const result = useEntryQuery(
    useCallback(
      (database: Database) => readDiaryPage(database, { selection, sortOrder, rowLimit }),
      [selection, sortOrder, rowLimit],
    ),
  );

  return {
    result,
    page: result.status === 'ready' ? result.data : null,
    selectFilter(filter: DiaryFilter) {
      setSelection(filter);
      resetRowLimit();
    },
    loadMore,
  };
}
