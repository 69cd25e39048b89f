import { useEffect, useMemo, useState } from 'react';

import { findEntry } from '@/services/entries/entryRepository';
import { isDiskFullError } from '@/services/files/fileStorage';
import { logError } from '@/services/logging';
import { showDialog, showMessageDialog, type DialogAction } from '@/store/dialogStore';
import {
  createEditorStore,
  type EditorStore,
  selectCanSave,
  selectHasChanges,
} from '@/store/editorStore';
import { useEntryChangeStore } from '@/store/entryChangeStore';
import { showToast } from '@/store/toastStore';
import type { DateKey, Entry } from '@/types/entry';
import { decideDateChange } from '@/utils/draft';

import { useAppStateChange } from './useAppStateChange';
import { useDiaryStorage } from './useDiaryStorage';
import { useServices } from './useServices';

export interface EntryEditor {
  store: EditorStore;
  /** Resolves with null when nothing was saved. A failure is shown to the user. */
  save(): Promise<Entry | null>;
  /** Asks about unsaved changes, if any. Resolves with true when none remain. */
  confirmLeave(): Promise<boolean>;
  changeDate(date: DateKey): Promise<void>;
  reload(): Promise<void>;
}

const SAVE_ACTION: DialogAction<'save'> = { id: 'save', label: 'Save', variant: 'primary' };
const DISCARD_ACTIONS: DialogAction<'discard' | 'cancel'>[] = [
  { id: 'discard', label: 'Discard', variant: 'danger' },
  { id: 'cancel', label: 'Keep editing', variant: 'plain' },
];

function showSaveError(error: unknown): void {
  const nextStep = isDiskFullError(error)
    ? 'Your phone is out of space. Free some up, then tap Save again.'
    : 'Please try again.';
  showMessageDialog({
    title: 'Your entry was not saved',
    message: `Your words are still here. ${nextStep}`,
  });
}

export function useEntryEditor(
  initialDate: DateKey,
  { restoresDraft } = { restoresDraft: false },
): EntryEditor {
  const storage = useDiaryStorage();
  const { haptics } = useServices();
  const [store] = useState(() => createEditorStore(storage, initialDate));

  const editor = useMemo((): EntryEditor => {
    const { load, discard, updateDraft, appendToEntry } = store.getState();

    async function save() {
      try {
        const entry = await store.getState().save();
        if (entry) haptics.play('success');
        return entry;
      } catch (error) {
        logError(error);
        showSaveError(error);
        return null;
      }
    }

    async function confirmLeave() {
      const state = store.getState();
      if (state.status === 'saving') return false;
      if (!selectHasChanges(state)) return true;
      const actionId = await showDialog<'save' | 'discard' | 'cancel'>({
        title: 'Discard changes?',
        message: 'Your changes are not saved yet.',
        actions: selectCanSave(state) ? [SAVE_ACTION, ...DISCARD_ACTIONS] : DISCARD_ACTIONS,
      });
      if (actionId === 'discard') await discard();
      if (actionId === 'save' && (await save())) showToast({ message: 'Entry saved' });
      return !selectHasChanges(store.getState());
    }

    async function confirmAppend(targetEntry: Entry) {
      const actionId = await showDialog<'append' | 'discard' | 'cancel'>({
        title: 'That day already has an entry',
        message: 'You can add what you just wrote to it, or discard it and open that entry.',
        actions: [
          { id: 'append', label: 'Add to that entry', variant: 'primary' },
          ...DISCARD_ACTIONS,
        ],
      });
      if (actionId === 'append') {
        appendToEntry(targetEntry);
      } else if (actionId === 'discard') {
        await discard();
        await load(targetEntry.date);
      }
    }

    async function applyDateChange(date: DateKey) {
      const targetEntry = await findEntry(storage.database, date);
      const { draft, savedEntry } = store.getState();
      if (date === draft.date) return;
      const decision = decideDateChange(draft, savedEntry, targetEntry);
      if (decision.kind === 'moveDraft') updateDraft({ date });
      else if (decision.kind === 'confirmAppend') await confirmAppend(decision.targetEntry);
      else if (decision.kind === 'load' || (await confirmLeave())) await load(date);
    }

    return {
      store,
      save,
      confirmLeave,
      changeDate: (date) =>
        applyDateChange(date).catch((error: unknown) => {
          logError(error);
          showToast({ message: 'That day could not be opened. Please try again.' });
        }),
      reload: () => load(store.getState().draft.date, { restoresDraft }),
    };
  }, [store, storage, haptics, restoresDraft]);

  useEffect(() => {
    void editor.reload();
    const unsubscribe = useEntryChangeStore.subscribe(
      () => void store.getState().refresh().catch(logError),
    );
    return () => {
      unsubscribe();
      void store.getState().flushDraft();
    };
  }, [editor, store]);

  useAppStateChange((status) => {
    if (status !== 'active') void store.getState().flushDraft();
  });

  return editor;
}
