import { useRef, useState } from 'react';
import type { View } from 'react-native';

import { isDiskFullError } from '@/services/files/fileStorage';
import { logError } from '@/services/logging';
import type { ShareResult } from '@/services/sharing/entrySharing';
import { shareImage } from '@/services/sharing/imageSharing';
import type { DateKey, EntryImage } from '@/types/entry';

import { useDiaryStorage } from './useDiaryStorage';
import { useServices } from './useServices';

type ShareRequest =
  { kind: 'text'; message: string; photo?: EntryImage } | { kind: 'card'; view: View };

function describeFailure(error: unknown, request: ShareRequest): string {
  if (isDiskFullError(error)) {
    return 'Your phone is out of space. Free some up, or share the text on its own.';
  }
  return request.kind === 'text' && !request.photo
    ? 'This entry could not be shared. Please try again.'
    : 'The picture could not be shared. Try again, or share the text on its own.';
}

/** Calls `onShared` once an app has taken the entry. A dismissed share sheet changes nothing. */
export function useShareEntry(date: DateKey, onShared: () => void) {
  const { entrySharing } = useServices();
  const storage = useDiaryStorage();
  const [isSharing, setIsSharing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A second press can arrive before `isSharing` has disabled the button.
  const isPendingRef = useRef(false);

  async function sendRequest(request: ShareRequest): Promise<ShareResult> {
    if (request.kind === 'card') {
      const jpegBytes = await entrySharing.captureView(request.view);
      return shareImage(storage, entrySharing, { date, jpegBytes });
    }
    const { message, photo } = request;
    if (!photo) return entrySharing.openShareSheet({ message });
    const jpegBytes = await storage.files.readFile('images', photo.localPath);
    return shareImage(storage, entrySharing, { date, jpegBytes, message });
  }

  async function shareEntry(request: ShareRequest) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsSharing(true);
    setErrorMessage(null);
    try {
      if ((await sendRequest(request)) === 'shared') onShared();
    } catch (error) {
      logError(error);
      setErrorMessage(describeFailure(error, request));
    }
    isPendingRef.current = false;
    setIsSharing(false);
  }

  return { shareEntry, isSharing, errorMessage };
}
