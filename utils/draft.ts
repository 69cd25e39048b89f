import { MAX_ENTRY_LENGTH, MAX_IMAGE_COUNT } from '@/constants/limits';
import type { DateKey, Draft, Entry } from '@/types/entry';

import { countCodePoints, isBlank } from './text';

export function createDraft(date: DateKey, entry: Entry | null): Draft {
  return { date, text: entry?.text ?? '', images: entry?.images ?? [] };
}

export function hasUnsavedChanges(draft: Draft, savedEntry: Entry | null): boolean {
  if (!savedEntry) return !isBlank(draft.text) || draft.images.length > 0;
  return (
    draft.text !== savedEntry.text ||
    draft.images.length !== savedEntry.images.length ||
    draft.images.some((image, index) => image.id !== savedEntry.images[index]?.id)
  );
}

export type DraftValidation =
  | { kind: 'valid' }
  | { kind: 'empty' }
  | { kind: 'tooLong'; excessLength: number }
  | { kind: 'tooManyImages'; excessImageCount: number };

export function validateDraft({ text, images }: Draft): DraftValidation {
  const excessLength = countCodePoints(text) - MAX_ENTRY_LENGTH;
  if (excessLength > 0) return { kind: 'tooLong', excessLength };
  const excessImageCount = images.length - MAX_IMAGE_COUNT;
  if (excessImageCount > 0) return { kind: 'tooManyImages', excessImageCount };
  return isBlank(text) ? { kind: 'empty' } : { kind: 'valid' };
}

/** Appends the text and images of `draft` to `entry`. The result can exceed the entry limits. */
export function appendDraftToEntry(draft: Draft, entry: Entry): Draft {
  return {
    date: entry.date,
    text: isBlank(draft.text) ? entry.text : `${entry.text}\n\n${draft.text}`,
    images: [...entry.images, ...draft.images],
  };
}

export type DateChangeDecision =
  | { kind: 'load' }
  | { kind: 'moveDraft' }
  | { kind: 'confirmDiscard' }
  | { kind: 'confirmAppend'; targetEntry: Entry };

export function decideDateChange(
  draft: Draft,
  savedEntry: Entry | null,
  targetEntry: Entry | null,
): DateChangeDecision {
  if (!hasUnsavedChanges(draft, savedEntry)) return { kind: 'load' };
  if (savedEntry) return { kind: 'confirmDiscard' };
  return targetEntry ? { kind: 'confirmAppend', targetEntry } : { kind: 'moveDraft' };
}
