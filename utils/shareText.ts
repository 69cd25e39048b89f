import type { Entry } from '@/types/entry';
import type { Locale } from '@/types/locale';

import { formatDate } from './dateFormat';
import { countCodePoints } from './text';

const MAX_CARD_LINE_COUNT = 60;
// A line break takes about as much room on a card as this many characters.
const LINE_BREAK_LENGTH = 20;
const LINE_BREAK_PATTERN = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

const CARD_FONT_SIZES = [
  { maxLength: 140, fontSize: 21 },
  { maxLength: 400, fontSize: 17 },
  { maxLength: 1000, fontSize: 14 },
  { maxLength: 2500, fontSize: 12 },
];
const MIN_CARD_FONT_SIZE = 10;

export function formatShareMessage({ date, text }: Entry, locale: Locale): string {
  return `${formatDate(date, 'full', locale)}\n\n${text.trim()}`;
}

/**
 * Keeps every word of `text` while bounding the height of the captured bitmap: longer text is set
 * smaller, and text of more than `MAX_CARD_LINE_COUNT` lines loses its blank lines, then its breaks.
 */
export function fitCardText(text: string): { text: string; fontSize: number } {
  let lines = text.trim().split(LINE_BREAK_PATTERN);
  if (lines.length > MAX_CARD_LINE_COUNT) lines = lines.filter((line) => line.trim() !== '');
  if (lines.length > MAX_CARD_LINE_COUNT) lines = [lines.join(' ')];
  const cardText = lines.join('\n');
  const length = countCodePoints(cardText) + (lines.length - 1) * LINE_BREAK_LENGTH;
  const size = CARD_FONT_SIZES.find(({ maxLength }) => length <= maxLength);
  return { text: cardText, fontSize: size?.fontSize ?? MIN_CARD_FONT_SIZE };
}
