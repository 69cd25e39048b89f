/** In Unicode code points. */
export const MAX_ENTRY_LENGTH = 5000;
export const LENGTH_COUNTER_THRESHOLD = 4500;
export const PREVIEW_LENGTH = 80;

export const TWO_STAR_MIN_WORDS = 50;
export const THREE_STAR_MIN_WORDS = 150;

export const MAX_IMAGE_COUNT = 4;
export const MAX_IMAGE_EDGE_PX = 1600;
export const JPEG_QUALITY = 0.7;
