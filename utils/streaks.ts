export interface Streaks {
  current: number;
  longest: number;
}

/**
 * `dayOffsets` holds each entry's distance from today in days, ascending: -1 is yesterday.
 * The current streak ends today, or yesterday while today has no entry.
 */
export function calculateStreaks(dayOffsets: Iterable<number>): Streaks {
  const streaks = { current: 0, longest: 0 };
  let previousOffset = -Infinity;
  let runLength = 0;
  for (const offset of dayOffsets) {
    runLength = offset === previousOffset + 1 ? runLength + 1 : 1;
    previousOffset = offset;
    if (runLength > streaks.longest) streaks.longest = runLength;
    if (offset === -1 || offset === 0) streaks.current = runLength;
  }
  return streaks;
}
