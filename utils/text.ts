import { PREVIEW_LENGTH } from '@/constants/limits';

const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

// A flag, or a code point with its marks, jamo, skin tones, tag characters and zero-width joins.
const GRAPHEME = String.raw`[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u1160-\u11FF\uFF9E\uFF9F\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^])*`;
const GRAPHEME_PATTERN = new RegExp(GRAPHEME, 'gu');
const PREVIEW_PATTERN = new RegExp(`^(?:${GRAPHEME}){0,${PREVIEW_LENGTH}}`, 'u');

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}

export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME_PATTERN) ?? [];
}

/** Removes NUL, which truncates SQLite text on iOS, and replaces lone surrogates. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').toWellFormed();
}

export function isBlank(text: string): boolean {
  return !/[^\s\0]/.test(text);
}

/** Returns the first `PREVIEW_LENGTH` graphemes of `text` on one line. */
export function createPreview(text: string): string {
  const singleLine = text.trim().replace(/\s{2,}|[^\S ]/g, ' ');
  const preview = PREVIEW_PATTERN.exec(singleLine)?.[0] ?? '';
  return preview.length < singleLine.length ? `${preview.trimEnd()}…` : preview;
}

/** Returns the first non-empty line. */
export function getFirstLine(text: string): string {
  return /\S.*/.exec(text)?.[0].trimEnd() ?? '';
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatEntryCount(entryCount: number): string {
  return formatCount(entryCount, 'entry', 'entries');
}

export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}
