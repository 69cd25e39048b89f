/** The text and accent colors. Settings store the `light` value. */
export const PALETTE = {
  Ink: { light: '#2A2230', dark: '#F4EEF2' },
  Vermilion: { light: '#B5341C', dark: '#FF9C85' },
  Rose: { light: '#B02A5C', dark: '#FF9CBF' },
  Plum: { light: '#8A3391', dark: '#E5A3EC' },
  Violet: { light: '#6444C4', dark: '#C0AEFF' },
  Indigo: { light: '#3A51BC', dark: '#A6B6FF' },
  Ocean: { light: '#11629B', dark: '#86C5F5' },
  Teal: { light: '#0A6A69', dark: '#6FD3CE' },
  Forest: { light: '#276B39', dark: '#8BD49B' },
  Olive: { light: '#5C6414', dark: '#C6CF7A' },
  Amber: { light: '#8A5300', dark: '#F5BC62' },
  Cocoa: { light: '#76513F', dark: '#DDB9A5' },
} as const;
