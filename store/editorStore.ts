import { createStore, type StoreApi } from 'zustand';

import type { DiaryStorage } from '@/services/diaryStorage';
import { createDraftWriter } from '@/services/entries/draftWriter';
import { saveEntry } from '@/services/entries/entryLifecycle';
import { findEntry } from '@/services/entries/entryRepository';
import { logError } from '@/services/logging';
import { DRAFT_SETTING } from '@/services/settings/settingDefinitions';
import { readSetting } from '@/services/settings/settingsRepository';
import type { DateKey, Draft, Entry } from '@/types/entry';
import { createDraft, hasUnsavedChanges, validateDraft } from '@/utils/draft';

import { notifyEntriesChanged } from './entryChangeStore';

export interface EditorState {
  status: 'loading' | 'ready' | 'saving' | 'failed';
  draft: Draft;
  /** The stored entry for `draft.date`. */
  savedEntry: Entry | null;
  /** True while the editor shows a draft from an earlier launch. */
  isDraftRestored: boolean;
  hasDraftWriteFailed: boolean;
  /** Loads the entry for `date`. With `restoresDraft`, a stored draft takes precedence. */
  load(date: DateKey, options?: { restoresDraft: boolean }): Promise<void>;
  /** Reloads `savedEntry`, unless the editor has unsaved changes. */
  refresh(): Promise<void>;
  /** Ignored unless `status` is `ready`. Pass `savedEntry` when `changes` has another date. */
  updateDraft(changes: Partial<Draft>, savedEntry?: Entry | null): void;
  flushDraft(): Promise<void>;
  discard(): Promise<void>;
  /** Resolves with null when saving is not possible now. Rejects when the write fails. */
  save(): Promise<Entry | null>;
}

export type EditorStore = StoreApi<EditorState>;

export function selectHasChanges({ draft, savedEntry }: EditorState): boolean {
  return hasUnsavedChanges(draft, savedEntry);
}

export function selectCanSave({ status, draft }: EditorState): boolean {
  return status === 'ready' && validateDraft(draft).kind === 'valid';
}

function createCleanState(date: DateKey, savedEntry: Entry | null) {
  return {
    draft: createDraft(date, savedEntry),
    savedEntry,
    isDraftRestored: false,
    hasDraftWriteFailed: false,
  };
}

/** Each mounted editor has its own store. They share one stored draft. */
export function createEditorStore(storage: DiaryStorage, initialDate: DateKey): EditorStore {
  return createStore<EditorState>((set, get) => {
    const draftWriter = createDraftWriter(storage, (isStored) =>
      set({ hasDraftWriteFailed: !isStored }),
    );
    let latestLoadId = 0;

    return {
      status: 'loading',
      ...createCleanState(initialDate, null),

      async load(date, options) {
        const loadId = ++latestLoadId;
        set({ status: 'loading', ...createCleanState(date, null) });
        await draftWriter.flush();
        try {
          const storedDraft = options?.restoresDraft
            ? await readSetting(storage.database, DRAFT_SETTING)
            : null;
          const savedEntry = await findEntry(storage.database, storedDraft?.date ?? date);
          if (loadId !== latestLoadId) return;
          const draft = storedDraft ?? createDraft(date, savedEntry);
          set({ status: 'ready', draft, savedEntry, isDraftRestored: storedDraft !== null });
        } catch (error) {
          logError(error);
          if (loadId === latestLoadId) set({ status: 'failed' });
        }
      },

      async refresh() {
        const { date } = get().draft;
        const savedEntry = await findEntry(storage.database, date);
        const state = get();
        if (state.status === 'ready' && state.draft.date === date && !selectHasChanges(state)) {
          set(createCleanState(date, savedEntry));
        }
      },

      updateDraft(changes, savedEntry = get().savedEntry) {
        const { status, draft: previousDraft } = get();
        if (status !== 'ready') return;
        const draft = { ...previousDraft, ...changes };
        set({ draft, savedEntry });
        draftWriter.schedule(
          hasUnsavedChanges(draft, savedEntry) ? draft : null,
          previousDraft.images.filter((image) => !draft.images.includes(image)),
        );
      },

      flushDraft: draftWriter.flush,

      async discard() {
        const { draft, savedEntry } = get();
        set(createCleanState(draft.date, savedEntry));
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
          set(createCleanState(entry.date, entry));
          notifyEntriesChanged(entry.date);
          return entry;
        } finally {
          set({ status: 'ready' });
        }
      },
    };
  });
}
