import { buildHeatMap } from '@/utils/heatMap';

import { TODAY } from '../support/builders';

const countDots = (path: string) => path.split('M').length - 1;

it('draws one dot for each day from the first of the 12 months to today', () => {
  expect(countDots(buildHeatMap([], '2024-12-31', 1).paths[0])).toBe(366);
});

it('leaves out the empty days after today', () => {
  expect(buildHeatMap([], TODAY, 1).months.at(-1).dayCounts).toEqual({ 0: 21, 1: 0, 2: 0, 3: 0 });
});

it('draws an entry that is dated after today', () => {
  const { paths } = buildHeatMap([{ date: '2027-01-22', rating: 2 }], TODAY, 1);

  expect(countDots(paths[2])).toBe(1);
});

it.each([
  [1, 'M7.25 3h.01'],
  [7, 'M1.25 3h.01'],
])('with firstWeekday %i, draws Sunday 1 February at %s', (firstWeekday, expectedPath) => {
  const { paths } = buildHeatMap([{ date: '2026-02-01', rating: 3 }], TODAY, firstWeekday);

  expect(paths[3]).toBe(expectedPath);
});
