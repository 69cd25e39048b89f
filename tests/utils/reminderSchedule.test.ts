import {
  findNextReminder,
  formatNextReminder,
  listWeekdays,
  toggleWeekday,
} from '@/utils/reminderSchedule';

const THURSDAY_EVENING = new Date('2027-01-21T20:14');
const LOCALE = { languageTag: 'en-GB', firstWeekday: 1, uses24HourClock: true };

it.each([
  ['21:00', [4], false, '2027-01-21T21:00'],
  ['21:00', [4], true, '2027-01-28T21:00'],
  ['20:14', [4, 5], false, '2027-01-22T20:14'],
  ['08:00', [3, 7], false, '2027-01-24T08:00'],
])(
  'findNextReminder at %s on weekdays %j with hasEntryToday %s returns %s',
  (time, weekdays, hasEntryToday, expectedTime) => {
    expect(findNextReminder({ time, weekdays }, THURSDAY_EVENING, hasEntryToday)).toEqual(
      new Date(expectedTime),
    );
  },
);

it.each([
  ['2027-01-21T21:00', 'Next: today at 21:00'],
  ['2027-01-22T00:05', 'Next: tomorrow at 00:05'],
  ['2027-01-28T21:00', 'Next: Thursday 28 Jan at 21:00'],
])('formatNextReminder formats %s as "%s"', (time, expectedLabel) => {
  expect(formatNextReminder(new Date(time), THURSDAY_EVENING, LOCALE)).toBe(expectedLabel);
});

it('listWeekdays starts at firstWeekday', () => {
  expect(listWeekdays(7)).toEqual([7, 1, 2, 3, 4, 5, 6]);
});

it.each([
  [[1, 5], 3, [1, 3, 5]],
  [[1, 5], 5, [1]],
  [[5], 5, null],
])('toggleWeekday(%j, %i) returns %j', (weekdays, weekday, expectedWeekdays) => {
  expect(toggleWeekday(weekdays, weekday)).toEqual(expectedWeekdays);
});
