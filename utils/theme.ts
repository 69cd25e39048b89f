import { PALETTE } from '@/constants/palette';
import {
  CARD_OPACITY,
  type ColorScheme,
  PHOTO_BACKGROUND_SECONDARY_TEXT,
  PHOTO_COLORS,
  SCHEME_COLORS,
  TINT_OPACITY,
} from '@/constants/theme';
import { CONTROL_FONTS, DIARY_FONTS, ENTRY_TEXT_SIZES } from '@/constants/typography';
import type { AppearanceSettings } from '@/types/appearance';

import { applyOpacity } from './color';

function resolvePaletteColor(storedColor: string, scheme: ColorScheme): string {
  const paletteColor = Object.values(PALETTE).find((color) => color.light === storedColor);
  return (paletteColor ?? PALETTE.Ink)[scheme];
}

function buildColors(appearance: AppearanceSettings, scheme: ColorScheme) {
  const base = SCHEME_COLORS[scheme];
  const accent = resolvePaletteColor(appearance.accentColor, scheme);
  return {
    ...base,
    textSecondary:
      appearance.backgroundKind === 'custom'
        ? PHOTO_BACKGROUND_SECONDARY_TEXT[scheme]
        : base.textSecondary,
    accent,
    onPhoto: PHOTO_COLORS.onControl,
    inverseAccent: resolvePaletteColor(
      appearance.accentColor,
      scheme === 'light' ? 'dark' : 'light',
    ),
    accentTint: applyOpacity(accent, TINT_OPACITY[scheme]),
    dangerTint: applyOpacity(base.danger, TINT_OPACITY[scheme]),
    card: applyOpacity(base.surface, CARD_OPACITY),
    diaryText: resolvePaletteColor(appearance.textColor, scheme),
  };
}

function buildTextStyles(appearance: AppearanceSettings, colors: ReturnType<typeof buildColors>) {
  const font = DIARY_FONTS[appearance.fontFamily];
  const entrySize = ENTRY_TEXT_SIZES[appearance.fontSize];
  const buildDiaryStyle = (fontFamily: string, size: number, lineHeight: number) => {
    const fontSize = Math.round(size * font.scale);
    // Android clips glyphs when lineHeight is below the font's own line height.
    const minLineHeight = Math.ceil(fontSize * 1.26);
    return {
      fontFamily,
      fontSize,
      lineHeight: Math.max(lineHeight, minLineHeight),
      color: colors.diaryText,
    };
  };
  const buildControlStyle = (fontFamily: string, fontSize: number, lineHeight: number) => ({
    fontFamily,
    fontSize,
    lineHeight,
    color: colors.text,
  });
  return {
    display: buildDiaryStyle(font.semiBold, 36, 46),
    title: buildDiaryStyle(font.semiBold, 30, 38),
    subtitle: buildDiaryStyle(font.semiBold, 25, 32),
    heading: buildDiaryStyle(font.semiBold, 22, 28),
    entry: buildDiaryStyle(font.regular, entrySize.fontSize, entrySize.lineHeight),
    entryPreview: buildDiaryStyle(font.regular, entrySize.fontSize - 2, entrySize.lineHeight - 4),
    cardTitle: buildControlStyle(CONTROL_FONTS.semiBold, 16, 22),
    body: buildControlStyle(CONTROL_FONTS.regular, 15, 22),
    label: buildControlStyle(CONTROL_FONTS.medium, 15, 20),
    control: buildControlStyle(CONTROL_FONTS.semiBold, 14, 20),
    caption: buildControlStyle(CONTROL_FONTS.regular, 13, 18),
    captionStrong: buildControlStyle(CONTROL_FONTS.semiBold, 13, 18),
    footnote: buildControlStyle(CONTROL_FONTS.medium, 11, 14),
    overline: {
      ...buildControlStyle(CONTROL_FONTS.semiBold, 11, 14),
      letterSpacing: 0.6,
      textTransform: 'uppercase' as const,
    },
  };
}

export function buildTheme(appearance: AppearanceSettings, scheme: ColorScheme) {
  const colors = buildColors(appearance, scheme);
  return { scheme, appearance, colors, textStyles: buildTextStyles(appearance, colors) };
}

export type Theme = ReturnType<typeof buildTheme>;
export type ColorName = Exclude<keyof Theme['colors'], 'rating'>;
