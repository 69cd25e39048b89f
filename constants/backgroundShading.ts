/**
 * The opacity of `background` over a custom photo. Over any photo, `bottom` keeps body and secondary
 * text at a contrast of 4.5:1, and titles in every palette color at the 3:1 of large text.
 */
export const PHOTO_SHADE_OPACITY = {
  light: { top: 0.86, bottom: 0.75 },
  dark: { top: 0.84, bottom: 0.72 },
} as const;

/** The opacity of the accent over `background` when the background is "None". */
export const ACCENT_GRADIENT_OPACITY = { top: 0.02, bottom: 0.14 } as const;
