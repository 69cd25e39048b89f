import fc from 'fast-check';

import { compareEntries, mergeContent, mergeEntries } from '@/utils/backupMerge';

import { buildEntry, buildImage, buildText } from '../support/builders';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

const buildImages = (imageCount: number) => Array.from({ length: imageCount }, () => buildImage());

function mergeTexts(backupText: string, localText: string) {
  return mergeContent({ text: backupText, images: [] }, { text: localText, images: [] }).text;
}

it.each([
  ['I ran. I swam.', 'I ran.\n', 'I ran. I swam.'],
  ['I swam.', 'I ran. I swam.', 'I ran. I swam.'],
  ['I ran.', 'I swam.', 'I ran.\n\nI swam.'],
])('merges backup text %j and local text %j into %j', (backupText, localText, expectedText) => {
  expect(mergeTexts(backupText, localText)).toBe(expectedText);
});

it('joins texts up to 5,000 code points', () => {
  expect([...mergeTexts('🌸'.repeat(4997), 'a')]).toHaveLength(5000);
});

it('keeps the local text when the joined text has 5,001 code points', () => {
  expect(mergeTexts('🌸'.repeat(4998), 'a')).toBe('a');
});

it('includes both texts, and is idempotent', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (backupText, localText) => {
      const text = mergeTexts(backupText, localText);
      expect(text).toContain(backupText.trim());
      expect(text).toContain(localText.trim());
      expect(mergeTexts(backupText, text).trim()).toBe(text.trim());
    }),
    PROPERTY_OPTIONS,
  );
});

it('includes a shared image once', () => {
  const images = buildImages(4);
  const backup = buildEntry({ images: images.slice(0, 3) });
  const local = buildEntry({ images: images.slice(2) });

  expect(mergeContent(backup, local).images).toEqual(images);
});

it('keeps the local images and joins the texts when there are 5 images', () => {
  const backup = { text: 'I ran.', images: buildImages(3) };
  const local = { text: 'I swam.', images: buildImages(2) };

  expect(mergeContent(backup, local)).toEqual({ text: 'I ran.\n\nI swam.', images: local.images });
});

it('recalculates wordCount and rating of a merged entry', () => {
  const entries = mergeEntries(
    [buildEntry({ text: buildText(49) })],
    [buildEntry({ text: 'Yes' })],
  );

  expect(entries).toMatchObject([{ wordCount: 50, rating: 2 }]);
});

it.each([
  ['another date', { date: '2020-01-01' }, [1, 0, 0]],
  ['the same content', {}, [0, 0, 0]],
  ['another text', { text: 'I swam.' }, [0, 1, 0]],
  ['another image', { images: buildImages(1) }, [0, 1, 0]],
  ['a text over the merge limit', { text: 'a'.repeat(5000) }, [0, 1, 1]],
  ['images over the merge limit', { images: buildImages(4) }, [0, 1, 1]],
])('compareEntries counts a local entry with %s', (_, overrides, expectedCounts) => {
  const backupEntry = buildEntry({ images: buildImages(1) });
  const [localOnlyEntryCount, differingEntryCount, overLimitEntryCount] = expectedCounts;

  expect(compareEntries([backupEntry], [{ ...backupEntry, ...overrides }])).toEqual({
    localOnlyEntryCount,
    differingEntryCount,
    overLimitEntryCount,
  });
});
