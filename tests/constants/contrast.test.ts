import { ACCENT_GRADIENT_OPACITY, PHOTO_SHADE_OPACITY } from '@/constants/backgroundShading';
import { PALETTE } from '@/constants/palette';
import { DEFAULT_APPEARANCE } from '@/types/appearance';
import { applyOpacity } from '@/utils/color';
import { buildTheme } from '@/utils/theme';

import { calculateContrast } from '../support/contrast';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_LARGE_TEXT_CONTRAST = 3;
const COLOR_NAMES = Object.keys(PALETTE);

function buildColors(scheme, colorName, backgroundKind = 'bundled') {
  const color = PALETTE[colorName].light;
  const appearance = {
    ...DEFAULT_APPEARANCE,
    backgroundKind,
    textColor: color,
    accentColor: color,
  };
  return buildTheme(appearance, scheme).colors;
}

it('calculateContrast matches the WCAG reference values', () => {
  expect(calculateContrast('#000000', ['#FFFFFF'])).toBeCloseTo(21);
  expect(calculateContrast('#767676', ['#FFFFFF'])).toBeCloseTo(4.54);
});

it('has 12 palette colors', () => {
  expect(COLOR_NAMES).toHaveLength(12);
});

describe.each(['light', 'dark'])('in the %s scheme', (scheme) => {
  // Every wallpaper pixel lies between these two.
  const EXTREME_COLORS = ['#000000', '#FFFFFF'];

  describe.each(COLOR_NAMES)('%s', (colorName) => {
    const colors = buildColors(scheme, colorName);

    it('has 4.5:1 as text on a card over any wallpaper', () => {
      for (const wallpaper of EXTREME_COLORS) {
        const contrast = calculateContrast(colors.diaryText, [wallpaper, colors.card]);
        expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      }
    });

    it('has 4.5:1 as the accent on its own tint', () => {
      const contrast = calculateContrast(colors.accent, [colors.surface, colors.accentTint]);
      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    it('has 4.5:1 under the label of a filled button', () => {
      const contrast = calculateContrast(colors.onAccent, [colors.accent]);
      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    it('leaves 4.5:1 for secondary text on the background "None"', () => {
      const gradientEnd = applyOpacity(colors.accent, ACCENT_GRADIENT_OPACITY.bottom);
      const contrast = calculateContrast(colors.textSecondary, [colors.background, gradientEnd]);
      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });

  describe.each(EXTREME_COLORS)('at any height of a %s photo', (photoColor) => {
    function getMinContrast(colors, textColor) {
      const contrasts = Object.values(PHOTO_SHADE_OPACITY[scheme]).map((opacity) =>
        calculateContrast(textColor, [photoColor, applyOpacity(colors.background, opacity)]),
      );
      return Math.min(...contrasts);
    }

    it.each(['text', 'textSecondary'])('%s has 4.5:1', (role) => {
      const colors = buildColors(scheme, 'Ink', 'custom');
      expect(getMinContrast(colors, colors[role])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    it.each(COLOR_NAMES)('a title in %s has the 3:1 of large text', (colorName) => {
      const colors = buildColors(scheme, colorName, 'custom');
      expect(getMinContrast(colors, colors.diaryText)).toBeGreaterThanOrEqual(
        MIN_LARGE_TEXT_CONTRAST,
      );
    });
  });
});
