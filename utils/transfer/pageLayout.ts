import type { Locale } from '@/types/locale';

/** In points, 72 to the inch. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

const A4: PageLayout = { width: 595, height: 842, margin: 56 };
const US_LETTER: PageLayout = { width: 612, height: 792, margin: 56 };

export function selectPageLayout({ languageTag }: Locale): PageLayout {
  return /-(US|CA|MX|PH)\b/.test(languageTag) ? US_LETTER : A4;
}
