export type ColorScheme = 'light' | 'dark';

export const SCHEME_COLORS = {
  light: {
    background: '#FFF6EE',
    surface: '#FFFCF9',
    text: '#2A2230',
    textSecondary: '#665B6B',
    border: 'rgba(42, 34, 48, 0.08)',
    track: 'rgba(42, 34, 48, 0.12)',
    onAccent: '#FFFFFF',
    danger: '#B3261E',
    star: '#B87400',
    scrim: 'rgba(23, 19, 28, 0.55)',
    shadow: 'rgba(88, 44, 28, 0.08)',
    rating: { 1: '#2B86A8', 2: '#B87400', 3: '#C2306A' },
  },
  dark: {
    background: '#17131C',
    surface: '#211C27',
    text: '#F4EEF2',
    textSecondary: '#B9AFC0',
    border: 'rgba(255, 255, 255, 0.1)',
    track: 'rgba(255, 255, 255, 0.15)',
    onAccent: '#17131C',
    danger: '#FFB4AB',
    star: '#FFC857',
    scrim: 'rgba(0, 0, 0, 0.65)',
    shadow: 'rgba(0, 0, 0, 0.25)',
    rating: { 1: '#7CC7E4', 2: '#FFC857', 3: '#FF8FB8' },
  },
} as const;

/** Replaces `textSecondary` while the background is a photo, which can be any color. */
export const PHOTO_BACKGROUND_SECONDARY_TEXT = { light: '#4A404F', dark: '#DAD2DF' } as const;

/** Colors drawn on or around photos, the same in both schemes. */
export const PHOTO_COLORS = {
  backdrop: '#000000',
  control: 'rgba(23, 19, 28, 0.72)',
  onControl: '#FFFFFF',
} as const;

export const TINT_OPACITY = { light: 0.1, dark: 0.14 } as const;
export const CARD_OPACITY = 0.96;
export const DISABLED_OPACITY = 0.4;
export const PRESSED_SCALE = 0.97;

export const SCREEN_PADDING = 16;
export const CARD_GAP = 12;
export const MAX_CONTENT_WIDTH = 640;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 52;
export const RADIUS = { sheet: 28, card: 20, field: 16, photo: 12, pill: 999 } as const;

/** For text in rows that cannot wrap or scroll, such as the tab bar. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;
