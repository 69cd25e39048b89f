import { Lexer, Marked, type MarkedToken, type Token, type Tokens } from 'marked';

import { MAX_ENTRY_LENGTH } from '@/constants/limits';

import { formatLinkSuffix } from './linkText';

const ATTACHMENT_PATTERN = /!\[[^[\]\n]*\]\(dayone-moment:[^()\s]*\)\n*/g;
const ITEM_NUMBER_PATTERN = /\d+[.)]/;
const TILDE_FENCE_PATTERN = /^ *~/;
const CELL_SEPARATOR_PATTERN = /(?<!\\)\|/;
// Lexing time is quadratic for some input, and text this long cannot fit an entry.
const MAX_MARKDOWN_LENGTH = 4 * MAX_ENTRY_LENGTH;

// In a diary, an indented paragraph is prose, "[note]: text" is no link definition, "<proud>" is
// no HTML, and "~~~" is decoration. A rule that returns false defers to marked's own.
const skipRule = () => undefined;
const skipTildeFence = (source: string) => (TILDE_FENCE_PATTERN.test(source) ? undefined : false);
const markdown = new Marked({
  tokenizer: {
    code: skipRule,
    def: skipRule,
    fences: skipTildeFence,
    html: skipRule,
    tag: skipRule,
  },
});

function renderTokens(tokens: Token[]): string {
  // Only extensions produce tokens outside MarkedToken.
  return (tokens as MarkedToken[]).map(renderToken).join('');
}

/** Keeps each item's number as written: in "3. Mai" and "7. Mai" it is a day. */
function renderList({ items, ordered }: Tokens.List): string {
  const lines = items.map((item) => {
    const itemNumber = ordered ? ITEM_NUMBER_PATTERN.exec(item.raw)?.[0] : undefined;
    const checkbox = item.task && (item.checked ? '☑' : '☐');
    const marker = [itemNumber, checkbox].filter(Boolean).join(' ') || '•';
    return `${marker} ${renderTokens(item.tokens).trim().replaceAll('\n', '\n  ')}`;
  });
  return lines.join('\n');
}

function renderTableRow(line: string): string {
  const cells = line.split(CELL_SEPARATOR_PATTERN).map((cell) => cell.trim());
  // The pipes at both ends of a row are optional.
  if (cells[0] === '') cells.shift();
  if (cells.at(-1) === '') cells.pop();
  return cells.map((cell) => renderTokens(Lexer.lexInline(cell, markdown.defaults))).join(' | ');
}

/** Reads `raw`, because marked cuts each of `rows` to the header's cell count. */
function renderTable({ raw }: Tokens.Table): string {
  const [header = '', , ...rows] = raw.trim().split('\n');
  return [header, ...rows].map(renderTableRow).join('\n');
}

function renderLink(label: string, href: string): string {
  return label + formatLinkSuffix(label, href);
}

/** A block's `raw` ends with the line breaks that separate it from the next block. */
function appendLineBreaks(text: string, { raw }: Token): string {
  return text + raw.slice(raw.trimEnd().length).replace(/[^\n]/g, '');
}

function renderToken(token: MarkedToken): string {
  switch (token.type) {
    case 'heading':
    case 'paragraph':
    case 'blockquote':
      return appendLineBreaks(renderTokens(token.tokens), token);
    case 'list':
      return appendLineBreaks(renderList(token), token);
    case 'table':
      return appendLineBreaks(renderTable(token), token);
    case 'code':
      // `lang` is the rest of the opening fence's line.
      return appendLineBreaks([token.lang, token.text].filter(Boolean).join('\n'), token);
    case 'text':
      return token.tokens ? appendLineBreaks(renderTokens(token.tokens), token) : token.text;
    case 'strong':
    case 'em':
      return renderTokens(token.tokens);
    case 'del':
      // Single tildes are ranges, as in "5~10 or 20~30".
      return token.raw.startsWith('~~')
        ? renderTokens(token.tokens)
        : `~${renderTokens(token.tokens)}~`;
    case 'link':
      return renderLink(renderTokens(token.tokens), token.href);
    case 'image':
      return renderLink(token.text, token.href);
    case 'escape':
    case 'codespan':
      return token.text;
    case 'br':
      return '\n';
    default:
      return token.raw;
  }
}

/** Converts Day One's Markdown. Keeps line breaks, list markers and link addresses. */
export function convertMarkdownToText(source: string): string {
  const text = source.replace(ATTACHMENT_PATTERN, '');
  if (text.length > MAX_MARKDOWN_LENGTH) return text;
  return renderTokens(markdown.lexer(text)).trim();
}
