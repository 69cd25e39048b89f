import { FakeDictation } from '@/dev/fakes/FakeDictation';
import { startTimedDictation } from '@/services/dictation/timedDictation';

function startSession(script = '') {
  jest.useFakeTimers();
  const dictation = Object.assign(new FakeDictation(), { script });
  startTimedDictation(dictation, () => undefined);
  return dictation;
}

it('stops 5 s after the transcript last changed', () => {
  const dictation = startSession();
  jest.advanceTimersByTime(4000);
  dictation.emit({ type: 'partial', transcript: 'I went' });

  jest.advanceTimersByTime(4999);
  expect(dictation.isListening).toBe(true);
  jest.advanceTimersByTime(1);
  expect(dictation.isListening).toBe(false);
});

it('treats a repeated transcript as silence', () => {
  const dictation = startSession();
  dictation.emit({ type: 'partial', transcript: 'I went' });
  jest.advanceTimersByTime(4000);

  dictation.emit({ type: 'partial', transcript: 'I went' });
  jest.advanceTimersByTime(1000);

  expect(dictation.isListening).toBe(false);
});

it('stops continuous speech at 60 s', () => {
  const dictation = startSession('word '.repeat(500));

  jest.advanceTimersByTime(59_999);
  expect(dictation.isListening).toBe(true);
  jest.advanceTimersByTime(1);
  expect(dictation.isListening).toBe(false);
});
