import { useEffect, useState } from 'react';

import type { Database } from '@/services/database/database';
import { logError } from '@/services/logging';
import { useEntryChangeStore } from '@/store/entryChangeStore';

import { useDiaryStorage } from './useDiaryStorage';

export type QueryResult<Data> =
  { status: 'loading' } | { status: 'failed'; retry: () => void } | { status: 'ready'; data: Data };

/**
 * Runs `query`, and again when it or any entry changes. The previous data stays until the new data
 * arrives. `query` must be referentially stable.
 */
export function useEntryQuery<Data>(
  query: (database: Database) => Promise<Data>,
): QueryResult<Data> {
  const { database } = useDiaryStorage();
  const revision = useEntryChangeStore((state) => state.revision);
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<QueryResult<Data>>({ status: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    const retry = () => setRetryCount((count) => count + 1);
    query(database).then(
      (data) => {
        if (isCurrent) setResult({ status: 'ready', data });
      },
      (error: unknown) => {
        logError(error);
        if (isCurrent) setResult({ status: 'failed', retry });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [database, query, revision, retryCount]);

  return result;
}
