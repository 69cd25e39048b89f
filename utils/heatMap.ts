import type { DateKey, Rating } from '@/types/entry';
import type { EntryMetrics, Period } from '@/types/stats';

import { filterByPeriod, getIndexInWeek, listPeriods } from './periods';

/** The heat map is a grid of small month calendars. All sizes are in day cells. */
export const HEAT_MAP_LAYOUT = {
  columnCount: 4,
  rowCount: 3,
  /** Seven days and a gutter. */
  monthWidth: 8.5,
  /** The label and up to six weeks. */
  monthHeight: 9,
  labelHeight: 2.5,
};

/** 0 is a day without an entry. */
export type HeatLevel = 0 | Rating;

interface HeatMapMonth extends Period {
  dayCounts: Record<HeatLevel, number>;
}

interface HeatMap {
  months: HeatMapMonth[];
  /** SVG path data with one point per day. A round line cap draws each point as a dot. */
  paths: Record<HeatLevel, string>;
}

function getDayOfMonth(date: DateKey): number {
  return Number(date.slice(8));
}

/** Covers the month of `today` and the 11 before it. Empty days after `today` are left out. */
export function buildHeatMap(
  entries: EntryMetrics[],
  today: DateKey,
  firstWeekday: number,
): HeatMap {
  const { columnCount, monthWidth, monthHeight, labelHeight } = HEAT_MAP_LAYOUT;
  const paths = { 0: '', 1: '', 2: '', 3: '' };
  const months: HeatMapMonth[] = [];

  for (const [monthIndex, month] of listPeriods('12months', today, firstWeekday).entries()) {
    const left = (monthIndex % columnCount) * monthWidth + (monthWidth - 6) / 2;
    const top = Math.floor(monthIndex / columnCount) * monthHeight + labelHeight + 0.5;
    const firstCellIndex = getIndexInWeek(month.startDate, firstWeekday);
    const dayCount = getDayOfMonth(month.endDate);
    const elapsedDayCount = month.endDate > today ? getDayOfMonth(today) : dayCount;
    const ratingsByDay = new Map(
      filterByPeriod(entries, month).map((entry) => [getDayOfMonth(entry.date), entry.rating]),
    );
    const dayCounts = { 0: 0, 1: 0, 2: 0, 3: 0 };

    for (let day = 1; day <= dayCount; day += 1) {
      const level = ratingsByDay.get(day) ?? 0;
      if (level === 0 && day > elapsedDayCount) continue;
      const cellIndex = firstCellIndex + day - 1;
      paths[level] += `M${left + (cellIndex % 7)} ${top + Math.floor(cellIndex / 7)}h.01`;
      dayCounts[level] += 1;
    }
    months.push({ ...month, dayCounts });
  }
  return { months, paths };
}
