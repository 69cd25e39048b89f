import { createStore, type StoreApi } from 'zustand';

import type { DiaryStorage } from '@/services/diaryStorage';
import { createDraftWriter } from '@/services/entries/draftWriter';
import { saveEntry } from '@/services/entries/entryLifecycle';
import { findEntry } from '@/services/entries/entryRepository';
import { logError } from '@/services/logging';
import { DRAFT_SETTING } from '@/services/settings/settingDefinitions';
import { readSetting } from '@/services/settings/settingsRepository';
import type { DateKey, Draft, Entry } from '@/types/entry';
import { appendDraftToEntry, createDraft, hasUnsavedChanges, isDraftValid } from '@/utils/draft';

import { notifyEntriesChanged } from './entryChangeStore';

export interface EditorState {
  status: 'loading' | 'ready' | 'saving' | 'failed';
  draft: Draft;
  /** The stored entry for `draft.date`. */
  savedEntry: Entry | null;
  /** Increments when a load, save or discard replaces the content. That ends dictation and Undo. */
  resetCount: number;
  /** A UTF-16 offset in `draft.text`. */
  cursor: number;
  /** True when the app has moved the cursor and the field has to follow. */
  isCursorControlled: boolean;
  /** Picked photos that are still being processed. */
  pendingImageCount: number;
  /** True while the editor shows a draft from an earlier launch. */
  isDraftRestored: boolean;
  /** True when `load` found a stored draft, also an unchanged one. */
  hasLoadedStoredDraft: boolean;
  hasDraftWriteFailed: boolean;
  /** Loads the entry for `date`. With `restoresDraft`, a stored draft takes precedence. */
  load(date: DateKey, options?: { restoresDraft: boolean }): Promise<void>;
  /** Reloads `savedEntry`, unless the editor has unsaved changes. */
  refresh(): Promise<void>;
  /** Ignored unless `status` is `ready`. */
  updateDraft(changes: Partial<Draft>): void;
  /** For changes that the app makes, as opposed to typing. */
  replaceText(text: string, cursor?: number): void;
  /** Moves the unsaved text and photos to the end of `entry`. */
  appendToEntry(entry: Entry): void;
  /** Writes the draft now. With `includesUnchanged`, its date survives a kill in any case. */
  flushDraft(options?: { includesUnchanged: boolean }): Promise<void>;
  discard(): Promise<void>;
  /** Resolves with null when saving is not possible now. Rejects when the write fails. */
  save(): Promise<Entry | null>;
}

export type EditorStore = StoreApi<EditorState>;

export function selectHasChanges({ draft, savedEntry, pendingImageCount }: EditorState): boolean {
  return pendingImageCount > 0 || hasUnsavedChanges(draft, savedEntry);
}

export function selectCanSave({ status, draft, pendingImageCount }: EditorState): boolean {
  return status === 'ready' && pendingImageCount === 0 && isDraftValid(draft);
}

function createContentState(draft: Draft, savedEntry: Entry | null) {
  return {
    draft,
    savedEntry,
    cursor: draft.text.length,
    isCursorControlled: false,
    pendingImageCount: 0,
    isDraftRestored: false,
    hasLoadedStoredDraft: false,
    hasDraftWriteFailed: false,
  };
}

/** Each mounted editor has its own store. They share one stored draft. */
export function createEditorStore(storage: DiaryStorage, initialDate: DateKey): EditorStore {
  return createStore<EditorState>((set, get) => {
    const draftWriter = createDraftWriter(storage, (isStored) =>
      set({ hasDraftWriteFailed: !isStored }),
    );

    function resetContent(
      date: DateKey,
      savedEntry: Entry | null,
      draft = createDraft(date, savedEntry),
    ) {
      set({ ...createContentState(draft, savedEntry), resetCount: get().resetCount + 1 });
    }

    return {
      status: 'loading',
      resetCount: 0,
      ...createContentState(createDraft(initialDate, null), null),

      async load(date, options) {
        set({ status: 'loading' });
        resetContent(date, null);
        const { resetCount } = get();
        await draftWriter.flush();
        try {
          const storedDraft = options?.restoresDraft
            ? await readSetting(storage.database, DRAFT_SETTING)
            : null;
          const savedEntry = await findEntry(storage.database, storedDraft?.date ?? date);
          if (get().resetCount !== resetCount) return;
          const draft = storedDraft ?? createDraft(date, savedEntry);
          const isDraftRestored = hasUnsavedChanges(draft, savedEntry);
          set({
            ...createContentState(draft, savedEntry),
            isDraftRestored,
            hasLoadedStoredDraft: storedDraft !== null,
            status: 'ready',
          });
          if (storedDraft && !isDraftRestored) draftWriter.schedule(null, []);
        } catch (error) {
          logError(error);
          if (get().resetCount === resetCount) set({ status: 'failed' });
        }
      },

      async refresh() {
        const { date } = get().draft;
        const savedEntry = await findEntry(storage.database, date);
        const state = get();
        const isIdle = state.status === 'ready' && !selectHasChanges(state);
        if (isIdle && state.draft.date === date) resetContent(date, savedEntry);
      },

      updateDraft(changes) {
        const { status, draft: previousDraft, savedEntry } = get();
        if (status !== 'ready') return;
        const draft = { ...previousDraft, ...changes };
        set({ draft });
        draftWriter.schedule(
          hasUnsavedChanges(draft, savedEntry) ? draft : null,
          previousDraft.images.filter((image) => !draft.images.includes(image)),
        );
      },

      replaceText(text, cursor = text.length) {
        if (get().status !== 'ready') return;
        get().updateDraft({ text });
        set({ cursor, isCursorControlled: true });
      },

      appendToEntry(entry) {
        const draft = appendDraftToEntry(get().draft, entry);
        resetContent(entry.date, entry, draft);
        draftWriter.schedule(draft, []);
      },

      flushDraft(options) {
        if (options?.includesUnchanged) draftWriter.schedule(get().draft, []);
        return draftWriter.flush();
      },

      async discard() {
        const { draft, savedEntry } = get();
        resetContent(draft.date, savedEntry);
        draftWriter.schedule(null, draft.images);
        await draftWriter.flush();
      },

      async save() {
        const state = get();
        if (!selectCanSave(state)) return null;
        if (!selectHasChanges(state)) return state.savedEntry;
        set({ status: 'saving' });
        try {
          // The draft is stored first, so that it outlives a failed save.
          await draftWriter.flush();
          const entry = await saveEntry(storage, state.draft);
          resetContent(entry.date, entry);
          notifyEntriesChanged(entry.date);
          return entry;
        } finally {
          set({ status: 'ready' });
        }
      },
    };
  });
}
