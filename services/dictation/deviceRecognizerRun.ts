import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as Recognizer,
  type ExpoSpeechRecognitionOptions,
  type ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition';

import type { DictationListener } from './dictation';

// A recognizer can fail to send `end` after a stop or an error.
const END_TIMEOUT_MS = 1500;
// The library reports volume from -2 to 10, where values below 0 are inaudible.
const MAX_VOLUME = 10;

interface RunResult {
  errorCode: ExpoSpeechRecognitionErrorCode | null;
  hasHeardSpeech: boolean;
}

/** Runs the native recognizer once, until it ends, and closes its last segment with a `final`. */
export function runRecognizer(
  options: ExpoSpeechRecognitionOptions,
  listener: DictationListener,
  stopSignal: AbortSignal,
): Promise<RunResult> {
  return new Promise((resolve) => {
    let errorCode: RunResult['errorCode'] = null;
    let lastResult: { type: 'partial' | 'final'; transcript: string } | null = null;
    let endTimer: ReturnType<typeof setTimeout> | undefined;

    function handleResult({ isFinal, results }: ExpoSpeechRecognitionResultEvent) {
      const transcript = results[0]?.transcript.trim() ?? '';
      // iOS 18 can repeat the last segment as the final result of the whole run.
      const isRepeat =
        isFinal && lastResult?.type === 'final' && lastResult.transcript === transcript;
      if (transcript === '' || isRepeat) return;
      lastResult = { type: isFinal ? 'final' : 'partial', transcript };
      listener(lastResult);
    }

    function finishRun() {
      clearTimeout(endTimer);
      subscriptions.forEach((subscription) => subscription.remove());
      stopSignal.removeEventListener('abort', stopRun);
      if (lastResult?.type === 'partial') listener({ ...lastResult, type: 'final' });
      resolve({ errorCode, hasHeardSpeech: lastResult !== null });
    }

    function waitForEnd() {
      endTimer ??= setTimeout(() => {
        finishRun();
        Recognizer.abort();
      }, END_TIMEOUT_MS);
    }

    function stopRun() {
      waitForEnd();
      Recognizer.stop();
    }

    const subscriptions = [
      Recognizer.addListener('result', handleResult),
      Recognizer.addListener('volumechange', ({ value }) =>
        listener({ type: 'level', level: Math.min(1, Math.max(0, value / MAX_VOLUME)) }),
      ),
      Recognizer.addListener('error', ({ error }) => {
        if (error === 'aborted') return;
        errorCode ??= error;
        waitForEnd();
      }),
      Recognizer.addListener('end', finishRun),
    ];
    stopSignal.addEventListener('abort', stopRun);
    Recognizer.start(options);
  });
}
