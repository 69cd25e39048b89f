import fc from 'fast-check';

import { calculateBuckets, listPeriods } from '@/utils/periods';

import { diaryArbitrary, shiftDate } from '../support/diaryArbitrary';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';
import { setTimeZone, TIME_ZONES } from '../support/timeZone';

const PERIOD_COUNTS = { '4weeks': 4, '6months': 6, '12months': 12 };

/** Walks back one day at a time and closes a bucket on the first day of each period. */
function calculateReferenceBuckets(entries, range, today, firstWeekday) {
  const isFirstDay = (date) =>
    range === '4weeks' ? new Date(date).getUTCDay() === firstWeekday % 7 : date.endsWith('-01');
  const wordCountsByDate = new Map(entries.map((entry) => [entry.date, entry.wordCount]));
  let endDate = today;
  while (!isFirstDay(shiftDate(endDate, 1))) endDate = shiftDate(endDate, 1);

  const buckets = [];
  let wordCounts = [];
  for (let date = endDate; buckets.length < PERIOD_COUNTS[range]; date = shiftDate(date, -1)) {
    if (wordCountsByDate.has(date)) wordCounts.push(wordCountsByDate.get(date));
    if (!isFirstDay(date)) continue;
    const entryCount = wordCounts.length;
    const sum = wordCounts.reduce((total, wordCount) => total + wordCount, 0);
    const averageWordCount = entryCount > 0 ? Math.round(sum / entryCount) : null;
    buckets.unshift({ startDate: date, endDate, entryCount, averageWordCount });
    endDate = shiftDate(date, -1);
    wordCounts = [];
  }
  return buckets;
}

it.each([
  [1, '2026-12-28', '2027-01-03'],
  [7, '2027-01-03', '2027-01-09'],
])(
  'with firstWeekday %i, puts Sunday 3 January in %s to %s',
  (firstWeekday, startDate, endDate) => {
    expect(listPeriods('4weeks', '2027-01-03', firstWeekday).at(-1)).toMatchObject({
      startDate,
      endDate,
    });
  },
);

it('includes a short February when today is the 31st', () => {
  expect(listPeriods('6months', '2024-03-31', 1).at(-2)).toMatchObject({
    startDate: '2024-02-01',
    endDate: '2024-02-29',
  });
});

it('gives a period without entries a count of 0 and no average', () => {
  expect(calculateBuckets([], listPeriods('4weeks', '2027-01-21', 1))[0]).toMatchObject({
    entryCount: 0,
    averageWordCount: null,
  });
});

it.each(TIME_ZONES)('equals a day-by-day count in %s', (timeZone) => {
  setTimeZone(timeZone);
  fc.assert(
    fc.property(
      diaryArbitrary,
      fc.constantFrom('4weeks', '6months', '12months'),
      fc.constantFrom(1, 6, 7),
      fc.infiniteStream(fc.integer({ min: 0, max: 5000 })),
      ({ dates, today }, range, firstWeekday, wordCounts) => {
        const entries = dates.map((date) => ({ date, wordCount: wordCounts.next().value }));
        expect(calculateBuckets(entries, listPeriods(range, today, firstWeekday))).toMatchObject(
          calculateReferenceBuckets(entries, range, today, firstWeekday),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
