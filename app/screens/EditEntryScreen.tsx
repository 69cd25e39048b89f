import { usePreventRemove } from '@react-navigation/native';
import { useStore } from 'zustand';

import { Editor } from '@/components/editor/Editor';
import { useEntryEditor } from '@/hooks/useEntryEditor';
import { selectHasChanges } from '@/store/editorStore';
import type { StackScreenProps } from '@/types/navigation';

/** Write for one date, opened above Entry Detail or Calendar so that Back returns there. */
export function EditEntryScreen({ navigation, route }: StackScreenProps<'EditEntry'>) {
  const editor = useEntryEditor(route.params.date);
  const hasChanges = useStore(editor.store, selectHasChanges);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (await editor.confirmLeave()) navigation.dispatch(data.action);
  });

  return (
    <Editor
      editor={editor}
      onBack={navigation.goBack}
      onSaved={(date) => navigation.popTo('EntryDetail', { date })}
    />
  );
}
