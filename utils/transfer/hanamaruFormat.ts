import { unparse } from 'papaparse';
import { z } from 'zod';

import { EXPORT_FORMAT_NAME, EXPORT_FORMAT_VERSION } from '@/constants/transfer';
import type { Entry } from '@/types/entry';
import type { SourceEntry } from '@/types/transfer';

import { ImportError } from './importError';
import { utcTimestampSchema } from './timestamp';

// Leading apostrophes match too, so that escaping is reversible for text such as '=1.
const FORMULA_PATTERN = /^['\s]*[=+\-@]/;
const CSV_NEWLINE = '\r\n';

/** The byte order mark makes Excel read the file as UTF-8. */
export const CSV_HEADER = `\uFEFFdate,text,stars,words,photos,created_at,updated_at${CSV_NEWLINE}`;
export const JSON_HEADER = `{"format":"${EXPORT_FORMAT_NAME}","version":${EXPORT_FORMAT_VERSION},"entries":[`;
export const JSON_FOOTER = '\n]}\n';

const exportHeaderSchema = z.object({ format: z.literal(EXPORT_FORMAT_NAME), version: z.number() });
const exportBodySchema = z.object({ entries: z.array(z.unknown()) });
const exportedEntrySchema = z.object({
  id: z.uuid(),
  date: z.string(),
  text: z.string(),
  photos: z.array(
    z.object({ file: z.string(), width: z.int().positive(), height: z.int().positive() }),
  ),
  createdAt: utcTimestampSchema,
  updatedAt: utcTimestampSchema,
});
const dateSchema = z.iso.date();

export function getPhotoMemberName(entry: Entry, position: number): string {
  return `photos/${entry.date}-${position + 1}.jpg`;
}

/** Returns the element at `index` of the `entries` array, with its leading separator. */
export function formatJsonEntry(entry: Entry, index: number): string {
  const { id, date, text, wordCount, rating, createdAt, updatedAt } = entry;
  const photos = entry.images.map(({ width, height }, position) => ({
    file: getPhotoMemberName(entry, position),
    width,
    height,
  }));
  const json = JSON.stringify({ id, date, text, wordCount, rating, photos, createdAt, updatedAt });
  return `${index === 0 ? '' : ','}\n${json}`;
}

export function formatCsvRow(entry: Entry): string {
  const { date, text, rating, wordCount, createdAt, updatedAt } = entry;
  const photos = entry.images.map((_, position) => getPhotoMemberName(entry, position)).join(' ');
  const cells = [date, text, rating, wordCount, photos, createdAt, updatedAt];
  return unparse([cells], { escapeFormulae: FORMULA_PATTERN, quotes: [false, true] }) + CSV_NEWLINE;
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** Returns the unvalidated entries, or null when `json` is not a Hanamaru export. */
export function findHanamaruEntries(json: unknown): unknown[] | null {
  const header = exportHeaderSchema.safeParse(json).data;
  if (!header) return null;
  if (header.version > EXPORT_FORMAT_VERSION) throw new ImportError('newerVersion');
  return exportBodySchema.parse(json).entries;
}

/** `findPhoto` maps a path relative to the JSON file to its ZIP member name. Throws a ZodError. */
export function parseHanamaruEntry(
  json: unknown,
  index: number,
  findPhoto: (path: string) => string | null,
): SourceEntry {
  const entry = exportedEntrySchema.parse(json);
  const photos = entry.photos.map(({ file, width, height }) => ({
    memberName: findPhoto(file),
    encodedSize: { width, height },
  }));
  if (dateSchema.safeParse(entry.date).success) return { ...entry, photos };
  return { date: null, location: `Entry ${index + 1}`, text: entry.text, photos };
}
