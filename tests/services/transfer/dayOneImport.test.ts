import { createTestStorage } from '../../support/testServices';
import { setTimeZone, TIME_ZONES } from '../../support/timeZone';
import {
  buildDayOneJson,
  buildZip,
  importFile,
  previewFile,
  previewTexts,
  readDiary,
} from '../../support/transfer';

async function readEntryDate(entry) {
  const [[date]] = await previewTexts(buildDayOneJson([entry]));
  return date;
}

describe.each(TIME_ZONES)('with the device in %s', (deviceTimeZone) => {
  it.each([
    ['2024-01-15T23:30:00Z', 'Asia/Tokyo', '2024-01-16'],
    ['2024-01-15T03:30:00Z', 'America/New_York', '2024-01-14'],
    ['2024-07-15T23:30:00Z', 'Europe/London', '2024-07-16'],
    ['2024-01-15T23:30:00Z', 'Europe/London', '2024-01-15'],
    ['2024-01-15T23:30:00-08:00', undefined, '2024-01-15'],
    ['2024-01-15 23:30:00+0000', 'Asia/Tokyo', '2024-01-16'],
    ['2024-01-15T00:30:00+13:00', 'Nowhere/Unknown', '2024-01-15'],
  ])('converts %s in %s to the date %s', async (creationDate, timeZone, expectedDate) => {
    setTimeZone(deviceTimeZone);

    expect(await readEntryDate({ creationDate, timeZone })).toBe(expectedDate);
  });
});

it.each([
  ['America/Los_Angeles', '2024-01-15T03:00:00Z', '2024-01-14'],
  ['Pacific/Auckland', '2024-01-15T12:00:00Z', '2024-01-16'],
])(
  'uses the device zone %s for a UTC timestamp alone',
  async (zone, creationDate, expectedDate) => {
    setTimeZone(zone);

    expect(await readEntryDate({ creationDate })).toBe(expectedDate);
  },
);

it('reports entries without text or a readable date', async () => {
  const { plan } = await previewFile(buildDayOneJson([{ text: undefined }, { creationDate: 'x' }]));

  expect(plan.omissions).toMatchObject([
    { reason: 'unreadableDate', entry: { location: 'Entry 2' } },
    { reason: 'noText', entry: { date: '2024-03-25' } },
  ]);
});

it('orders photos by orderInEntry and finds them without a type', async () => {
  const photos = [
    { md5: 'bb', type: 'png', orderInEntry: 1 },
    { md5: 'aa', orderInEntry: 0 },
  ];

  const { plan } = await previewFile(
    buildZip({
      'Journal.json': buildDayOneJson([{ photos }]),
      'photos/aa.jpeg': 'a',
      'photos/bb.png': 'b',
    }),
  );

  expect(plan.entries[0].photos).toEqual([
    { memberName: 'photos/aa.jpeg' },
    { memberName: 'photos/bb.png' },
  ]);
});

it('reports the photos of a JSON file alone as missing', async () => {
  const { plan } = await previewFile(buildDayOneJson([{ photos: [{ md5: 'aa' }] }]));

  expect(plan.omissions).toMatchObject([{ reason: 'missingPhotos', photoCount: 1 }]);
});

it('reads every journal of a ZIP and ignores macOS metadata', async () => {
  const zip = buildZip({
    'Export/Work.json': buildDayOneJson([{ creationDate: '2024-03-25T15:00:00Z', text: 'Work' }]),
    'Export/日記.json': buildDayOneJson([{ text: 'Home' }]),
    'Export/Empty.json': buildDayOneJson([]),
    '__MACOSX/Export/._Work.json': Uint8Array.of(0, 5, 22, 7),
  });

  expect(await previewTexts(zip)).toEqual([['2024-03-25', 'Home\n\nWork']]);
});

it('re-encodes photos to a long edge of 1600 px', async () => {
  const storage = await createTestStorage();
  const journal = buildDayOneJson([{ photos: [{ md5: 'aa' }] }]);

  await importFile(storage, buildZip({ 'Journal.json': journal, 'photos/aa.heic': 'original' }));

  expect(await readDiary(storage)).toMatchObject([{ images: [{ width: 1600, height: 1200 }] }]);
});
