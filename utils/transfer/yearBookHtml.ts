import { LOGO_PETALS, LOGO_SPIRAL, LOGO_STROKE_WIDTH, LOGO_VIEW_BOX } from '@/constants/logo';
import { SCHEME_COLORS } from '@/constants/theme';
import { DIARY_FONTS } from '@/constants/typography';
import type { AppearanceSettings } from '@/types/appearance';
import type { Entry } from '@/types/entry';
import type { Locale } from '@/types/locale';
import { applyOpacity } from '@/utils/color';
import { formatDate } from '@/utils/dateFormat';
import type { ImageSize } from '@/utils/imageSize';
import { formatCount, formatEntryCount, formatInteger } from '@/utils/text';

import type { PageLayout } from './pageLayout';

const STAR_PATH = 'M12 1.5l3.2 6.9 7.5.9-5.5 5.2 1.4 7.4-6.6-3.7-6.6 3.7 1.4-7.4L1.3 9.3l7.5-.9z';
const PHOTO_HEIGHT_PT = 96;

export interface BookPhoto extends ImageSize {
  jpegBase64: string;
}

export interface BookEntry extends Omit<Entry, 'images'> {
  photos: BookPhoto[];
}

interface YearBook {
  year: number;
  /** Oldest first. */
  entries: BookEntry[];
  appearance: AppearanceSettings;
  /** TrueType files in Base64. */
  fonts: { regular: string; semiBold: string };
  locale: Locale;
  page: PageLayout;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function buildStyles({ appearance, fonts, page }: YearBook): string {
  const { accentColor, textColor, fontFamily } = appearance;
  const { textSecondary, star } = SCHEME_COLORS.light;
  const buildFontFace = (weight: number, base64: string) =>
    `@font-face { font-family: Diary; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`;
  return `
    ${buildFontFace(400, fonts.regular)}
    ${buildFontFace(600, fonts.semiBold)}
    @page { margin: ${page.margin}pt; }
    html { font-size: ${11 * DIARY_FONTS[fontFamily].scale}pt; -webkit-print-color-adjust: exact; }
    body { margin: 0; font-family: Diary, serif; color: ${textColor}; }
    h1, h2, h3, p { margin: 0; }
    h1, h2, h3, strong { font-weight: 600; color: ${accentColor}; }
    .cover { padding-top: 130pt; text-align: center; color: ${textSecondary}; }
    .cover svg { width: 130pt; height: 130pt; fill: none; stroke: ${accentColor}; }
    .cover h1 { font-size: 6rem; line-height: 1.2; }
    .subtitle { font-size: 1.7rem; color: ${textColor}; }
    .totals { margin: 44pt 0 130pt; }
    .totals p { display: inline-block; padding: 0 22pt; }
    .totals strong { display: block; font-size: 1.8rem; }
    section { page-break-before: always; }
    h2 { font-size: 2.4rem; padding-bottom: 8pt; border-bottom: 1.5pt solid ${accentColor}; }
    h2 small { margin-left: 8pt; font-size: 1rem; font-weight: 400; color: ${textSecondary}; }
    article { padding: 14pt 0; page-break-inside: avoid; }
    article + article { border-top: 0.5pt solid ${applyOpacity(accentColor, 0.25)}; }
    h2 + article { page-break-inside: auto; }
    h3 { margin-bottom: 4pt; font-size: 1.05rem; page-break-after: avoid; }
    .stars { float: right; }
    .stars svg { width: 11pt; height: 11pt; margin-left: 2pt; fill: ${star}; }
    .text { line-height: 17pt; white-space: pre-wrap; overflow-wrap: break-word; }
    img { max-width: 100%; margin: 8pt 6pt 0 0; border-radius: 6pt; object-fit: cover; vertical-align: top; }`;
}

function buildCover({ year, entries }: YearBook): string {
  const buildTotal = (count: number, singular: string, plural: string) =>
    `<p><strong>${formatInteger(count)}</strong>${count === 1 ? singular : plural}</p>`;
  const starCount = entries.reduce((sum, entry) => sum + entry.rating, 0);
  const wordCount = entries.reduce((sum, entry) => sum + entry.wordCount, 0);
  return `<header class="cover">
    <svg viewBox="${LOGO_VIEW_BOX}" stroke-width="${LOGO_STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round">
      <path d="${LOGO_SPIRAL.path}"/><path d="${LOGO_PETALS.path}"/>
    </svg>
    <h1>${year}</h1>
    <p class="subtitle">A year of things I did well</p>
    <div class="totals">${buildTotal(entries.length, 'entry', 'entries')}${buildTotal(starCount, 'star', 'stars')}${buildTotal(wordCount, 'word', 'words')}</div>
    <p>Hanamaru</p>
  </header>`;
}

function buildPhoto({ jpegBase64, width, height }: BookPhoto): string {
  const size = `width: ${Math.round((PHOTO_HEIGHT_PT * width) / height)}pt; height: ${PHOTO_HEIGHT_PT}pt`;
  return `<img alt="" style="${size}" src="data:image/jpeg;base64,${jpegBase64}">`;
}

function buildEntry({ date, rating, text, photos }: BookEntry, locale: Locale): string {
  const stars = `<svg viewBox="0 0 24 24"><path d="${STAR_PATH}"/></svg>`.repeat(rating);
  return `<article>
    <h3><span class="stars" role="img" aria-label="${formatCount(rating, 'star')}">${stars}</span>${escapeHtml(formatDate(date, 'full', locale))}</h3>
    <p class="text" dir="auto">${escapeHtml(text.trim())}</p>
    ${photos.map(buildPhoto).join('')}
  </article>`;
}

function buildMonth(month: string, { entries, locale }: YearBook): string {
  const monthEntries = entries.filter((entry) => entry.date.startsWith(month));
  const monthName = escapeHtml(formatDate(`${month}-01`, 'month', locale));
  return `<section>
    <h2>${monthName} <small>${formatEntryCount(monthEntries.length)}</small></h2>
    ${monthEntries.map((entry) => buildEntry(entry, locale)).join('')}
  </section>`;
}

/** Returns a self-contained document: the iOS print view cannot load local files. */
export function buildYearBookHtml(book: YearBook): string {
  const months = new Set(book.entries.map((entry) => entry.date.slice(0, 'YYYY-MM'.length)));
  return `<!DOCTYPE html>
<html lang="${escapeHtml(book.locale.languageTag)}">
<head><meta charset="utf-8"><title>Hanamaru ${book.year}</title><style>${buildStyles(book)}</style></head>
<body>${buildCover(book)}${[...months].map((month) => buildMonth(month, book)).join('')}</body>
</html>`;
}
