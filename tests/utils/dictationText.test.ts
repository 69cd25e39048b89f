import fc from 'fast-check';

import { applyTranscript } from '@/utils/dictationText';

import { PROPERTY_OPTIONS } from '../support/propertyOptions';

const { interim } = applyTranscript({ text: 'Today', cursor: 5 }, null, 'I went');

it('moves the cursor to the end of the transcript', () => {
  expect(
    applyTranscript({ text: 'Today I went', cursor: 12 }, interim, 'I went out'),
  ).toMatchObject({ text: 'Today I went out', cursor: 16 });
});

it('keeps text typed before the interim transcript', () => {
  const result = applyTranscript({ text: 'So: Today I went', cursor: 4 }, interim, 'I went out');

  expect(result).toMatchObject({ text: 'So: Today I went out', cursor: 4 });
});

it('keeps an edit inside the interim transcript and adds only the new words', () => {
  const result = applyTranscript({ text: 'Today we went', cursor: 13 }, interim, 'I went out');

  expect(result.text).toBe('Today we went out');
});

it('does not bring back erased words', () => {
  expect(applyTranscript({ text: '', cursor: 0 }, interim, 'I went out').text).toBe('out');
});

it('keeps every typed character, wherever it is typed', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(), { maxLength: 12 }), (positions) => {
      let state = applyTranscript({ text: '', cursor: 0 }, null, 'word');
      for (const [index, position] of positions.entries()) {
        const cursor = position % (state.text.length + 1);
        const text = `${state.text.slice(0, cursor)}#${state.text.slice(cursor)}`;
        state = applyTranscript(
          { text, cursor: cursor + 1 },
          state.interim,
          'word '.repeat(index + 2).trim(),
        );
      }
      expect(state.text.split('#').length - 1).toBe(positions.length);
      expect(state.text.split('w').length - 1).toBe(positions.length + 1);
    }),
    PROPERTY_OPTIONS,
  );
});
