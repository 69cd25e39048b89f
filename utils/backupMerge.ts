import { MAX_ENTRY_LENGTH, MAX_IMAGE_COUNT } from '@/constants/limits';
import type { Entry, EntryImage } from '@/types/entry';

import { createEntry, type EntryContent, hasSameContent } from './entry';
import { countCodePoints } from './text';

/** Returns null when the result exceeds `MAX_ENTRY_LENGTH`. */
function mergeTexts(backupText: string, localText: string): string | null {
  if (backupText.includes(localText.trim())) return backupText;
  if (localText.includes(backupText.trim())) return localText;
  const text = `${backupText}\n\n${localText}`;
  return countCodePoints(text) <= MAX_ENTRY_LENGTH ? text : null;
}

/** Returns null when the result exceeds `MAX_IMAGE_COUNT`. */
function mergeImages(backupImages: EntryImage[], localImages: EntryImage[]): EntryImage[] | null {
  const backupIds = new Set(backupImages.map((image) => image.id));
  const images = [...backupImages, ...localImages.filter((image) => !backupIds.has(image.id))];
  return images.length <= MAX_IMAGE_COUNT ? images : null;
}

/** True when `mergeContent` omits the text or images of `backup`. */
function exceedsMergeLimits(backup: EntryContent, local: EntryContent): boolean {
  return (
    mergeTexts(backup.text, local.text) === null ||
    mergeImages(backup.images, local.images) === null
  );
}

/** Merges the text and the images separately. A field that exceeds its limit keeps its local value. */
export function mergeContent(backup: EntryContent, local: EntryContent): EntryContent {
  return {
    text: mergeTexts(backup.text, local.text) ?? local.text,
    images: mergeImages(backup.images, local.images) ?? local.images,
  };
}

/** Returns one entry for each date in either list. */
export function mergeEntries(backupEntries: Entry[], localEntries: Entry[]): Entry[] {
  const entriesByDate = new Map(localEntries.map((entry) => [entry.date, entry]));
  for (const backupEntry of backupEntries) {
    const localEntry = entriesByDate.get(backupEntry.date);
    const isDifferent = localEntry && !hasSameContent(backupEntry, localEntry);
    entriesByDate.set(
      backupEntry.date,
      isDifferent
        ? createEntry({ ...localEntry, ...mergeContent(backupEntry, localEntry) })
        : backupEntry,
    );
  }
  return [...entriesByDate.values()];
}

export function compareEntries(backupEntries: Entry[], localEntries: Entry[]) {
  const backupEntriesByDate = new Map(backupEntries.map((entry) => [entry.date, entry]));
  const counts = { localOnlyEntryCount: 0, differingEntryCount: 0, overLimitEntryCount: 0 };
  for (const localEntry of localEntries) {
    const backupEntry = backupEntriesByDate.get(localEntry.date);
    if (!backupEntry) {
      counts.localOnlyEntryCount += 1;
    } else if (!hasSameContent(backupEntry, localEntry)) {
      counts.differingEntryCount += 1;
      if (exceedsMergeLimits(backupEntry, localEntry)) counts.overLimitEntryCount += 1;
    }
  }
  return counts;
}
