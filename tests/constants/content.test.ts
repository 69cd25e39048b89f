import { HINTS } from '@/constants/hints';
import { SAMPLE_THEMES, SAMPLES } from '@/constants/samples';

it('bundles 30 distinct samples', () => {
  expect(new Set(SAMPLES.map((sample) => sample.text)).size).toBe(30);
});

it('has samples for every theme', () => {
  expect(new Set(SAMPLES.map((sample) => sample.theme))).toEqual(new Set(SAMPLE_THEMES));
});

it('bundles 10 hints', () => {
  expect(HINTS).toHaveLength(10);
});
