import { calculatePageStep, calculateZoomOffset, clampZoomOffset } from '@/utils/photoViewer';

const FRAME = { width: 400, height: 800 };

it('pans a zoomed photo only as far as its edges', () => {
  expect(clampZoomOffset({ x: 999, y: 999 }, 2, { width: 1600, height: 1200 }, FRAME)).toEqual({
    x: 200,
    y: 0,
  });
});

it('keeps the focal point still while zooming', () => {
  expect(calculateZoomOffset({ x: 0, y: 0 }, 2, { x: 300, y: 400 }, FRAME)).toEqual({
    x: -100,
    y: 0,
  });
});

it.each([
  ['a short slow drag', -40, 0, 0],
  ['a long drag left', -150, 0, 1],
  ['a short fling right', 20, 900, -1],
])('pages after %s', (_name, translationX, velocityX, expectedStep) => {
  expect(calculatePageStep(translationX, velocityX, FRAME.width)).toBe(expectedStep);
});
