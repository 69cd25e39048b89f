import fc from 'fast-check';

const DAY_MS = 86_400_000;

/** Date arithmetic in UTC, independent of the code under test. */
export function shiftDate(date: string, dayCount: number) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

// A leap day, a year end, a century without a leap day and both daylight saving changes.
const BOUNDARY_DATES = ['2024-02-29', '2026-12-31', '2100-03-01', '2026-03-29', '2026-09-06'];

const todayArbitrary = fc
  .tuple(
    fc.constantFrom(...BOUNDARY_DATES),
    fc.oneof(fc.integer({ min: -10, max: 10 }), fc.integer({ min: 0, max: 366 })),
  )
  .map(([date, dayCount]) => shiftDate(date, dayCount));

const dayOffsetsArbitrary = fc.uniqueArray(
  fc.oneof(fc.integer({ min: -30, max: 2 }), fc.integer({ min: -400, max: 0 })),
  { maxLength: 80, size: 'max' },
);

/** A date for today, and entry dates that are dense just before it and can be in the future. */
export const diaryArbitrary = fc
  .tuple(todayArbitrary, dayOffsetsArbitrary)
  .map(([today, offsets]) => ({ today, dates: offsets.map((offset) => shiftDate(today, offset)) }));
