import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/shared/Card';
import { QueryStatus } from '@/components/shared/QueryStatus';
import { Screen } from '@/components/shared/Screen';
import type { EntryEditor } from '@/hooks/useEntryEditor';
import type { DateKey, Entry } from '@/types/entry';

import { DraftNotice } from './DraftNotice';
import { EditorHeader } from './EditorHeader';
import { EditorStatus } from './EditorStatus';
import { EntryTextField } from './EntryTextField';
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

  async function save() {
    const entry = await editor.save();
    if (entry) setConfirmedEntry(entry);
  }

  function finishConfirmation(entry: Entry) {
    setConfirmedEntry(null);
    onSaved(entry.date);
  }

  return (
    <Screen layout="fixed" header={<EditorHeader editor={editor} onSave={save} onBack={onBack} />}>
      {hasLoadFailed ? (
        <QueryStatus result={{ status: 'failed', retry: editor.reload }} />
      ) : (
        <Card style={styles.card}>
          <DraftNotice store={store} />
          <EntryTextField store={store} />
          <EditorStatus store={store} />
        </Card>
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

const styles = StyleSheet.create({ card: { flex: 1, padding: 0 } });
