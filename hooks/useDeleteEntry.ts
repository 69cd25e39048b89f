import { deleteEntry } from '@/services/entries/entryLifecycle';
import { logError } from '@/services/logging';
import { showDialog } from '@/store/dialogStore';
import { notifyEntriesChanged } from '@/store/entryChangeStore';
import { showToast } from '@/store/toastStore';
import type { Entry } from '@/types/entry';

import { useDiaryStorage } from './useDiaryStorage';

/** Returns a function that asks for confirmation, deletes the entry and calls `onDeleted`. */
export function useDeleteEntry(onDeleted: () => void): (entry: Entry) => Promise<void> {
  const storage = useDiaryStorage();
  return async (entry) => {
    const subject = entry.images.length > 0 ? 'This entry and its photos' : 'This entry';
    const actionId = await showDialog({
      title: 'Delete this entry?',
      message: `${subject} will be removed from your diary. This cannot be undone.`,
      actions: [
        { id: 'delete', label: 'Delete', variant: 'danger' },
        { id: 'cancel', label: 'Keep it', variant: 'plain' },
      ],
    });
    if (actionId !== 'delete') return;
    try {
      await deleteEntry(storage, entry);
    } catch (error) {
      logError(error);
      showToast({ message: 'The entry could not be deleted. Please try again.' });
      return;
    }
    onDeleted();
    notifyEntriesChanged();
    showToast({ message: 'Entry deleted' });
  };
}
