// The prolonged sound marks ー and ｰ have Script=Common, so they are listed explicitly.
export const UNSPACED_SCRIPTS = String.raw`\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ーｰ\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}`;

/** Matches a character of a script that is written without spaces between words. */
export const UNSPACED_CHARACTER_PATTERN = new RegExp(`[${UNSPACED_SCRIPTS}]`, 'u');

// One unspaced character other than a mark or punctuation, or a run of another script.
const UNSPACED_WORD_PATTERN = new RegExp(
  String.raw`(?![\p{M}\p{P}])[${UNSPACED_SCRIPTS}]|[\p{L}\p{N}][^${UNSPACED_SCRIPTS}]*`,
  'gu',
);

function countTokenWords(token: string): number {
  if (!UNSPACED_CHARACTER_PATTERN.test(token)) return 1;
  return token.match(UNSPACED_WORD_PATTERN)?.length ?? 0;
}

export function countWords(text: string): number {
  const tokens: string[] = text.match(/\S+/g) ?? [];
  if (!UNSPACED_CHARACTER_PATTERN.test(text)) return tokens.length;
  return tokens.reduce((wordCount, token) => wordCount + countTokenWords(token), 0);
}
