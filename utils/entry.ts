import type { Entry } from '@/types/entry';

import { calculateRating } from './rating';
import { sanitizeText } from './text';
import { countWords } from './wordCount';

export type EntryContent = Pick<Entry, 'text' | 'images'>;

/** Sanitizes `fields.text` and derives `wordCount` and `rating` from it. */
export function createEntry(fields: Omit<Entry, 'wordCount' | 'rating'>): Entry {
  const text = sanitizeText(fields.text);
  const wordCount = countWords(text);
  return { ...fields, text, wordCount, rating: calculateRating(wordCount) };
}

export function hasSameContent(first: EntryContent, second: EntryContent): boolean {
  return (
    first.text === second.text &&
    first.images.length === second.images.length &&
    first.images.every((image, index) => image.id === second.images[index]?.id)
  );
}
