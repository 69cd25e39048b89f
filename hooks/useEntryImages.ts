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

  // Photos that arrive after a discard must not join the content that replaced it.
  const isSameContent = (resetCount: number) => store.getState().resetCount === resetCount;

  function setPendingImageCount(pendingImageCount: number, resetCount: number) {
    if (isSameContent(resetCount)) store.setState({ pendingImageCount });
  }

  // One at a time, because a decoded camera photo takes tens of megabytes.
  async function addImages(uris: string[], resetCount: number) {
    setPendingImageCount(uris.length, resetCount);
    for (const [index, uri] of uris.entries()) {
      try {
        const image = await storeImage(
          storage,
          await imageEncoder.encodeJpeg(uri, MAX_IMAGE_EDGE_PX),
        );
        const { draft, updateDraft } = store.getState();
        if (isSameContent(resetCount)) updateDraft({ images: [...draft.images, image] });
        else scheduleImageDeletion(storage, [image]);
      } catch (error) {
        logError(error);
        setNotice(isDiskFullError(error) ? 'diskFull' : 'imageUnreadable');
      }
      setPendingImageCount(uris.length - index - 1, resetCount);
      await imagePicker.releaseUri(uri).catch(logError);
    }
  }

  const addPendingImages = useEffectEvent(async () => {
    const { resetCount } = store.getState();
    await addImages(await imagePicker.getPendingUris(), resetCount);
  });
  // Without a stored draft, a pending selection was made for the background, not for an entry.
  useEffect(() => {
    if (hasLoadedStoredDraft) addPendingImages().catch(logError);
  }, [hasLoadedStoredDraft]);

  return async (source) => {
    const { draft, resetCount, flushDraft, updateDraft } = store.getState();
    setNotice(null);
    // iOS closes its picker before iCloud photos have loaded, so Save waits from here on.
    setPendingImageCount(1, resetCount);
    // Android can kill the app while the picker is open.
    await flushDraft({ includesUnchanged: true });
    try {
      const result = await (source === 'camera'
        ? imagePicker.takePhoto()
        : imagePicker.pickFromLibrary(MAX_IMAGE_COUNT - draft.images.length));
      if (result.kind === 'picked') await addImages(result.uris, resetCount);
      else setNotice(source === 'camera' ? 'cameraDenied' : 'libraryDenied');
    } catch (error) {
      logError(error);
      setNotice(isDiskFullError(error) ? 'diskFull' : 'pickerFailed');
    }
    setPendingImageCount(0, resetCount);
    // Deletes the stored draft again if it is still unchanged.
    if (isSameContent(resetCount)) updateDraft({});
  };
}
