import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { MAX_IMAGE_COUNT, MAX_IMAGE_EDGE_PX } from '@/constants/limits';
import { isDiskFullError } from '@/services/files/fileStorage';
import { scheduleImageDeletion } from '@/services/images/imageCleanup';
import { storeImage } from '@/services/images/imageStorage';
import { logError } from '@/services/logging';
import type { EditorStore } from '@/store/editorStore';
import type { EditorNoticeKind } from '@/types/editorNotice';

import { useDiaryStorage } from './useDiaryStorage';
import { useServices } from './useServices';

export type ImageSource = 'library' | 'camera';

/** Returns the function that adds photos from a source to the draft. */
export function useEntryImages(
  store: EditorStore,
  setNotice: (notice: EditorNoticeKind | null) => void,
): (source: ImageSource) => Promise<void> {
  const storage = useDiaryStorage();
  const { imagePicker, imageEncoder } = useServices();
  const hasLoadedStoredDraft = useStore(store, (state) => state.hasLoadedStoredDraft);

  // One at a time, because a decoded camera photo takes tens of megabytes.
  async function addImages(uris: string[]) {
    const { resetCount } = store.getState();
    const isSameContent = () => store.getState().resetCount === resetCount;
    store.setState({ pendingImageCount: uris.length });
    for (const [index, uri] of uris.entries()) {
      try {
        const image = await storeImage(
          storage,
          await imageEncoder.encodeJpeg(uri, MAX_IMAGE_EDGE_PX),
        );
        const { draft, updateDraft } = store.getState();
        if (isSameContent()) updateDraft({ images: [...draft.images, image] });
        else scheduleImageDeletion(storage, [image]);
      } catch (error) {
        logError(error);
        setNotice(isDiskFullError(error) ? 'diskFull' : 'imageUnreadable');
      }
      if (isSameContent()) store.setState({ pendingImageCount: uris.length - index - 1 });
      await imagePicker.releaseUri(uri).catch(logError);
    }
  }

  const addPendingImages = useEffectEvent(async () =>
    addImages(await imagePicker.getPendingUris()),
  );
  // Without a stored draft, a pending selection was made for the background, not for an entry.
  useEffect(() => {
    if (hasLoadedStoredDraft) addPendingImages().catch(logError);
  }, [hasLoadedStoredDraft]);

  return async (source) => {
    const { draft, flushDraft, updateDraft } = store.getState();
    setNotice(null);
    // Android can kill the app while the picker is open.
    await flushDraft({ includesUnchanged: true });
    try {
      const result = await (source === 'camera'
        ? imagePicker.takePhoto()
        : imagePicker.pickFromLibrary(MAX_IMAGE_COUNT - draft.images.length));
      if (result.kind === 'picked') await addImages(result.uris);
      else setNotice(source === 'camera' ? 'cameraDenied' : 'libraryDenied');
    } catch (error) {
      logError(error);
      setNotice(isDiskFullError(error) ? 'diskFull' : 'pickerFailed');
    }
    // Deletes the stored draft again if it is still unchanged.
    updateDraft({});
  };
}
