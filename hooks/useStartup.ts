import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONT_ASSETS } from '@/constants/fontAssets';
import { UnsupportedSchemaError } from '@/services/database/database';
import { type DiaryStorage, openDiaryStorage } from '@/services/diaryStorage';
import { clearDirectory } from '@/services/files/fileStorage';
import { deleteOrphanedImages } from '@/services/images/imageCleanup';
import { logError } from '@/services/logging';
import type { Services } from '@/services/services';
import { loadSettingStores } from '@/store/settingStores';

// Keeps file cleanup out of the time to a usable editor.
const CLEANUP_DELAY_MS = 3000;

type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; storage: DiaryStorage }
  | { status: 'failed'; isSchemaNewer: boolean };

async function loadDiary(services: Services): Promise<StartupState> {
  try {
    const storage = await openDiaryStorage(services);
    await loadSettingStores(storage.database);
    return { status: 'ready', storage };
  } catch (error) {
    logError(error);
    return { status: 'failed', isSchemaNewer: error instanceof UnsupportedSchemaError };
  }
}

async function deleteLeftoverFiles(storage: DiaryStorage): Promise<void> {
  await storage.runExclusive(() => clearDirectory(storage.files, 'staging'));
  await deleteOrphanedImages(storage);
}

/** Loads fonts, the database and the settings, then hides the splash screen. */
export function useStartup(services: Services): { state: StartupState; retry: () => void } {
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    void Promise.all([
      loadDiary(services),
      // After a failure, text renders in the system font.
      loadFonts({ ...FONT_ASSETS, ...Ionicons.font }).catch(logError),
      clearDirectory(services.files, 'temporary').catch(logError),
    ]).then(([nextState]) => setState(nextState));
  }, [services, retryCount]);

  useEffect(() => {
    if (state.status !== 'loading') services.hideSplashScreen();
    if (state.status !== 'ready') return;
    const timer = setTimeout(
      () => deleteLeftoverFiles(state.storage).catch(logError),
      CLEANUP_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [services, state]);

  const retry = () => {
    setState({ status: 'loading' });
    setRetryCount((count) => count + 1);
  };
  return { state, retry };
}
