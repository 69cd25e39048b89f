import fc from 'fast-check';

import { countCodePoints, createPreview, getFirstLine, sanitizeText } from '@/utils/text';

import { PROPERTY_OPTIONS } from '../support/propertyOptions';

it('counts code points as the string iterator does', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(countCodePoints(text)).toBe([...text].length);
    }),
    PROPERTY_OPTIONS,
  );
});

describe('createPreview', () => {
  it('returns 80 characters unchanged', () => {
    expect(createPreview('a'.repeat(80))).toBe('a'.repeat(80));
  });

  it('collapses line breaks', () => {
    expect(createPreview('\nOne.\n\nTwo.\nThree.')).toBe('One. Two. Three.');
  });

  it.each(['🌸', '👩🏽‍🚀', '👨‍👩‍👧', '🇯🇵', '1️⃣', '🏴󠁧󠁢󠁷󠁬󠁳󠁿'])('keeps %s whole as the 80th character', (emoji) => {
    expect(createPreview(`${'a'.repeat(79)}${emoji}${emoji}`)).toBe(`${'a'.repeat(79)}${emoji}…`);
  });
});

it('returns the first non-empty line', () => {
  expect(getFirstLine('\n  \n First. \r\nSecond.')).toBe('First.');
});

it('removes NUL and replaces lone surrogates', () => {
  expect(sanitizeText('a\0b\ud83c')).toBe('ab\ufffd');
});
