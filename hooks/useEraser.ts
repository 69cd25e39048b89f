import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import type { EditorStore } from '@/store/editorStore';
import { dismissToast, showToast, type Toast } from '@/store/toastStore';
import { insertPhrase } from '@/utils/textEditing';

import { useServices } from './useServices';

/** Returns the function that clears the text and offers Undo. */
export function useEraser(store: EditorStore): () => void {
  const { haptics } = useServices();
  const isFocused = useIsFocused();
  const resetCount = useStore(store, (state) => state.resetCount);
  const undoToast = useRef<Toast | null>(null);

  // Undo must not write into other content, or into an editor that is out of view.
  useEffect(
    () => () => {
      if (undoToast.current) dismissToast(undoToast.current);
    },
    [isFocused, resetCount],
  );

  return () => {
    const { draft, replaceText } = store.getState();
    const restoreText = () =>
      replaceText(insertPhrase(store.getState().draft.text, 0, draft.text).text);
    replaceText('');
    haptics.play('impact');
    undoToast.current = { message: 'Text erased', action: { label: 'Undo', onPress: restoreText } };
    showToast(undoToast.current);
  };
}
