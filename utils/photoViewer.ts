import type { ImageSize } from './imageSize';

// These functions are worklets: gesture callbacks call them on the UI thread.

const PAGE_SWIPE_RATIO = 0.25;
const CLOSE_SWIPE_DISTANCE = 140;
// A fling counts as the distance that it would cover in this time.
const FLING_DURATION_SECONDS = 0.15;

type Point = Record<'x' | 'y', number>;

/** Limits `offset` so that no empty space shows beside a photo that is larger than `frame`. */
export function clampZoomOffset(
  offset: Point,
  scale: number,
  image: ImageSize,
  frame: ImageSize,
): Point {
  'worklet';
  const displayScale = scale * Math.min(frame.width / image.width, frame.height / image.height);
  const maxX = Math.max(0, (image.width * displayScale - frame.width) / 2);
  const maxY = Math.max(0, (image.height * displayScale - frame.height) / 2);
  return {
    x: Math.min(maxX, Math.max(-maxX, offset.x)),
    y: Math.min(maxY, Math.max(-maxY, offset.y)),
  };
}

/** Returns the offset that keeps `focalPoint` still while the scale changes by `scaleChange`. */
export function calculateZoomOffset(
  offset: Point,
  scaleChange: number,
  focalPoint: Point,
  frame: ImageSize,
): Point {
  'worklet';
  const x = focalPoint.x - frame.width / 2;
  const y = focalPoint.y - frame.height / 2;
  return { x: x + (offset.x - x) * scaleChange, y: y + (offset.y - y) * scaleChange };
}

/** Returns 1 for the next photo, -1 for the previous one and 0 to stay. */
export function calculatePageStep(
  translationX: number,
  velocityX: number,
  pageWidth: number,
): number {
  'worklet';
  const distance = translationX + velocityX * FLING_DURATION_SECONDS;
  return Math.abs(distance) < pageWidth * PAGE_SWIPE_RATIO ? 0 : -Math.sign(distance);
}

export function isCloseSwipe(translationY: number, velocityY: number): boolean {
  'worklet';
  return translationY + velocityY * FLING_DURATION_SECONDS > CLOSE_SWIPE_DISTANCE;
}
