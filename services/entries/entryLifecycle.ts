import type { Draft, Entry } from '@/types/entry';
import { createEntry } from '@/utils/entry';

import type { DiaryStorage } from '../diaryStorage';
import { scheduleImageDeletion } from '../images/imageCleanup';
import { DRAFT_SETTING } from '../settings/settingDefinitions';
import { writeSetting } from '../settings/settingsRepository';
import { deleteEntryRows, findEntry, insertEntries } from './entryRepository';

/** Creates or replaces the entry for `draft.date` and deletes the stored draft, atomically. */
export async function saveEntry(storage: DiaryStorage, draft: Draft): Promise<Entry> {
  const { entry, previousEntry } = await storage.database.runTransaction(async (transaction) => {
    const previousEntry = await findEntry(transaction, draft.date);
    const timestamp = new Date().toISOString();
    const entry = createEntry({
      ...draft,
      id: previousEntry?.id ?? storage.createId(),
      createdAt: previousEntry?.createdAt ?? timestamp,
      updatedAt: timestamp,
    });
    await deleteEntryRows(transaction, { startDate: draft.date, endDate: draft.date });
    await insertEntries(transaction, [entry]);
    await writeSetting(transaction, DRAFT_SETTING, null);
    return { entry, previousEntry };
  });
  scheduleImageDeletion(storage, previousEntry?.images ?? []);
  return entry;
}

export async function deleteEntry(storage: DiaryStorage, entry: Entry): Promise<void> {
  await deleteEntryRows(storage.database, { startDate: entry.date, endDate: entry.date });
  scheduleImageDeletion(storage, entry.images);
}
