import NetInfo from '@react-native-community/netinfo';
import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as Recognizer,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { selectRecognitionLocale } from '@/utils/recognitionLocale';

import { getDeviceLocale } from '../locale/deviceLocale';
import { logError } from '../logging';
import { runRecognizer } from './deviceRecognizerRun';
import type { Dictation, DictationErrorReason, DictationListener } from './dictation';

// Offline and missing recognizers report the same codes; the network state tells them apart.
const SERVICE_ERROR_CODES: ExpoSpeechRecognitionErrorCode[] = [
  'service-not-allowed',
  'language-not-supported',
  'audio-capture',
];

async function isOffline(): Promise<boolean> {
  return (await NetInfo.fetch()).isConnected === false;
}

async function toErrorReason(code: ExpoSpeechRecognitionErrorCode): Promise<DictationErrorReason> {
  if (code === 'not-allowed') return 'denied';
  if (code === 'no-speech' || code === 'speech-timeout') return 'silence';
  if (code === 'network') return 'offline';
  return SERVICE_ERROR_CODES.includes(code) && (await isOffline()) ? 'offline' : 'unavailable';
}

async function createOptions(): Promise<ExpoSpeechRecognitionOptions> {
  // Some Android recognizers reject this query and still recognize speech.
  const { locales, installedLocales } = await Recognizer.getSupportedLocales({}).catch(() => ({
    locales: [] as string[],
    installedLocales: [] as string[],
  }));
  const lang = selectRecognitionLocale(getDeviceLocale().languageTag, [
    ...installedLocales,
    ...locales,
  ]);
  return {
    lang,
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    addsPunctuation: true,
    requiresOnDeviceRecognition:
      Recognizer.supportsOnDeviceRecognition() && installedLocales.includes(lang),
    volumeChangeEventOptions: { enabled: true, intervalMillis: 120 },
  };
}

/** Resolves when listening has ended, with the reason if that was an error. */
async function recognizeSpeech(
  listener: DictationListener,
  stopSignal: AbortSignal,
): Promise<DictationErrorReason | null> {
  if (!Recognizer.isRecognitionAvailable() && !Recognizer.supportsOnDeviceRecognition()) {
    // iOS reports a recognizer that needs its server as unavailable while offline.
    return Platform.OS === 'ios' && (await isOffline()) ? 'offline' : 'unavailable';
  }
  if (!(await Recognizer.requestPermissionsAsync()).granted) return 'denied';

  let options = await createOptions();
  if (!stopSignal.aborted) listener({ type: 'start' });
  // Android 12 has no continuous mode and ends after each utterance, so the recognizer is restarted.
  while (!stopSignal.aborted) {
    const { errorCode, hasHeardSpeech } = await runRecognizer(options, listener, stopSignal);
    if (stopSignal.aborted || errorCode === 'interrupted') return null;
    if (errorCode === null) {
      if (!hasHeardSpeech) return 'silence';
    } else if (options.requiresOnDeviceRecognition && SERVICE_ERROR_CODES.includes(errorCode)) {
      // iOS lists every locale as installed, also those whose model it lacks.
      options = { ...options, requiresOnDeviceRecognition: false };
    } else {
      return toErrorReason(errorCode);
    }
  }
  return null;
}

export function createDeviceDictation(): Dictation {
  let stopController = new AbortController();
  let previousSession = Promise.resolve();

  async function runSession(listener: DictationListener, stopSignal: AbortSignal) {
    const reason = await recognizeSpeech(listener, stopSignal).catch((error: unknown) => {
      logError(error);
      return 'unavailable' as const;
    });
    if (reason) listener({ type: 'error', reason });
    listener({ type: 'end' });
  }

  return {
    start(listener) {
      stopController.abort();
      stopController = new AbortController();
      const { signal } = stopController;
      // Native events carry no session ID, so sessions must not overlap.
      previousSession = previousSession.then(() => runSession(listener, signal));
    },
    stop: () => stopController.abort(),
  };
}
