import { findEditedRange, replaceWithPhrase, type TextRange } from './textEditing';
import { UNSPACED_SCRIPTS } from './wordCount';

const SPOKEN_WORD_PATTERN = new RegExp(
  String.raw`\s*(?:[${UNSPACED_SCRIPTS}]|[^\s${UNSPACED_SCRIPTS}]+)`,
  'gu',
);

/** Where the interim transcript of the current segment is in the editor's text. */
export interface InterimTranscript {
  /** The editor's text when `range` was recorded. */
  text: string;
  range: TextRange;
  wordCount: number;
  /** Leading words that the user has edited. Later transcripts must not insert them again. */
  editedWordCount: number;
}

interface TextAndCursor {
  text: string;
  cursor: number;
}

/** Finds what the next transcript replaces, given what the user has typed since `interim`. */
function locateInterim(
  interim: InterimTranscript | null,
  { text, cursor }: TextAndCursor,
): Pick<InterimTranscript, 'range' | 'editedWordCount'> {
  const cursorRange = { start: cursor, end: cursor };
  if (!interim) return { range: cursorRange, editedWordCount: 0 };
  if (interim.text === text) return interim;

  const { range, editedWordCount } = interim;
  const editedRange = findEditedRange(interim.text, text);
  if (editedRange.start >= range.end) return interim;
  if (editedRange.end > range.start)
    return { range: cursorRange, editedWordCount: interim.wordCount };
  const shift = text.length - interim.text.length;
  return { range: { start: range.start + shift, end: range.end + shift }, editedWordCount };
}

/** Replaces the previous interim transcript with `transcript`, keeping whatever the user typed. */
export function applyTranscript(
  current: TextAndCursor,
  interim: InterimTranscript | null,
  transcript: string,
): TextAndCursor & { interim: InterimTranscript } {
  const { range, editedWordCount } = locateInterim(interim, current);
  const words = transcript.match(SPOKEN_WORD_PATTERN) ?? [];
  const phrase = words.slice(editedWordCount).join('').trim();
  const result = replaceWithPhrase(current.text, range, phrase);
  const cursor =
    current.cursor < range.start
      ? current.cursor
      : Math.max(current.cursor - range.end, 0) + result.range.end;
  return {
    text: result.text,
    cursor,
    interim: { ...result, wordCount: words.length, editedWordCount },
  };
}
