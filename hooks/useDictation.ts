import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { DictationErrorReason } from '@/services/dictation/dictation';
import { startTimedDictation } from '@/services/dictation/timedDictation';
import type { EditorStore } from '@/store/editorStore';
import { useOverlayStore } from '@/store/overlayStore';
import { showToast } from '@/store/toastStore';
import type { EditorNoticeKind } from '@/types/editorNotice';
import { applyTranscript, type InterimTranscript } from '@/utils/dictationText';

import { useAppStateChange } from './useAppStateChange';
import { useServices } from './useServices';

const ERROR_NOTICES: Record<Exclude<DictationErrorReason, 'silence'>, EditorNoticeKind> = {
  denied: 'microphoneDenied',
  offline: 'dictationOffline',
  unavailable: 'dictationUnavailable',
};

export interface DictationControls {
  status: 'idle' | 'starting' | 'listening';
  /** The input volume from 0 to 1. */
  level: SharedValue<number>;
  toggle(): void;
}

export function useDictation(
  store: EditorStore,
  setNotice: (notice: EditorNoticeKind | null) => void,
): DictationControls {
  const { dictation } = useServices();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<DictationControls['status']>('idle');
  const level = useSharedValue(0);
  const activeSession = useRef<{
    interim: InterimTranscript | null;
    hasHeardSpeech: boolean;
  } | null>(null);

  function startSession() {
    const session: NonNullable<typeof activeSession.current> = {
      interim: null,
      hasHeardSpeech: false,
    };
    activeSession.current = session;
    setNotice(null);
    setStatus('starting');
    startTimedDictation(dictation, (event) => {
      if (activeSession.current !== session) return;
      switch (event.type) {
        case 'start':
          return setStatus('listening');
        case 'level':
          return level.set(event.level);
        case 'partial':
        case 'final': {
          const { draft, cursor, replaceText } = store.getState();
          const result = applyTranscript(
            { text: draft.text, cursor },
            session.interim,
            event.transcript,
          );
          session.interim = event.type === 'partial' ? result.interim : null;
          session.hasHeardSpeech = true;
          return replaceText(result.text, result.cursor);
        }
        case 'error':
          if (event.reason !== 'silence') setNotice(ERROR_NOTICES[event.reason]);
          else if (!session.hasHeardSpeech)
            showToast({ message: 'Nothing was heard. Tap Mic to try again.' });
          return;
        case 'end':
          activeSession.current = null;
          return setStatus('idle');
      }
    });
  }

  /** Stops without waiting for a final result. The interim text is already in the draft. */
  function detachSession() {
    if (!activeSession.current) return;
    activeSession.current = null;
    setStatus('idle');
    dictation.stop();
  }

  const interruptSession = useEffectEvent(detachSession);
  useEffect(() => {
    if (!isFocused) return;
    const unsubscribeFromEditor = store.subscribe((state, previousState) => {
      if (state.status !== 'ready' || state.resetCount !== previousState.resetCount)
        interruptSession();
    });
    const unsubscribeFromOverlays = useOverlayStore.subscribe(({ overlayIds }) => {
      if (overlayIds.length > 0) interruptSession();
    });
    return () => {
      unsubscribeFromEditor();
      unsubscribeFromOverlays();
      interruptSession();
    };
  }, [store, isFocused]);

  useAppStateChange((appStatus) => {
    // Android's permission prompt backgrounds the app while `status` is `starting`.
    if (appStatus === 'background' && status === 'listening') detachSession();
  });

  return {
    status,
    level,
    toggle: () => (activeSession.current ? dictation.stop() : startSession()),
  };
}
