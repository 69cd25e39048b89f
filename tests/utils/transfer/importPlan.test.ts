import fc from 'fast-check';

import { groupByDate, planDay } from '@/utils/transfer/importPlan';

import { PROPERTY_OPTIONS } from '../../support/propertyOptions';

const DIARY = { takenDates: new Set(['2024-01-01']), today: '2024-03-25' };

function buildSourceEntry({ date = '2024-03-25', time = '09:00', ...overrides } = {}) {
  const timestamp = `${date}T${time}:00.000Z`;
  return { date, text: 'Hi', photos: [], createdAt: timestamp, updatedAt: timestamp, ...overrides };
}

function buildPhotos(...memberNames) {
  return memberNames.map((memberName) => ({ memberName }));
}

it.each([
  ['dateTaken', { date: '2024-01-01' }],
  ['futureDate', { date: '2024-03-26' }],
  ['noText', { text: ' \n' }],
  ['noText', { text: '', photos: buildPhotos('a') }],
  ['tooLong', { text: 'a'.repeat(5001) }],
])('omits an entry with reason %s', (reason, overrides) => {
  const entry = buildSourceEntry(overrides);

  expect(planDay([entry], DIARY)).toMatchObject({ entry: null, omissions: [{ reason, entry }] });
});

it('counts the length in code points', () => {
  expect(planDay([buildSourceEntry({ text: '🌸'.repeat(5000) })], DIARY).omissions).toEqual([]);
});

it('joins the entries of one day in time order', () => {
  const [day] = groupByDate([
    buildSourceEntry({ time: '21:00', text: 'Evening' }),
    buildSourceEntry({ time: '08:00', text: 'Morning' }),
  ]);

  expect(planDay(day, DIARY).entry).toMatchObject({
    text: 'Morning\n\nEvening',
    createdAt: '2024-03-25T08:00:00.000Z',
    updatedAt: '2024-03-25T21:00:00.000Z',
  });
});

it('continues with later entries after one that exceeds the length limit', () => {
  const day = ['a'.repeat(4000), 'b'.repeat(999), 'c'.repeat(998)].map((text) =>
    buildSourceEntry({ text }),
  );

  const { entry, omissions } = planDay(day, DIARY);

  expect(entry.text).toBe(`${day[0].text}\n\n${day[2].text}`);
  expect(omissions).toEqual([{ reason: 'dayFull', entry: day[1] }]);
});

it('adds the photos of a textless entry to its day', () => {
  const day = [buildSourceEntry({ text: '', photos: buildPhotos('a') }), buildSourceEntry()];

  expect(planDay(day, DIARY).entry).toMatchObject({ text: 'Hi', photos: buildPhotos('a') });
});

it('keeps the first 4 available photos and reports the others', () => {
  const photos = buildPhotos('a', null, 'b', 'c', 'd', 'e', 'f');

  const { entry, omissions } = planDay([buildSourceEntry({ photos })], DIARY);

  expect(entry.photos).toEqual(buildPhotos('a', 'b', 'c', 'd'));
  expect(omissions).toMatchObject([
    { reason: 'missingPhotos', photoCount: 1 },
    { reason: 'tooManyPhotos', photoCount: 2 },
  ]);
});

it('either imports an entry untruncated or reports an omission', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(6000), { maxLength: 8 }), (lengths) => {
      const day = lengths.map((length, index) =>
        buildSourceEntry({ text: String(index).repeat(length) }),
      );

      const { entry, omissions } = planDay(day, DIARY);

      const keptEntries = day.filter((item) => !omissions.some(({ entry }) => entry === item));
      expect(entry?.text.split('\n\n') ?? []).toEqual(keptEntries.map((item) => item.text));
      expect(entry?.text.length ?? 0).toBeLessThanOrEqual(5000);
    }),
    PROPERTY_OPTIONS,
  );
});
