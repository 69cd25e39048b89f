import { useState } from 'react';
import { useStore } from 'zustand';

import { QueryStatus } from '@/components/shared/QueryStatus';
import { Screen } from '@/components/shared/Screen';
import type { EntryEditor } from '@/hooks/useEntryEditor';
import type { DateKey, Entry } from '@/types/entry';

import { EditorCard } from './EditorCard';
import { EditorHeader } from './EditorHeader';
import { SaveConfirmation } from './SaveConfirmation';

interface EditorProps {
  editor: EntryEditor;
  /** Called when the confirmation of a save ends. */
  onSaved: (date: DateKey) => void;
  onBack?: () => void;
}

export function Editor({ editor, onSaved, onBack }: EditorProps) {
  const { store } = editor;
  const hasLoadFailed = useStore(store, (state) => state.status === 'failed');
  const [confirmedEntry, setConfirmedEntry] = useState<Entry | null>(null);

  async function saveAndConfirm() {
    const entry = await editor.save();
    if (entry) setConfirmedEntry(entry);
  }

  function finishConfirmation(entry: Entry) {
    setConfirmedEntry(null);
    onSaved(entry.date);
  }

  return (
    <Screen
      layout="fixed"
      header={<EditorHeader editor={editor} onSave={saveAndConfirm} onBack={onBack} />}
    >
      {hasLoadFailed ? (
        <QueryStatus result={{ status: 'failed', retry: editor.reload }} />
      ) : (
        <EditorCard store={store} />
      )}
      {confirmedEntry && (
        <SaveConfirmation
          entry={confirmedEntry}
          onDone={() => finishConfirmation(confirmedEntry)}
        />
      )}
    </Screen>
  );
}
