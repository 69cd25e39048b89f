import { z } from 'zod';

import type { DateKey } from '@/types/entry';
import type { SourceEntry } from '@/types/transfer';
import { toDateKey } from '@/utils/dateKey';

import { convertMarkdownToText } from './markdownToText';
import { offsetTimestampSchema } from './timestamp';

const dayOneEntrySchema = z.object({
  creationDate: z.string().nullish(),
  modifiedDate: z.string().nullish(),
  timeZone: z.string().nullish(),
  text: z.string().nullish(),
  photos: z
    .array(z.object({ md5: z.string().nullish(), orderInEntry: z.coerce.number().catch(0) }))
    .nullish(),
});

const dayOneJournalSchema = z.union([
  z.object({ metadata: z.object({}), entries: z.tuple([]) }),
  z.object({ entries: z.array(z.unknown()).refine((entries) => entries.some(hasCreationDate)) }),
]);

function hasCreationDate(entry: unknown): boolean {
  return typeof entry === 'object' && entry !== null && 'creationDate' in entry;
}

/** Returns the unvalidated entries, or null when `json` is not a Day One journal. */
export function findDayOneEntries(json: unknown): unknown[] | null {
  return dayOneJournalSchema.safeParse(json).data?.entries ?? null;
}

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat | null>();

// Uses only numeric fields: Hermes implements `timeZoneName` differently on each platform.
function createFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    const fields = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
    return new Intl.DateTimeFormat('en-US', { ...fields, calendar: 'gregory', timeZone });
  } catch {
    return null;
  }
}

/** Returns null when `timeZone` is unknown. */
function getDateInTimeZone(instant: Date, timeZone: string): DateKey | null {
  if (!formattersByTimeZone.has(timeZone)) {
    formattersByTimeZone.set(timeZone, createFormatter(timeZone));
  }
  const formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) return null;
  const [month, day, year = ''] = formatter.format(instant).split('/');
  return `${year.padStart(4, '0')}-${month}-${day}`;
}

function getEntryDate(timestamp: string, timeZone?: string | null): DateKey {
  const instant = new Date(timestamp);
  const zonedDate = timeZone ? getDateInTimeZone(instant, timeZone) : null;
  return zonedDate ?? (timestamp.endsWith('Z') ? toDateKey(instant) : timestamp.slice(0, 10));
}

/** `findPhoto` maps a photo's MD5 hash to its ZIP member name. Throws a ZodError. */
export function parseDayOneEntry(
  json: unknown,
  index: number,
  findPhoto: (md5: string) => string | null,
): SourceEntry {
  const entry = dayOneEntrySchema.parse(json);
  const text = convertMarkdownToText(entry.text ?? '');
  const photos = (entry.photos ?? [])
    .sort((first, second) => first.orderInEntry - second.orderInEntry)
    .map(({ md5 }) => ({ memberName: md5 ? findPhoto(md5) : null }));
  const creationDate = offsetTimestampSchema.safeParse(entry.creationDate).data;
  if (!creationDate) return { date: null, location: `Entry ${index + 1}`, text, photos };
  const modifiedDate = offsetTimestampSchema.safeParse(entry.modifiedDate).data ?? creationDate;
  return {
    date: getEntryDate(creationDate, entry.timeZone),
    text,
    photos,
    createdAt: new Date(creationDate).toISOString(),
    updatedAt: new Date(modifiedDate).toISOString(),
  };
}
