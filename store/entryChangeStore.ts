import { create } from 'zustand';

import type { DateKey } from '@/types/entry';

interface EntryChangeState {
  /** Increments with every change, so that queries reload. */
  revision: number;
  /** The entry's date when the latest change was a save, otherwise null. */
  savedDate: DateKey | null;
}

export const useEntryChangeStore = create<EntryChangeState>(() => ({
  revision: 0,
  savedDate: null,
}));

/** Call after every committed save, delete, restore and import. */
export function notifyEntriesChanged(savedDate: DateKey | null = null): void {
  useEntryChangeStore.setState(({ revision }) => ({ revision: revision + 1, savedDate }));
}
