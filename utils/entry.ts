import type { Entry } from '@/types/entry';

import { calculateRating } from './rating';
import { sanitizeText } from './text';
import { countWords } from './wordCount';

/** Sanitizes `fields.text` and derives `wordCount` and `rating` from it. */
export function createEntry(fields: Omit<Entry, 'wordCount' | 'rating'>): Entry {
  const text = sanitizeText(fields.text);
  const wordCount = countWords(text);
  return { ...fields, text, wordCount, rating: calculateRating(wordCount) };
}
