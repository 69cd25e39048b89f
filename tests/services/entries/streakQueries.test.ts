import fc from 'fast-check';

import { readStreaks } from '@/services/entries/streakQueries';

import { buildEntry, TODAY } from '../../support/builders';
import { diaryArbitrary, shiftDate } from '../../support/diaryArbitrary';
import { PROPERTY_OPTIONS } from '../../support/propertyOptions';
import { createTestStorage } from '../../support/testServices';
import { setTimeZone, TIME_ZONES } from '../../support/timeZone';

async function readStreaksOfDates(dates: string[], today = TODAY) {
  const { database } = await createTestStorage(dates.map((date) => buildEntry({ date })));
  return readStreaks(database, today);
}

function calculateReferenceStreaks(dates: string[], today: string) {
  const countDaysBack = (date) =>
    dates.includes(date) ? 1 + countDaysBack(shiftDate(date, -1)) : 0;
  return {
    current: countDaysBack(today) || countDaysBack(shiftDate(today, -1)),
    longest: Math.max(0, ...dates.map(countDaysBack)),
  };
}

it('returns 0 for an empty diary', async () => {
  expect(await readStreaksOfDates([])).toEqual({ current: 0, longest: 0 });
});

it('ends the current streak today when today has an entry', async () => {
  expect(await readStreaksOfDates(['2027-01-20', TODAY])).toEqual({ current: 2, longest: 2 });
});

it('ends the current streak yesterday while today has no entry', async () => {
  expect(await readStreaksOfDates(['2027-01-19', '2027-01-20'])).toMatchObject({ current: 2 });
});

it('has no current streak after a whole day without an entry', async () => {
  expect(await readStreaksOfDates(['2027-01-18', '2027-01-19'])).toEqual({
    current: 0,
    longest: 2,
  });
});

it('leaves a future entry out of the current streak', async () => {
  expect(await readStreaksOfDates([TODAY, '2027-01-22'])).toMatchObject({ current: 1 });
});

it('breaks a streak that skips 29 February', async () => {
  expect(await readStreaksOfDates(['2024-02-28', '2024-03-01'])).toMatchObject({ longest: 1 });
});

it.each(TIME_ZONES)('equals a day-by-day count in %s', async (timeZone) => {
  setTimeZone(timeZone);
  await fc.assert(
    fc.asyncProperty(diaryArbitrary, async ({ dates, today }) => {
      expect(await readStreaksOfDates(dates, today)).toEqual(
        calculateReferenceStreaks(dates, today),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
