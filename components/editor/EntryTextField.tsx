import { StyleSheet, TextInput } from 'react-native';
import { useStore } from 'zustand';

import { useTheme } from '@/hooks/useTheme';
import type { EditorStore } from '@/store/editorStore';

export function EntryTextField({ store }: { store: EditorStore }) {
  const { colors, textStyles, scheme } = useTheme();
  const text = useStore(store, (state) => state.draft.text);
  const isReady = useStore(store, (state) => state.status === 'ready');
  return (
    <TextInput
      aria-label="Entry text"
      multiline
      readOnly={!isReady}
      value={text}
      onChangeText={(nextText) => store.getState().updateDraft({ text: nextText })}
      placeholder="What are you proud of today? Small things count."
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      keyboardAppearance={scheme}
      style={[textStyles.entry, styles.field]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    paddingHorizontal: 20,
    paddingTop: 18,
    paddingBottom: 8,
    textAlignVertical: 'top',
  },
});
