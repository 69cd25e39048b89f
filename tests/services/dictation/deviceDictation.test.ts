import NetInfo from '@react-native-community/netinfo';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import { createDeviceDictation } from '@/services/dictation/deviceDictation';
import type { DictationEvent } from '@/services/dictation/dictation';

const mockEmitter = new (require('node:events').EventEmitter)();

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    isRecognitionAvailable: jest.fn(),
    supportsOnDeviceRecognition: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getSupportedLocales: jest.fn(),
    addListener(name, listener) {
      mockEmitter.on(name, listener);
      return { remove: () => mockEmitter.off(name, listener) };
    },
  },
}));
jest.mock('@react-native-community/netinfo', () => ({ fetch: jest.fn() }));
jest.mock('@/services/locale/deviceLocale', () => ({
  getDeviceLocale: () => ({ languageTag: 'en-GB' }),
}));

const recognizer = jest.mocked(ExpoSpeechRecognitionModule);
const STOP = ['stop'];
const END = ['end'];
const buildPartial = (transcript) => ['result', { isFinal: false, results: [{ transcript }] }];
const buildFinal = (transcript) => ['result', { isFinal: true, results: [{ transcript }] }];
const buildError = (error) => ['error', { error }];

function setConnected(isConnected: boolean) {
  (NetInfo.fetch as jest.Mock).mockResolvedValue({ isConnected });
}

function setInstalledLocales(installedLocales: string[]) {
  recognizer.supportsOnDeviceRecognition.mockReturnValue(true);
  recognizer.getSupportedLocales.mockResolvedValue({
    locales: ['en-GB', 'en-US'],
    installedLocales,
  });
}

/** Plays native events, where `STOP` is the user's tap, and returns what the listener received. */
async function runSession(steps) {
  const events: DictationEvent[] = [];
  const dictation = createDeviceDictation();
  dictation.start((event) => events.push(event));
  for (const step of steps) {
    await jest.advanceTimersByTimeAsync(10);
    if (step === STOP) dictation.stop();
    else mockEmitter.emit(...step);
  }
  await jest.advanceTimersByTimeAsync(2000);
  return events;
}

beforeEach(() => {
  mockEmitter.removeAllListeners();
  Object.values(recognizer).forEach((method) => jest.isMockFunction(method) && method.mockReset());
  recognizer.isRecognitionAvailable.mockReturnValue(true);
  (recognizer.requestPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });
  setInstalledLocales([]);
  setConnected(true);
});

it.each([
  [
    'iOS 17, cumulative with one final',
    [
      buildPartial('I went'),
      buildPartial('I went out'),
      buildPartial('I went out then home'),
      STOP,
      buildFinal('I went out then home'),
      END,
    ],
  ],
  [
    'iOS 18, segmented with leading spaces',
    [
      buildPartial('I went'),
      buildFinal('I went out'),
      buildPartial(' then'),
      buildFinal(' then home'),
      STOP,
      buildFinal(' then home'),
      END,
    ],
  ],
  [
    'Android 12, one run per utterance',
    [
      buildPartial('I went'),
      buildFinal('I went out'),
      END,
      buildPartial('then'),
      buildFinal('then home'),
      END,
      STOP,
      buildError('client'),
      END,
    ],
  ],
  [
    'Android 12, a run that ends without a final',
    [buildPartial('I went out'), END, buildPartial('then home'), STOP, END],
  ],
  [
    'Android 13, segmented with nomatch',
    [
      buildPartial('I went'),
      buildFinal('I went out'),
      ['nomatch'],
      buildPartial(' then'),
      STOP,
      buildFinal(' then home'),
      END,
    ],
  ],
  ['no final result', [buildFinal('I went out'), buildPartial('then home'), STOP, END]],
  ['no end event', [buildFinal('I went out'), buildPartial('then home'), STOP]],
  ['a phone call', [buildPartial('I went out then home'), buildError('interrupted'), END]],
])('loses and doubles no word with %s', async (_name, steps) => {
  const events = await runSession(steps);

  const finalTranscripts = events.flatMap((event) =>
    event.type === 'final' ? event.transcript : [],
  );
  expect(finalTranscripts.join(' ')).toBe('I went out then home');
  expect(events.filter(({ type }) => type === 'error' || type === 'end')).toEqual([
    { type: 'end' },
  ]);
});

it('keeps a phrase that is spoken twice', async () => {
  const events = await runSession([
    buildPartial('Yes'),
    buildFinal('Yes'),
    buildPartial('Yes'),
    buildFinal('Yes'),
    STOP,
    END,
  ]);

  expect(events.filter(({ type }) => type === 'final')).toHaveLength(2);
});

it.each([
  ['not-allowed', true, 'denied'],
  ['network', true, 'offline'],
  ['no-speech', true, 'silence'],
  ['speech-timeout', true, 'silence'],
  ['service-not-allowed', false, 'offline'],
  ['language-not-supported', false, 'offline'],
  ['audio-capture', false, 'offline'],
  ['service-not-allowed', true, 'unavailable'],
])('maps %s with isConnected %s to %s', async (errorCode, isConnected, reason) => {
  setConnected(isConnected);

  const events = await runSession([buildError(errorCode), END]);

  expect(events.slice(-2)).toEqual([{ type: 'error', reason }, { type: 'end' }]);
});

it('reports denied without starting when permission is refused', async () => {
  (recognizer.requestPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });

  expect(await runSession([])).toEqual([{ type: 'error', reason: 'denied' }, { type: 'end' }]);
});

it('reports unavailable on a phone without a recognizer', async () => {
  recognizer.isRecognitionAvailable.mockReturnValue(false);
  recognizer.supportsOnDeviceRecognition.mockReturnValue(false);

  expect(await runSession([])).toEqual([{ type: 'error', reason: 'unavailable' }, { type: 'end' }]);
});

it.each([
  [['en-GB'], true],
  [['en-US'], false],
])(
  'with installed locales %j, sets requiresOnDeviceRecognition to %s',
  async (installedLocales, isOnDevice) => {
    setInstalledLocales(installedLocales);

    await runSession([STOP, END]);

    expect(recognizer.start.mock.calls[0]![0]).toMatchObject({
      lang: 'en-GB',
      requiresOnDeviceRecognition: isOnDevice,
    });
  },
);

it('retries with the network recognizer when the on-device model is missing', async () => {
  setInstalledLocales(['en-GB']);

  await runSession([buildError('service-not-allowed'), END, STOP, END]);

  expect(
    recognizer.start.mock.calls.map(([options]) => options.requiresOnDeviceRecognition),
  ).toEqual([true, false]);
});

it('does not ask the library to store audio', async () => {
  await runSession([STOP, END]);

  expect(recognizer.start.mock.calls[0]![0]).not.toHaveProperty('recordingOptions');
});
