import type { Dictation, DictationListener } from './dictation';

export const MAX_DICTATION_DURATION_MS = 60_000;
const SILENCE_TIMEOUT_MS = 5000;

/** Starts `dictation` and stops it at the duration limit or when the transcript stops changing. */
export function startTimedDictation(dictation: Dictation, listener: DictationListener): void {
  let durationTimer: ReturnType<typeof setTimeout> | undefined;
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;
  let lastTranscript: string | null = null;

  function restartSilenceTimer() {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(() => {
      listener({ type: 'error', reason: 'silence' });
      dictation.stop();
    }, SILENCE_TIMEOUT_MS);
  }

  dictation.start((event) => {
    if (event.type === 'start') {
      durationTimer = setTimeout(() => dictation.stop(), MAX_DICTATION_DURATION_MS);
      restartSilenceTimer();
    } else if (event.type === 'end') {
      clearTimeout(durationTimer);
      clearTimeout(silenceTimer);
    } else if ('transcript' in event && event.transcript !== lastTranscript) {
      lastTranscript = event.transcript;
      restartSilenceTimer();
    }
    listener(event);
  });
}
