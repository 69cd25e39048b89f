import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/shared/Icon';
import { MAX_IMAGE_COUNT } from '@/constants/limits';
import type { DictationControls } from '@/hooks/useDictation';
import type { ImageSource } from '@/hooks/useEntryImages';
import { useEraser } from '@/hooks/useEraser';
import { useTheme } from '@/hooks/useTheme';
import type { EditorStore } from '@/store/editorStore';
import { isBlank } from '@/utils/text';
import { insertPhrase } from '@/utils/textEditing';

import { EraserIcon } from './EraserIcon';
import { HintsSheet } from './HintsSheet';
import { ImageSourceSheet } from './ImageSourceSheet';
import { SamplesSheet } from './SamplesSheet';
import { ToolbarButton } from './ToolbarButton';

interface EditorToolbarProps {
  store: EditorStore;
  dictation: DictationControls;
  onAddImages: (source: ImageSource) => void;
}

export function EditorToolbar({ store, dictation, onAddImages }: EditorToolbarProps) {
  const { colors } = useTheme();
  const erase = useEraser(store);
  const isReady = useStore(store, (state) => state.status === 'ready');
  const hasText = useStore(store, (state) => state.draft.text !== '');
  const freeImageCount = useStore(store, (state) =>
    state.pendingImageCount > 0 ? 0 : MAX_IMAGE_COUNT - state.draft.images.length,
  );
  const [openSheet, setOpenSheet] = useState<'samples' | 'hints' | 'image' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isDictating = dictation.status !== 'idle';

  function insertSample(sampleText: string) {
    const { draft, cursor, replaceText } = store.getState();
    const { text, range } = insertPhrase(isBlank(draft.text) ? '' : draft.text, cursor, sampleText);
    replaceText(text, range.end);
    closeSheet();
  }

  function addImages(source: ImageSource) {
    closeSheet();
    onAddImages(source);
  }

  return (
    <View style={[styles.toolbar, { borderColor: colors.border }]}>
      <ToolbarButton
        label={isDictating ? 'Stop' : 'Mic'}
        isActive={isDictating}
        isDisabled={!isReady}
        onPress={dictation.toggle}
      >
        {isDictating ? (
          <Icon name="stop" size={18} color="onAccent" />
        ) : (
          <Icon name="mic-outline" />
        )}
      </ToolbarButton>
      <ToolbarButton label="Samples" isDisabled={!isReady} onPress={() => setOpenSheet('samples')}>
        <Icon name="albums-outline" />
      </ToolbarButton>
      <ToolbarButton label="Hints" onPress={() => setOpenSheet('hints')}>
        <Icon name="bulb-outline" />
      </ToolbarButton>
      <ToolbarButton
        label="Image"
        isDisabled={!isReady || freeImageCount <= 0}
        onPress={() => setOpenSheet('image')}
      >
        <Icon name="image-outline" />
      </ToolbarButton>
      <ToolbarButton label="Eraser" isDisabled={!isReady || !hasText} onPress={erase}>
        <EraserIcon />
      </ToolbarButton>

      <SamplesSheet isOpen={openSheet === 'samples'} onSelect={insertSample} onClose={closeSheet} />
      <HintsSheet isOpen={openSheet === 'hints'} onClose={closeSheet} />
      <ImageSourceSheet
        isOpen={openSheet === 'image'}
        freeImageCount={freeImageCount}
        onSelect={addImages}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: 8, borderTopWidth: 1, flexDirection: 'row' },
});
