import { calculateBuckets, listPeriods } from '@/utils/periods';
import { describeBestPeriod, describeLatestAverage } from '@/utils/statsText';

import { TODAY } from '../support/builders';

const LOCALE = { languageTag: 'en-GB', firstWeekday: 1, uses24HourClock: true };

function buildBuckets(range, dates) {
  const entries = dates.map((date) => ({ date, wordCount: 74 }));
  return calculateBuckets(entries, listPeriods(range, TODAY, 1));
}

it.each([
  ['6months', ['2026-12-01', '2026-12-02', TODAY], 'Your best month was December'],
  ['4weeks', ['2027-01-06'], 'Your best week began on 4 Jan'],
  ['4weeks', ['2027-01-06', TODAY], '1 entry this week'],
  ['4weeks', [], 'Your next entry will show here'],
])('describes the best period of %s with %j as "%s"', (range, dates, expectedText) => {
  expect(describeBestPeriod(buildBuckets(range, dates), LOCALE)).toBe(expectedText);
});

it.each([
  ['6months', [TODAY], '74 this month'],
  ['6months', ['2026-11-03'], '74 in November'],
  ['4weeks', ['2027-01-06'], '74 in the week of 4 Jan'],
  ['4weeks', [], 'Your next entry will show here'],
])('describes the latest average of %s with %j as "%s"', (range, dates, expectedText) => {
  expect(describeLatestAverage(buildBuckets(range, dates), LOCALE)).toBe(expectedText);
});
