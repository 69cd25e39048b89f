import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';

import { selectHasChanges } from '@/store/editorStore';
import type { DateKey } from '@/types/entry';

import type { EntryEditor } from './useEntryEditor';
import { useToday } from './useToday';

/**
 * Loads `requestedDate` when it is set, and returns the Write tab to today at midnight and after
 * the user leaves it. An editor with unsaved changes keeps its date.
 */
export function useWriteTabDate(
  { store, confirmLeave }: EntryEditor,
  requestedDate: DateKey | undefined,
  clearRequestedDate: () => void,
): void {
  const today = useToday();
  const isFocused = useIsFocused();
  const isReady = useStore(store, (state) => state.status === 'ready');
  const previousToday = useRef(today);

  useEffect(() => {
    const state = store.getState();
    const followsToday = !isFocused || state.draft.date === previousToday.current;
    previousToday.current = today;
    if (
      followsToday &&
      state.status === 'ready' &&
      state.draft.date !== today &&
      !selectHasChanges(state)
    ) {
      void state.load(today);
    }
  }, [store, today, isFocused]);

  const loadRequestedDate = useEffectEvent(async (date: DateKey) => {
    clearRequestedDate();
    const { draft, load } = store.getState();
    if (date !== draft.date && (await confirmLeave())) await load(date);
  });

  // Waiting for `isReady` lets a stored draft load first on a cold start.
  useEffect(() => {
    if (requestedDate && isReady) void loadRequestedDate(requestedDate);
  }, [requestedDate, isReady]);
}
