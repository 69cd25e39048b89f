import fc from 'fast-check';

import { createSearchExcerpt } from '@/utils/searchExcerpt';
import { normalizeForSearch, parseSearchTerms } from '@/utils/searchText';

import { PROPERTY_OPTIONS } from '../support/propertyOptions';

/** Returns the excerpt with its matches in brackets. */
function formatExcerpt(text: string, searchText: string) {
  return createSearchExcerpt(text, parseSearchTerms(searchText))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

it.each([
  ['every occurrence', 'Tea, then more tea.', 'tea', '[Tea], then more [tea].'],
  ['every term', 'I ran to the bridge.', 'bridge ran', 'I [ran] to the [bridge].'],
  ['overlapping terms as one match', 'A good walk.', 'wal alk', 'A good [walk].'],
  ['a combining accent with its letter', 'cafe\u0301 au lait', 'cafe', '[cafe\u0301] au lait'],
  ['text after characters that expand', 'Größe… ﬁne day', 'day', 'Größe… ﬁne [day]'],
  ['a whole ligature for a part of it', 'A ﬁne day', 'ine', 'A [ﬁne] day'],
  ['one Han character', '今日は猫と遊んだ', '猫', '今日は[猫]と遊んだ'],
  ['half-width kana with its voicing mark', 'ｶﾞﾝﾊﾞｯﾀ', 'ガン', '[ｶﾞﾝ]ﾊﾞｯﾀ'],
  ['a whole emoji sequence', 'I cooked 👩‍🍳 today', '🍳', 'I cooked [👩‍🍳] today'],
  ['pattern characters as text', 'a.* (100%)', '.* (', 'a[.*] [(]100%)'],
])('highlights %s', (_description, text, searchText, expectedExcerpt) => {
  expect(formatExcerpt(text, searchText)).toBe(expectedExcerpt);
});

it('joins lines with one space', () => {
  expect(formatExcerpt('One.\n\nTwo.', 'two')).toBe('One. [Two].');
});

it('keeps a short entry whole when the match is its last word', () => {
  expect(
    formatExcerpt('I cooked the lentil soup from memory, and it tasted like home', 'home'),
  ).toBe('I cooked the lentil soup from memory, and it tasted like [home]');
});

it('cuts a long entry at spaces around the first match', () => {
  const text = `${'before '.repeat(50)}piano${' after'.repeat(50)}`;

  expect(formatExcerpt(text, 'piano')).toBe(
    `…${'before '.repeat(5)}[piano]${' after'.repeat(13)}…`,
  );
});

it('cuts a long entry without spaces at a fixed length', () => {
  const text = `${'あ'.repeat(200)}猫${'い'.repeat(200)}`;

  expect(formatExcerpt(text, '猫')).toBe(`…${'あ'.repeat(36)}[猫]${'い'.repeat(83)}…`);
});

it('highlights any word of a text, in an excerpt that is a passage of that text', () => {
  const unit = fc.constantFrom(...'aBéßΣİﬁ猫が한%"😀', 'e\u0301', 'ｶﾞ', '👩‍🍳', '🇯🇵');
  const word = fc.string({ unit, minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(fc.array(word, { minLength: 1, size: 'medium' }), fc.nat(), (words, index) => {
      const text = words.join(' ');
      const term = normalizeForSearch(words[index % words.length]);

      const segments = createSearchExcerpt(text, [term]);

      const firstMatch = segments.find((segment) => segment.isMatch);
      expect(normalizeForSearch(firstMatch.text)).toContain(term);
      expect(text).toContain(segments.map((segment) => segment.text.replaceAll('…', '')).join(''));
    }),
    PROPERTY_OPTIONS,
  );
});
