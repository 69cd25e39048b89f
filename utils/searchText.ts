import { sanitizeText } from './text';

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and variation selectors.
const IGNORED_MARK_PATTERN = /[\u0300-\u036f\u05b0-\u05bc\u05c1\u05c2\u064b-\u0652\ufe0e\ufe0f]/g;

// Unicode has no decomposition for these. Keyboards differ in the quotes that they type.
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/**
 * Folds case, accents, character width and quote style. Kana voicing marks and Hangul stay
 * composed. `entries.search_text` stores the result, so a change here needs a migration.
 */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARK_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character] ?? character)
    .normalize('NFC');
}

/** Returns the distinct normalized words of `searchText`. An entry must contain all of them. */
export function parseSearchTerms(searchText: string): string[] {
  return [...new Set(normalizeForSearch(sanitizeText(searchText)).match(/\S+/g))];
}
