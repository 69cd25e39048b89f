import { calculateRating, countWordsToNextRating } from '@/utils/rating';

it.each([
  [1, 1],
  [49, 1],
  [50, 2],
  [149, 2],
  [150, 3],
])('rates a wordCount of %i as %i', (wordCount, expectedRating) => {
  expect(calculateRating(wordCount)).toBe(expectedRating);
});

it.each([
  [49, 1],
  [50, 100],
  [150, null],
])('counts the words from %i to the next rating as %s', (wordCount, expectedCount) => {
  expect(countWordsToNextRating(wordCount)).toBe(expectedCount);
});
