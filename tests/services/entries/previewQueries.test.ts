import fc from 'fast-check';

import { generateEntries } from '@/dev/seed/generateEntries';
import { findOnThisDayEntry, readDiaryPage } from '@/services/entries/previewQueries';

import { buildEntry, buildImage } from '../../support/builders';
import { PROPERTY_OPTIONS } from '../../support/propertyOptions';
import { createTestStorage } from '../../support/testServices';

describe('readDiaryPage', () => {
  const DEFAULT_REQUEST = { selection: null, sortOrder: 'desc', rowLimit: 30 } as const;

  it('returns null for an empty diary', async () => {
    const { database } = await createTestStorage();

    expect(await readDiaryPage(database, DEFAULT_REQUEST)).toBeNull();
  });

  it('returns one preview with the first image and without the text', async () => {
    const images = [buildImage(), buildImage()];
    const { database } = await createTestStorage([buildEntry({ text: 'One\nTwo', images })]);

    const page = await readDiaryPage(database, DEFAULT_REQUEST);

    expect(page?.previews).toEqual([
      {
        date: '2027-01-21',
        preview: 'One Two',
        firstLine: 'One',
        rating: 1,
        thumbnailPath: images[0].localPath,
      },
    ]);
  });

  it('counts the entries beyond rowLimit', async () => {
    const { database } = await createTestStorage(
      generateEntries({ entryCount: 70, latestDate: '2024-02-29' }),
    );

    const page = await readDiaryPage(database, { ...DEFAULT_REQUEST, rowLimit: 5 });

    expect(Object.fromEntries(page.entryCounts)).toEqual({ '2024-01': 31, '2024-02': 29 });
  });

  it('agrees with filtering and sorting the dates in memory', async () => {
    const entries = generateEntries({ entryCount: 800, latestDate: '2025-01-01' });
    const { database } = await createTestStorage(entries);
    const requests = fc.record({
      selection: fc.record({
        year: fc.integer({ min: 2022, max: 2025 }),
        monthNumber: fc.option(fc.integer({ min: 1, max: 12 })),
      }),
      sortOrder: fc.constantFrom('asc', 'desc'),
      rowLimit: fc.integer({ min: 1, max: 400 }),
    });
    await fc.assert(
      fc.asyncProperty(requests, async (request) => {
        const { selection, sortOrder, rowLimit } = request;
        const expectedDates = entries
          .map((entry) => entry.date)
          .filter((date) => {
            const [year, monthNumber] = date.split('-').map(Number);
            return (
              year === selection.year && monthNumber === (selection.monthNumber ?? monthNumber)
            );
          });
        if (sortOrder === 'asc') expectedDates.reverse();

        const page = await readDiaryPage(database, request);

        expect(page.previews.map((row) => row.date)).toEqual(expectedDates.slice(0, rowLimit));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('findOnThisDayEntry', () => {
  async function findAmong(dates: string[], today: string) {
    const { database } = await createTestStorage(dates.map((date) => buildEntry({ date })));
    return findOnThisDayEntry(database, today);
  }

  it.each([
    [['2020-01-03', '2024-01-03', '2026-12-03', '2026-12-27'], '2024-01-03', '3 years ago'],
    [['2026-01-03'], '2026-01-03', '1 year ago'],
    [['2026-12-03', '2026-12-27'], '2026-12-03', '1 month ago'],
    [['2026-12-27'], '2026-12-27', '1 week ago'],
  ])('on 2027-01-03, from %j returns %s as %j', async (dates, date, ageLabel) => {
    expect(await findAmong(dates, '2027-01-03')).toMatchObject({ date, ageLabel });
  });

  it("ignores today's entry and later years", async () => {
    expect(await findAmong(['2027-01-03', '2028-01-03'], '2027-01-03')).toBeNull();
  });

  it('finds a leap day on the next leap day', async () => {
    expect(await findAmong(['2024-02-29', '2027-02-28'], '2028-02-29')).toMatchObject({
      date: '2024-02-29',
    });
  });

  it('does not repeat the end of February on the last days of March', async () => {
    expect(await findAmong(['2027-02-28'], '2027-03-31')).toBeNull();
  });
});
