import { UNSPACED_CHARACTER_PATTERN } from './wordCount';

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

const ENDS_WITH_SEPARATOR_PATTERN = /[\s([{“‘¿¡\u3000-\u303F\uFF01-\uFF0F\uFF1A-\uFF1F]$/;
const STARTS_WITH_SEPARATOR_PATTERN = /^[\s.,;:!?)\]}”’…\u3000-\u303F\uFF01-\uFF0F\uFF1A-\uFF1F]/;

function getSeparator(left: string, right: string): string {
  // Two UTF-16 units always contain the adjacent code point.
  const lastCharacter = [...left.slice(-2)].at(-1);
  const firstCharacter = [...right.slice(0, 2)].at(0);
  if (lastCharacter === undefined || firstCharacter === undefined) return '';
  const isSeparated =
    ENDS_WITH_SEPARATOR_PATTERN.test(lastCharacter) ||
    STARTS_WITH_SEPARATOR_PATTERN.test(firstCharacter) ||
    UNSPACED_CHARACTER_PATTERN.test(lastCharacter + firstCharacter);
  return isSeparated ? '' : ' ';
}

/** Replaces `range` with `phrase`, adding spaces where the script needs them. */
export function replaceWithPhrase(
  text: string,
  range: TextRange,
  phrase: string,
): { text: string; range: TextRange } {
  const before = text.slice(0, range.start);
  const after = text.slice(range.end);
  const insertion = getSeparator(before, phrase) + phrase + getSeparator(phrase, after);
  return {
    text: before + insertion + after,
    range: { start: before.length, end: before.length + insertion.length },
  };
}

export function insertPhrase(text: string, index: number, phrase: string) {
  return replaceWithPhrase(text, { start: index, end: index }, phrase);
}

/** Returns the smallest range of `previousText` whose replacement gives `nextText`. */
export function findEditedRange(previousText: string, nextText: string): TextRange {
  const maxSharedLength = Math.min(previousText.length, nextText.length);
  let start = 0;
  while (start < maxSharedLength && previousText[start] === nextText[start]) start += 1;
  const lengthChange = nextText.length - previousText.length;
  let end = previousText.length;
  while (
    end > start &&
    end + lengthChange > start &&
    previousText[end - 1] === nextText[end + lengthChange - 1]
  )
    end -= 1;
  return { start, end };
}
