import { normalizeForSearch } from './searchText';
import { splitGraphemes } from './text';

// In graphemes.
const EXCERPT_LENGTH = 120;
const CONTEXT_LENGTH = 36;

export interface ExcerptSegment {
  text: string;
  isMatch: boolean;
}

// Hermes normalizes through a platform call, which is too slow to repeat for every grapheme.
const normalizedGraphemes = new Map<string, string>();

function normalizeGrapheme(grapheme: string): string {
  let normalizedGrapheme = normalizedGraphemes.get(grapheme);
  if (normalizedGrapheme === undefined) {
    normalizedGrapheme = normalizeForSearch(grapheme);
    normalizedGraphemes.set(grapheme, normalizedGrapheme);
  }
  return normalizedGrapheme;
}

/** Returns, for each of `graphemes`, whether it overlaps an occurrence of one of `terms`. */
function findMatchedGraphemes(graphemes: string[], terms: string[]): boolean[] {
  // Normalization changes lengths, so the offsets of a match are not offsets in the entry's text.
  const normalizedParts = graphemes.map(normalizeGrapheme);
  const normalizedText = normalizedParts.join('');
  const matchFlags = new Array<boolean>(normalizedText.length).fill(false);
  for (const term of terms) {
    let offset = normalizedText.indexOf(term);
    while (offset !== -1) {
      matchFlags.fill(true, offset, offset + term.length);
      offset = normalizedText.indexOf(term, offset + term.length);
    }
  }

  let endOffset = 0;
  return normalizedParts.map(({ length }) => {
    endOffset += length;
    return matchFlags.slice(endOffset - length, endOffset).includes(true);
  });
}

/** Returns a range around `matchIndex` that starts and ends at a space where one is near. */
function selectExcerptRange(graphemes: string[], matchIndex: number) {
  // A match near the end leaves room for more of the text before it.
  const earliestStart = Math.max(
    0,
    Math.min(matchIndex - CONTEXT_LENGTH, graphemes.length - EXCERPT_LENGTH),
  );
  const leadingSpaceOffset = graphemes
    .slice(earliestStart, earliestStart + CONTEXT_LENGTH)
    .indexOf(' ');
  const startIndex = earliestStart === 0 ? 0 : earliestStart + leadingSpaceOffset + 1;

  const latestEnd = startIndex + EXCERPT_LENGTH;
  if (latestEnd >= graphemes.length) return { startIndex, endIndex: graphemes.length };
  const trailingSpaceIndex = graphemes.lastIndexOf(' ', latestEnd);
  const isSpaceNear = latestEnd - trailingSpaceIndex <= CONTEXT_LENGTH;
  return { startIndex, endIndex: isSpaceNear ? trailingSpaceIndex : latestEnd };
}

/** Returns the passage of `text` around its first match, on one line. `terms` are normalized. */
export function createSearchExcerpt(text: string, terms: string[]): ExcerptSegment[] {
  const graphemes = splitGraphemes(text.trim().replace(/\s+/g, ' '));
  const matchFlags = findMatchedGraphemes(graphemes, terms);
  const { startIndex, endIndex } = selectExcerptRange(
    graphemes,
    Math.max(0, matchFlags.indexOf(true)),
  );

  const segments: ExcerptSegment[] = [];
  const appendText = (segmentText: string, isMatch = false) => {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += segmentText;
    else segments.push({ text: segmentText, isMatch });
  };
  if (startIndex > 0) appendText('…');
  graphemes
    .slice(startIndex, endIndex)
    .forEach((grapheme, index) => appendText(grapheme, matchFlags[startIndex + index]));
  if (endIndex < graphemes.length) appendText('…');
  return segments;
}
