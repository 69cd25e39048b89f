import { Editor } from '@/components/editor/Editor';
import type { EntryEditor } from '@/hooks/useEntryEditor';
import { useWriteTabDate } from '@/hooks/useWriteTabDate';
import type { TabScreenProps } from '@/types/navigation';

interface WriteScreenProps extends TabScreenProps<'Write'> {
  editor: EntryEditor;
}

export function WriteScreen({ editor, navigation, route }: WriteScreenProps) {
  useWriteTabDate(editor, route.params?.date, () => navigation.setParams({ date: undefined }));
  return (
    <Editor editor={editor} onSaved={(date) => navigation.navigate('EntryDetail', { date })} />
  );
}
