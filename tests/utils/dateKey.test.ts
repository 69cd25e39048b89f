import fc from 'fast-check';

import { addDaysToKey, countDaysBetween, parseDateKey, toDateKey } from '@/utils/dateKey';

import { PROPERTY_OPTIONS } from '../support/propertyOptions';
import { setTimeZone, TIME_ZONES } from '../support/timeZone';

function getUtcDateKey(dayOffset: number) {
  return new Date(Date.UTC(2024, 0, 1 + dayOffset)).toISOString().slice(0, 10);
}

it.each([
  ['America/Los_Angeles', '2027-01-21T07:59:00Z', '2027-01-20'],
  ['Asia/Kathmandu', '2027-01-21T18:14:00Z', '2027-01-21'],
  ['Asia/Kathmandu', '2027-01-21T18:15:00Z', '2027-01-22'],
  ['Pacific/Auckland', '2027-01-21T11:00:00Z', '2027-01-22'],
])('in %s, returns the local date of %s', (timeZone, timestamp, expectedDate) => {
  setTimeZone(timeZone);

  expect(toDateKey(new Date(timestamp))).toBe(expectedDate);
});

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('round-trips every date of a leap year', () => {
    const dateKeys = Array.from({ length: 366 }, (_, dayOffset) => getUtcDateKey(dayOffset));

    expect(dateKeys.map((dateKey) => toDateKey(parseDateKey(dateKey)))).toEqual(dateKeys);
  });

  it('adds and counts days across daylight saving as UTC does', () => {
    fc.assert(
      fc.property(fc.nat(1500), fc.integer({ min: -400, max: 400 }), (dayOffset, dayCount) => {
        const [startDate, endDate] = [
          getUtcDateKey(dayOffset),
          getUtcDateKey(dayOffset + dayCount),
        ];
        expect(addDaysToKey(startDate, dayCount)).toBe(endDate);
        expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
