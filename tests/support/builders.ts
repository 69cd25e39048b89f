import { randomUUID } from 'node:crypto';

import type { Entry, EntryImage } from '@/types/entry';
import { createEntry } from '@/utils/entry';

/** The date on which every screen test starts, at 20:14 local time. It is a Thursday. */
export const TODAY = '2027-01-21';

export function buildText(wordCount: number) {
  return Array.from({ length: wordCount }, () => 'good').join(' ');
}

export function buildImage(overrides: Partial<EntryImage> = {}): EntryImage {
  const id = randomUUID();
  return { id, localPath: `${id}.jpg`, width: 1600, height: 1200, bytes: 64, ...overrides };
}

export function buildEntry(overrides: Partial<Omit<Entry, 'wordCount' | 'rating'>> = {}): Entry {
  const date = overrides.date ?? TODAY;
  const timestamp = `${date}T09:00:00.000Z`;
  return createEntry({
    id: randomUUID(),
    date,
    text: 'I asked for help.',
    images: [],
    createdAt: timestamp,
    updatedAt: timestamp,
    ...overrides,
  });
}
