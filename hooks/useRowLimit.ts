import { useState } from 'react';

const INITIAL_ROW_LIMIT = 30;

/**
 * The LIMIT of a list query that grows as the user scrolls. Every reload reads from the first row,
 * so an edit cannot leave a stale page; doubling keeps the total work linear.
 */
export function useRowLimit() {
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  return {
    rowLimit,
    /** Has no effect when `loadedRowCount` shows that the query returned every row. */
    increaseRowLimit(loadedRowCount: number) {
      if (loadedRowCount === rowLimit) setRowLimit(rowLimit * 2);
    },
    resetRowLimit: () => setRowLimit(INITIAL_ROW_LIMIT),
  };
}
