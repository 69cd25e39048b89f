import fc from 'fast-check';

import { AXIS_SECTION_COUNT, calculateAxisMaximum } from '@/utils/chartAxis';

import { PROPERTY_OPTIONS } from '../support/propertyOptions';

it.each([
  [0, 2],
  [1, 2],
  [3, 4],
  [7, 8],
  [26, 30],
  [31, 40],
  [81, 100],
  [5000, 5000],
])('extends the axis for a value of %i to %i', (value, expectedMaximum) => {
  expect(calculateAxisMaximum([0, value])).toBe(expectedMaximum);
});

it('covers every value with whole-number ticks', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(5000), { minLength: 1 }), (values) => {
      const maximum = calculateAxisMaximum(values);
      expect(maximum).toBeGreaterThanOrEqual(Math.max(...values));
      expect(maximum % AXIS_SECTION_COUNT).toBe(0);
    }),
    PROPERTY_OPTIONS,
  );
});
