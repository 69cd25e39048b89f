import fc from 'fast-check';

import { findEditedRange, insertPhrase } from '@/utils/textEditing';

import { PROPERTY_OPTIONS } from '../support/propertyOptions';

it.each([
  ['an empty text', '', 0, 'well done', 'well done'],
  ['a word', 'I said', 6, 'no', 'I said no'],
  ['a space', 'I said ', 7, 'no', 'I said no'],
  ['a line break', 'One.\n', 5, 'Two.', 'One.\nTwo.'],
  ['punctuation', 'I said.', 6, 'no', 'I said no.'],
  ['Japanese', '今日は。', 3, '頑張った', '今日は頑張った。'],
  ['Han outside the BMP', '𠮷', 2, 'ok', '𠮷ok'],
  ['Korean', '오늘도', 3, '잘했어', '오늘도 잘했어'],
])('spaces a phrase inserted next to %s', (_name, text, index, phrase, expectedText) => {
  expect(insertPhrase(text, index, phrase).text).toBe(expectedText);
});

it('finds a range outside which both texts are equal', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', ' ') });
  fc.assert(
    fc.property(text, text, (previousText, nextText) => {
      const { start, end } = findEditedRange(previousText, nextText);
      const insertion = nextText.slice(start, nextText.length - (previousText.length - end));
      expect(previousText.slice(0, start) + insertion + previousText.slice(end)).toBe(nextText);
    }),
    PROPERTY_OPTIONS,
  );
});
