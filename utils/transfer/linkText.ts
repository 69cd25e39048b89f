const SCHEME_PATTERN = /^(?:https?:\/\/|mailto:)/;

/** Returns the text that follows `label` to keep a link's address, unless `label` is the address. */
export function formatLinkSuffix(label: string, href: string): string {
  if (label === '') return href;
  const isRedundant = href === '' || href === label || href.replace(SCHEME_PATTERN, '') === label;
  return isRedundant ? '' : ` (${href})`;
}
