import { act, fireEvent, screen } from '@testing-library/react-native';

import type { DictationEvent } from '@/services/dictation/dictation';
import { findEntry } from '@/services/entries/entryRepository';

import { setAppState } from '../../support/appState';
import { TODAY } from '../../support/builders';
import { moveCursor } from '../../support/editorActions';
import { advanceTime, getEntryField, renderApp } from '../../support/renderApp';

async function startDictation(text = '', cursor = text.length) {
  const app = await renderApp();
  const { dictation } = app.services;
  dictation.script = '';
  fireEvent.changeText(getEntryField(), text);
  moveCursor(cursor);
  await app.press('Mic');
  return { ...app, dictation, emit: (event: DictationEvent) => act(() => dictation.emit(event)) };
}

it('replaces interim text at the cursor', async () => {
  const { emit } = await startDictation('Start. End.', 6);

  emit({ type: 'partial', transcript: 'I scream' });
  emit({ type: 'partial', transcript: 'Ice cream helps.' });

  expect(getEntryField()).toHaveDisplayValue('Start. Ice cream helps. End.');
});

it('adds a new segment after a final one', async () => {
  const { emit } = await startDictation();

  emit({ type: 'final', transcript: 'First.' });
  emit({ type: 'partial', transcript: 'Second' });

  expect(getEntryField()).toHaveDisplayValue('First. Second');
});

it('keeps text typed during dictation', async () => {
  const { emit } = await startDictation();
  emit({ type: 'partial', transcript: 'I went' });

  fireEvent.changeText(getEntryField(), 'I went (typed)');
  emit({ type: 'final', transcript: 'I went out' });

  expect(getEntryField()).toHaveDisplayValue('I went out (typed)');
});

it('counts down the time left', async () => {
  await startDictation();

  await advanceTime(3000);

  expect(screen.getByText('0:57')).toBeVisible();
});

it('stops on a second tap', async () => {
  const { press, dictation } = await startDictation();

  await press('Stop');

  expect(dictation.isListening).toBe(false);
});

it('stops on Save and saves the interim text', async () => {
  const { emit, press, dictation, database } = await startDictation();
  emit({ type: 'partial', transcript: 'I kept going' });

  await press('Save');

  expect(dictation.isListening).toBe(false);
  expect((await findEntry(database, TODAY))?.text).toBe('I kept going');
});

it('stops on backgrounding and keeps the interim text', async () => {
  const { emit, dictation } = await startDictation();
  emit({ type: 'partial', transcript: 'I kept going' });

  await setAppState('background');

  expect(dictation.isListening).toBe(false);
  expect(getEntryField()).toHaveDisplayValue('I kept going');
});

it('stops when the user changes tab', async () => {
  const { press, dictation } = await startDictation();

  await press('Stats', 'tab');

  expect(dictation.isListening).toBe(false);
});

it('shows a toast when silence ends a session without speech', async () => {
  await startDictation();

  await advanceTime(5000);

  expect(screen.getByText('Nothing was heard. Tap Mic to try again.')).toBeVisible();
});

it.each([
  ['offline', 'Voice entry needs a connection'],
  ['unavailable', 'Voice entry is not available on this phone right now. You can still type.'],
] as const)('shows the %s message and keeps the text', async (reason, expectedMessage) => {
  const { emit } = await startDictation('I kept going.');

  emit({ type: 'error', reason });

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(getEntryField()).toHaveDisplayValue('I kept going.');
});

it('opens the system settings from the denied message', async () => {
  const { emit, press, services } = await startDictation();
  emit({ type: 'error', reason: 'denied' });

  await press('Open settings');

  expect(services.system.openSettingsCallCount).toBe(1);
});
