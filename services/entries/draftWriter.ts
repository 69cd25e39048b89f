import type { Draft, EntryImage } from '@/types/entry';

import type { DiaryStorage } from '../diaryStorage';
import { scheduleImageDeletion } from '../images/imageCleanup';
import { logError } from '../logging';
import { DRAFT_SETTING } from '../settings/settingDefinitions';
import { writeSetting } from '../settings/settingsRepository';

const WRITE_INTERVAL_MS = 500;

export interface DraftWriter {
  /** Stores `draft` within `WRITE_INTERVAL_MS`, then deletes `removedImages`. null deletes the draft. */
  schedule(draft: Draft | null, removedImages: EntryImage[]): void;
  /** Performs the scheduled write now. Never rejects. */
  flush(): Promise<void>;
}

export function createDraftWriter(
  storage: DiaryStorage,
  onWriteSettled: (isStored: boolean) => void,
): DraftWriter {
  let pendingWrite: { draft: Draft | null; removedImages: EntryImage[] } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function flush(): Promise<void> {
    if (!pendingWrite) return;
    const { draft, removedImages } = pendingWrite;
    pendingWrite = null;
    clearTimeout(timer);
    try {
      await writeSetting(storage.database, DRAFT_SETTING, draft);
      scheduleImageDeletion(storage, removedImages);
      onWriteSettled(true);
    } catch (error) {
      logError(error);
      onWriteSettled(false);
    }
  }

  return {
    flush,
    schedule(draft, removedImages) {
      // A throttle, not a debounce: continuous typing must not postpone the write.
      if (!pendingWrite) timer = setTimeout(flush, WRITE_INTERVAL_MS);
      pendingWrite = {
        draft,
        removedImages: [...(pendingWrite?.removedImages ?? []), ...removedImages],
      };
    },
  };
}
