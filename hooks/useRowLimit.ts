import { useCallback, useState } from 'react';

const INITIAL_ROW_LIMIT = 30;

/**
 * The LIMIT of a list query that grows as the user scrolls. Every reload reads from the first row,
 * so an edit cannot leave a stale page; doubling keeps the total work linear.
 */
export function useRowLimit() {
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  // A `loadedRowCount` below the limit means that the query returned every row, or is pending.
  const loadMore = useCallback(
    (loadedRowCount: number) =>
      setRowLimit((limit) => (loadedRowCount === limit ? limit * 2 : limit)),
    [],
  );
  return { rowLimit, loadMore, resetRowLimit: () => setRowLimit(INITIAL_ROW_LIMIT) };
}
