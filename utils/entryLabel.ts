import type { EntryPreview } from '@/types/entry';
import type { Locale } from '@/types/locale';

import { formatDate } from './dateFormat';
import { formatCount } from './text';

/** Returns the accessible name of a row that opens an entry. */
export function formatEntryLabel(
  { date, rating, preview }: Pick<EntryPreview, 'date' | 'rating' | 'preview'>,
  locale: Locale,
): string {
  return `${formatDate(date, 'full', locale)}, ${formatCount(rating, 'star')}, ${preview}`;
}
