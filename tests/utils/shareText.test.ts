import fc from 'fast-check';

import { fitCardText } from '@/utils/shareText';

import { PROPERTY_OPTIONS } from '../support/propertyOptions';

it.each([
  [140, 21],
  [141, 17],
  [5000, 10],
])('sets %i characters in fontSize %i', (length, expectedFontSize) => {
  expect(fitCardText('a'.repeat(length)).fontSize).toBe(expectedFontSize);
});

it('keeps the paragraphs of an ordinary entry', () => {
  expect(fitCardText('One.\n\nTwo.').text).toBe('One.\n\nTwo.');
});

it('removes blank lines first when there are more than 60 lines', () => {
  expect(fitCardText(`One.${'\n'.repeat(100)}Two.`).text).toBe('One.\nTwo.');
});

it('keeps every word in at most 60 lines', () => {
  const unit = fc.constantFrom('good', '花', '🌸', ' ', '\n', '\r\n', '\u2028');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 600, size: 'max' }), (text) => {
      const cardText = fitCardText(text).text;
      expect(cardText.match(/\S+/g)).toEqual(text.match(/\S+/g));
      expect(cardText.split(/[\n\u2028]/).length).toBeLessThanOrEqual(60);
    }),
    PROPERTY_OPTIONS,
  );
});
