import fc from 'fast-check';

import {
  ALL_DATES,
  deleteEntryRows,
  findEntry,
  insertEntries,
  listEntryYears,
} from '@/services/entries/entryRepository';

import { buildEntry, buildImage, TODAY } from '../../support/builders';
import { PROPERTY_OPTIONS } from '../../support/propertyOptions';
import { createTestStorage } from '../../support/testServices';

it('reads back any text unchanged', async () => {
  const { database } = await createTestStorage();
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async (suffix) => {
      const entry = buildEntry({ text: `'); DROP TABLE entries; --${suffix}` });
      await deleteEntryRows(database, ALL_DATES);
      await insertEntries(database, [entry]);
      expect(await findEntry(database, TODAY)).toEqual(entry);
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps the order of images', async () => {
  const images = [buildImage(), buildImage(), buildImage(), buildImage()];
  const { database } = await createTestStorage([buildEntry({ images })]);

  expect((await findEntry(database, TODAY))?.images).toEqual(images);
});

it('lists the years that have entries, latest first', async () => {
  const dates = ['2021-12-31', '2024-01-01', '2024-12-31', '2027-01-01'];
  const { database } = await createTestStorage(dates.map((date) => buildEntry({ date })));

  expect(await listEntryYears(database)).toEqual([2027, 2024, 2021]);
});

it.each([
  ['two entries for one date', [buildEntry(), buildEntry()]],
  ['an impossible date', [buildEntry({ date: '2027-02-30' })]],
  ['empty text', [buildEntry({ text: '' })]],
  ['5,001 code points', [buildEntry({ text: 'a'.repeat(5001) })]],
  ['5 images', [buildEntry({ images: Array.from({ length: 5 }, () => buildImage()) })]],
])('rejects %s', async (_name, entries) => {
  await expect(createTestStorage(entries)).rejects.toThrow('constraint failed');
});
