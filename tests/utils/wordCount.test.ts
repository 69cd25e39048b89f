import fc from 'fast-check';

import { countWords } from '@/utils/wordCount';

import cases from '../fixtures/word-count.json';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

it.each(cases)('counts $name', ({ text, expectedWordCount }) => {
  expect(countWords(text)).toBe(expectedWordCount);
});

it('adds the counts of two texts joined by whitespace', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', '5', ' ', '\n', '。', '頑', 'ー', 'ี', '잘', '🎉'),
  });
  fc.assert(
    fc.property(text, text, (left, right) => {
      expect(countWords(`${left} ${right}`)).toBe(countWords(left) + countWords(right));
    }),
    PROPERTY_OPTIONS,
  );
});
