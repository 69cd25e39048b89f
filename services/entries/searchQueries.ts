import type { Entry } from '@/types/entry';
import { parseSearchTerms } from '@/utils/searchText';

import type { SqlExecutor } from '../database/sqlConnection';

export type SearchMatch = Pick<Entry, 'date' | 'rating' | 'text'>;

export interface SearchPage {
  terms: string[];
  /** The number of matching entries, including those beyond the row limit. */
  matchCount: number;
  /** Newest first. */
  matches: SearchMatch[];
}

/** Finds the entries that contain every word of `searchText`. Returns null when it has no word. */
export async function searchEntries(
  executor: SqlExecutor,
  searchText: string,
  rowLimit: number,
): Promise<SearchPage | null> {
  const terms = parseSearchTerms(searchText);
  if (terms.length === 0) return null;

  // Unlike LIKE, instr() has no wildcards. Unlike a full-text index, it needs no word boundaries.
  const condition = terms.map(() => 'instr(search_text, ?)').join(' AND ');
  const matches = await executor.query<SearchMatch>(
    `SELECT date, rating, text FROM entries WHERE ${condition} ORDER BY date DESC LIMIT ?`,
    [...terms, rowLimit],
  );
  if (matches.length < rowLimit) return { terms, matchCount: matches.length, matches };

  const [row] = await executor.query<{ matchCount: number }>(
    `SELECT count(*) AS matchCount FROM entries WHERE ${condition}`,
    terms,
  );
  return { terms, matchCount: row?.matchCount ?? matches.length, matches };
}
