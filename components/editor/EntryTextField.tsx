import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { PROMPTS } from '@/constants/prompts';
import type { EditorStore } from '@/store/editorStore';
import { selectByDate } from '@/utils/dateKey';

import { EditorInput } from './EditorInput';

export function EntryTextField({ store }: { store: EditorStore }) {
  const { text, date } = useStore(store, (state) => state.draft);
  const isReady = useStore(store, (state) => state.status === 'ready');
  const controlledCursor = useStore(store, (state) =>
    state.isCursorControlled ? state.cursor : null,
  );
  const isFocused = useRef(false);

  function changeText(nextText: string) {
    store.setState({ isCursorControlled: false });
    store.getState().updateDraft({ text: nextText });
  }

  function changeCursor(cursor: number) {
    // Setting the text of an unfocused field reports selections that the user did not make.
    if (isFocused.current) store.setState({ cursor, isCursorControlled: false });
  }

  return (
    <EditorInput
      aria-label="Entry text"
      readOnly={!isReady}
      value={text}
      placeholder={isReady && text === '' ? selectByDate(PROMPTS, date) : undefined}
      selection={
        controlledCursor === null ? undefined : { start: controlledCursor, end: controlledCursor }
      }
      onChangeText={changeText}
      onSelectionChange={({ nativeEvent }) => changeCursor(nativeEvent.selection.end)}
      onFocus={() => (isFocused.current = true)}
      onBlur={() => (isFocused.current = false)}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, minHeight: 48, marginTop: 10, paddingVertical: 8 },
});
