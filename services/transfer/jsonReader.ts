import { ZodError } from 'zod';

import { findDayOneEntries, parseDayOneEntry } from '@/utils/transfer/dayOneFormat';
import { findHanamaruEntries, parseHanamaruEntry } from '@/utils/transfer/hanamaruFormat';
import { assertEntryCount, ImportError } from '@/utils/transfer/importError';

import type { SourceDiary } from './csvReader';
import type { TransferTask } from './transferTask';

const JSON_FORMATS = [
  { format: 'hanamaru', findEntries: findHanamaruEntries, parseEntry: parseHanamaruEntry },
  { format: 'dayOne', findEntries: findDayOneEntries, parseEntry: parseDayOneEntry },
] as const;

/** Returns null when `text` is JSON of another app. */
export async function readJsonDiary(
  text: string,
  findPhoto: (reference: string) => string | null,
  task: TransferTask,
): Promise<SourceDiary | null> {
  try {
    const json: unknown = JSON.parse(text);
    for (const { format, findEntries, parseEntry } of JSON_FORMATS) {
      const items = findEntries(json);
      if (!items) continue;
      assertEntryCount(items.length);
      const entries = await task.mapItems('entries', items, (item, index) =>
        parseEntry(item, index, findPhoto),
      );
      return { format, entries, ignoredColumns: [] };
    }
    return null;
  } catch (error) {
    // The original messages quote diary text, so they are not kept as the cause.
    const isMalformed = error instanceof SyntaxError || error instanceof ZodError;
    throw isMalformed ? new ImportError('damagedJson') : error;
  }
}
