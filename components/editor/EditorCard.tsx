import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/shared/Card';
import type { Guide } from '@/constants/guides';
import { useDictation } from '@/hooks/useDictation';
import { useEntryImages } from '@/hooks/useEntryImages';
import { useIsEditorCompact } from '@/hooks/useIsEditorCompact';
import type { EditorStore } from '@/store/editorStore';
import { useToastStore } from '@/store/toastStore';
import type { EditorNoticeKind } from '@/types/editorNotice';

import { DraftNotice } from './DraftNotice';
import { DraftPhotos } from './DraftPhotos';
import { EditorStatus } from './EditorStatus';
import { EditorToolbar } from './EditorToolbar';
import { EntryTextField } from './EntryTextField';
import { GuideChips } from './GuideChips';
import { GuidedEntry } from './GuidedEntry';
import { ListeningBar } from './ListeningBar';
import { ToolNotice } from './ToolNotice';

export function EditorCard({ store }: { store: EditorStore }) {
  const isCompact = useIsEditorCompact();
  const isEmpty = useStore(store, (state) => state.status === 'ready' && state.draft.text === '');
  const resetCount = useStore(store, (state) => state.resetCount);
  const hasToast = useToastStore((state) => state.toast !== null);
  const [guide, setGuide] = useState<Guide | null>(null);
  const [notice, setNotice] = useState<EditorNoticeKind | null>(null);
  const dictation = useDictation(store, setNotice);
  const addImages = useEntryImages(store, setNotice);

  // A guide and a notice belong to the content that they were opened for.
  const [renderedResetCount, setRenderedResetCount] = useState(resetCount);
  if (resetCount !== renderedResetCount) {
    setRenderedResetCount(resetCount);
    setGuide(null);
    setNotice(null);
  }

  const hasRoomForGuides = !isCompact && !notice && !hasToast && dictation.status === 'idle';
  return (
    <Card style={styles.card}>
      <DraftNotice store={store} />
      {guide ? (
        <GuidedEntry
          guide={guide}
          onChangeText={store.getState().replaceText}
          onClose={() => setGuide(null)}
        />
      ) : (
        <>
          <EntryTextField store={store} />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.accessories}
            contentContainerStyle={styles.accessoryContent}
          >
            {notice && <ToolNotice kind={notice} onDismiss={() => setNotice(null)} />}
            <DraftPhotos store={store} />
            {dictation.status === 'listening' && <ListeningBar level={dictation.level} />}
            {isEmpty && hasRoomForGuides && <GuideChips onSelect={setGuide} />}
          </ScrollView>
          <EditorStatus store={store} />
          <EditorToolbar store={store} dictation={dictation} onAddImages={addImages} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0 },
  accessories: { flexGrow: 0, maxHeight: '50%' },
  accessoryContent: { paddingHorizontal: 20, gap: 12 },
});
