import { formatBackupTime, formatByteCount, formatRestoreSummary } from '@/utils/backupText';

const LOCALE = { languageTag: 'en-GB', firstWeekday: 1, uses24HourClock: true };

it.each([
  [1, '1 KB'],
  [999_000, '999 KB'],
  [999_999, '1.0 MB'],
  [18_400_000, '18.4 MB'],
  [999_990_000, '1.0 GB'],
])('formatByteCount(%i) returns %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

it.each([
  ['2020-03-21T00:05', 'Today, 00:05'],
  ['2020-03-20T23:55', 'Yesterday, 23:55'],
  ['2020-03-19T21:06', '19 Mar 2020, 21:06'],
  ['2020-03-22T08:00', '22 Mar 2020, 08:00'],
])('formatBackupTime formats local time %s as %s', (localTime, expected) => {
  expect(formatBackupTime(new Date(localTime).toISOString(), '2020-03-21', LOCALE)).toBe(expected);
});

describe('formatRestoreSummary', () => {
  const summary = {
    backupCreatedAt: new Date('2020-03-19T21:06').toISOString(),
    backupEntryCount: 1200,
    localEntryCount: 3,
    localOnlyEntryCount: 0,
    differingEntryCount: 0,
    overLimitEntryCount: 0,
    hasDraft: false,
  };

  it.each([
    [
      { localOnlyEntryCount: 1, hasDraft: true },
      'Only on this phone: 1 entry and an unsaved draft.',
    ],
    [{ differingEntryCount: 1 }, '1 day differs. Keeping yours combines both versions.'],
    [
      { differingEntryCount: 3, overLimitEntryCount: 2 },
      '3 days differ. Keeping yours combines both versions. On 2 days only your text or photos will fit.',
    ],
  ])('appends a paragraph for %j', (overrides, expectedParagraph) => {
    expect(formatRestoreSummary({ ...summary, ...overrides }, LOCALE)).toBe(
      `The backup from 19 Mar 2020, 21:06 has 1,200 entries. This phone has 3 entries.\n\n${expectedParagraph}`,
    );
  });
});
