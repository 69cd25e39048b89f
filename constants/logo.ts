/** The strokes of assets/logo.svg. `length` is the path length in view box units, rounded up. */
export const LOGO_VIEW_BOX = '0 0 120 120';
export const LOGO_STROKE_WIDTH = 5;

export const LOGO_SPIRAL = {
  path: 'M57 61a5.5 5.5 0 0 1 11 0a11 11 0 0 1 -22 0a16.5 16.5 0 0 1 33 0a22 22 0 0 1 -44 0a27.5 27.5 0 0 1 44 -22',
  length: 236,
};

export const LOGO_PETALS = {
  path: 'M73.8 24.6A15.2 15.2 0 0 1 94.8 44.7A15.2 15.2 0 0 1 95.4 73.8A15.2 15.2 0 0 1 75.3 94.8A15.2 15.2 0 0 1 46.2 95.4A15.2 15.2 0 0 1 25.2 75.3A15.2 15.2 0 0 1 24.6 46.2A15.2 15.2 0 0 1 44.7 25.2A15.2 15.2 0 0 1 73.8 24.6Z',
  length: 312,
};
