import { useState } from 'react';

import { MAX_IMAGE_EDGE_PX } from '@/constants/limits';
import { isDiskFullError } from '@/services/files/fileStorage';
import { scheduleImageDeletion } from '@/services/images/imageCleanup';
import { storeImage } from '@/services/images/imageStorage';
import { logError } from '@/services/logging';
import { useAppearanceStore } from '@/store/settingStores';
import { showToast } from '@/store/toastStore';
import { type BackgroundChoice, getBackgroundFileName } from '@/utils/appearance';

import { useDiaryStorage } from './useDiaryStorage';
import { useServices } from './useServices';
import { useSetting } from './useSetting';

interface BackgroundActions {
  isImportingPhoto: boolean;
  selectBackground(choice: BackgroundChoice): Promise<void>;
  pickPhoto(): Promise<void>;
}

export function useBackgroundChoice(): BackgroundActions {
  const { imagePicker, imageEncoder, openSystemSettings } = useServices();
  const storage = useDiaryStorage();
  const [, updateAppearance] = useSetting(useAppearanceStore);
  const [isImportingPhoto, setIsImportingPhoto] = useState(false);

  async function selectBackground(choice: BackgroundChoice) {
    const previousChoice = useAppearanceStore.getState().value;
    await updateAppearance(choice);
    // Deletion spares the file that the stored setting references: the new one after a successful
    // write, and the previous one after a failed write.
    const images = [previousChoice, choice]
      .map(getBackgroundFileName)
      .filter((localPath) => localPath !== null)
      .map((localPath) => ({ localPath }));
    scheduleImageDeletion(storage, images);
  }

  async function importPhoto(uri: string) {
    try {
      const image = await storeImage(
        storage,
        await imageEncoder.encodeJpeg(uri, MAX_IMAGE_EDGE_PX),
      );
      await selectBackground({ backgroundKind: 'custom', backgroundRef: image.localPath });
    } finally {
      await imagePicker.releaseUri(uri).catch(logError);
    }
  }

  async function pickPhoto() {
    setIsImportingPhoto(true);
    try {
      const result = await imagePicker.pickFromLibrary(1);
      if (result.kind === 'denied') {
        showToast({
          message: 'Choosing a background needs photo access.',
          action: { label: 'Open settings', onPress: () => openSystemSettings().catch(logError) },
        });
      } else if (result.uris[0] !== undefined) {
        await importPhoto(result.uris[0]);
      }
    } catch (error) {
      logError(error);
      showToast({
        message: isDiskFullError(error)
          ? 'Your phone is out of space. Free some up, then try again.'
          : 'That photo could not be opened. Please try another.',
      });
    } finally {
      setIsImportingPhoto(false);
    }
  }

  return { isImportingPhoto, selectBackground, pickPhoto };
}
