import { render, screen } from '@testing-library/react-native';
import { SafeAreaFrameContext } from 'react-native-safe-area-context';
import { Path } from 'react-native-svg';

import { AverageWordsChart } from '@/components/stats/AverageWordsChart';
import { PALETTE } from '@/constants/palette';
import { LocaleContext } from '@/hooks/useLocale';
import { calculateBuckets, listPeriods } from '@/utils/periods';

import { TODAY } from '../../support/builders';

const LOCALE = { languageTag: 'en-GB', firstWeekday: 1, uses24HourClock: true };
// This width makes each of six columns 50 pt wide.
const FRAME = { x: 0, y: 0, width: 400, height: 800 };
const COLUMN_WIDTH = 50;
const MONTHS = listPeriods('6months', TODAY, 1);

function renderChart(monthIndexes: number[]) {
  const entries = monthIndexes.map((index) => ({ date: MONTHS[index].startDate, wordCount: 40 }));
  render(
    <SafeAreaFrameContext value={FRAME}>
      <LocaleContext value={LOCALE}>
        <AverageWordsChart buckets={calculateBuckets(entries, MONTHS)} />
      </LocaleContext>
    </SafeAreaFrameContext>,
  );
}

/** Returns the visible line segments as pairs of month indexes. */
function listLineSegments() {
  return screen
    .UNSAFE_getAllByType(Path)
    .filter(({ props }) => props.stroke?.toUpperCase() === PALETTE.Vermilion.light)
    .flatMap(({ props }) => {
      const indexes = [...props.d.matchAll(/[ML] ?([\d.]+)/g)].map(([, x]) =>
        Math.floor(x / COLUMN_WIDTH),
      );
      return indexes.slice(1).map((endIndex, index) => [indexes[index], endIndex]);
    })
    .filter(([startIndex, endIndex]) => startIndex !== endIndex);
}

it('joins only adjacent months that have entries, for every pattern of gaps', () => {
  for (let pattern = 0; pattern < 2 ** MONTHS.length; pattern += 1) {
    const monthIndexes = [...MONTHS.keys()].filter((index) => pattern & (1 << index));

    renderChart(monthIndexes);

    const expectedSegments = monthIndexes
      .filter((index) => monthIndexes.includes(index + 1))
      .map((index) => [index, index + 1]);
    expect([monthIndexes, listLineSegments()]).toEqual([monthIndexes, expectedSegments]);
  }
});
