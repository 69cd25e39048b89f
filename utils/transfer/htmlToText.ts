import { Parser } from 'htmlparser2';

import { formatLinkSuffix } from './linkText';

const BLOCK_TAGS = ['p', 'div', 'ul', 'ol', 'li', 'blockquote', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
const INLINE_TAGS = ['br', 'b', 'i', 'u', 's', 'a', 'em', 'strong', 'strike', 'span', 'font'];

// Notes from before Daylio had formatting are plain text, in which "<proud>" is not a tag.
const LITERAL_BRACKET_PATTERN = new RegExp(
  String.raw`<(?!/?(?:${[...BLOCK_TAGS, ...INLINE_TAGS].join('|')})(?:\s+[\w-]+=[^<>]*|\s*/?)>)`,
  'gi',
);

/** Keeps line breaks, list markers and link addresses, decodes entities and drops other formatting. */
export function convertHtmlToText(html: string): string {
  const parts: string[] = [];
  // One element per open list: the next item's number, or null for a bulleted list.
  const itemNumbers: (number | null)[] = [];
  let openLink: { href: string; startIndex: number } | null = null;
  const endLine = () => {
    if (parts.at(-1)?.endsWith('\n') === false) parts.push('\n');
  };
  const startItem = () => {
    const itemNumber = itemNumbers.at(-1);
    parts.push(itemNumber ? `${itemNumber}. ` : '• ');
    if (itemNumber) itemNumbers[itemNumbers.length - 1] = itemNumber + 1;
  };
  const endLink = () => {
    if (!openLink) return;
    const suffix = formatLinkSuffix(
      parts.slice(openLink.startIndex).join('').trim(),
      openLink.href,
    );
    if (suffix !== '') parts.push(suffix);
    openLink = null;
  };
  const startLink = (href: string) => {
    endLink();
    openLink = { href, startIndex: parts.length };
  };
  const parser = new Parser({
    onopentag(name, { href = '' }) {
      if (BLOCK_TAGS.includes(name)) endLine();
      if (name === 'br') parts.push('\n');
      if (name === 'ul' || name === 'ol') itemNumbers.push(name === 'ol' ? 1 : null);
      if (name === 'li') startItem();
      if (name === 'a') startLink(href);
    },
    onclosetag(name) {
      if (BLOCK_TAGS.includes(name)) endLine();
      if (name === 'ul' || name === 'ol') itemNumbers.pop();
      if (name === 'a') endLink();
    },
    ontext: (text) => parts.push(text),
  });
  parser.end(html.replace(LITERAL_BRACKET_PATTERN, '&lt;'));
  return parts.join('').replaceAll('\u00a0', ' ').trim();
}
