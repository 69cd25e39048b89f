import { formatDate, formatTime } from '@/utils/dateFormat';

import { setTimeZone, TIME_ZONES } from '../support/timeZone';

const BRITISH_LOCALE = { languageTag: 'en-GB', firstWeekday: 1, uses24HourClock: true };
const AMERICAN_LOCALE = { languageTag: 'en-US', firstWeekday: 7, uses24HourClock: false };

it.each(TIME_ZONES)('formats a date key as the same date in %s', (timeZone) => {
  setTimeZone(timeZone);

  expect(formatDate('2027-01-01', 'long', BRITISH_LOCALE)).toBe('1 January 2027');
});

it("orders day and month as the device's locale does", () => {
  expect(formatDate('2027-01-21', 'long', AMERICAN_LOCALE)).toBe('January 21, 2027');
});

it("uses the device's 12-hour clock", () => {
  expect(formatTime(new Date('2027-01-21T20:14'), AMERICAN_LOCALE)).toMatch(/^8:14\sPM$/);
});

it('formats local time after a time zone change', () => {
  const instant = new Date('2027-01-21T12:00:00Z');
  formatTime(instant, BRITISH_LOCALE);

  setTimeZone('Asia/Kathmandu');

  expect(formatTime(instant, BRITISH_LOCALE)).toBe('17:45');
});
