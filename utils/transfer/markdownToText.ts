import { Marked, type MarkedToken, type Token, type Tokens } from 'marked';

import { MAX_ENTRY_LENGTH } from '@/constants/limits';

const ATTACHMENT_PATTERN = /!\[[^[\]\n]*\]\(dayone-moment:[^()\s]*\)\n*/g;
// Lexing time is quadratic for some input, and text this long cannot fit an entry.
const MAX_MARKDOWN_LENGTH = 4 * MAX_ENTRY_LENGTH;

// In a diary, an indented paragraph is prose, "[note]: text" is no link definition, and
// "<proud>" is no HTML.
const skipRule = () => undefined;
const markdown = new Marked({
  tokenizer: { code: skipRule, def: skipRule, html: skipRule, tag: skipRule },
});

function renderTokens(tokens: Token[]): string {
  // Only extensions produce tokens outside MarkedToken.
  return (tokens as MarkedToken[]).map(renderToken).join('');
}

function renderList({ items, ordered, start }: Tokens.List): string {
  const lines = items.map((item, index) => {
    const listMarker = ordered ? `${Number(start) + index}.` : '•';
    const marker = item.task ? (item.checked ? '☑' : '☐') : listMarker;
    return `${marker} ${renderTokens(item.tokens).trim().replaceAll('\n', '\n  ')}`;
  });
  return lines.join('\n');
}

function renderTable({ header, rows }: Tokens.Table): string {
  return [header, ...rows]
    .map((cells) => cells.map((cell) => renderTokens(cell.tokens)).join(' | '))
    .join('\n');
}

function renderLink(label: string, href: string): string {
  if (label === '') return href;
  return href.endsWith(label) ? label : `${label} (${href})`;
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
      return appendLineBreaks(token.text, token);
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
