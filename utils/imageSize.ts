export interface ImageSize {
  width: number;
  height: number;
}

/** Scales `size` down so that its long edge is at most `maxEdge`. It never scales up. */
export function fitImageSize({ width, height }: ImageSize, maxEdge: number): ImageSize {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
