import { MAX_ENTRY_LENGTH, MAX_IMAGE_COUNT } from '@/constants/limits';
import type { DateKey, Draft, Entry } from '@/types/entry';

import { hasSameContent } from './entry';
import { countCodePoints, isBlank } from './text';

export function createDraft(date: DateKey, entry: Entry | null): Draft {
  return { date, text: entry?.text ?? '', images: entry?.images ?? [] };
}

export function hasUnsavedChanges(draft: Draft, savedEntry: Entry | null): boolean {
  if (!savedEntry) return !isBlank(draft.text) || draft.images.length > 0;
  return !hasSameContent(draft, savedEntry);
}

export function isDraftValid({ text, images }: Draft): boolean {
  return (
    !isBlank(text) && countCodePoints(text) <= MAX_ENTRY_LENGTH && images.length <= MAX_IMAGE_COUNT
  );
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
