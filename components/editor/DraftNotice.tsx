import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Notice } from '@/components/shared/Notice';
import { MAX_IMAGE_COUNT } from '@/constants/limits';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useToday';
import type { EditorStore } from '@/store/editorStore';
import { formatDate } from '@/utils/dateFormat';
import { formatCount } from '@/utils/text';

/** Shows the most urgent fact about the draft, if any. */
export function DraftNotice({ store }: { store: EditorStore }) {
  const locale = useLocale();
  const today = useToday();
  const restoredDate = useStore(store, (state) =>
    state.isDraftRestored ? state.draft.date : null,
  );
  const hasDraftWriteFailed = useStore(store, (state) => state.hasDraftWriteFailed);
  const excessImageCount = useStore(store, (state) => state.draft.images.length - MAX_IMAGE_COUNT);

  function renderNotice() {
    if (hasDraftWriteFailed) {
      return (
        <Notice
          isError
          icon="alert-circle"
          message="Your draft could not be stored. Check your phone’s free space, and keep Hanamaru open until you have saved."
        />
      );
    }
    if (excessImageCount > 0) {
      return (
        <Notice
          isError
          icon="images"
          message={`An entry holds ${MAX_IMAGE_COUNT} photos. Remove ${formatCount(excessImageCount, 'photo')} to save.`}
        />
      );
    }
    if (restoredDate !== null && restoredDate !== today) {
      return (
        <Notice
          icon="time"
          message={`This is your unsaved draft from ${formatDate(restoredDate, 'long', locale)}.`}
          onDismiss={() => store.setState({ isDraftRestored: false })}
        />
      );
    }
    return null;
  }

  const notice = renderNotice();
  return notice && <View style={styles.container}>{notice}</View>;
}

const styles = StyleSheet.create({ container: { padding: 12, paddingBottom: 0 } });
