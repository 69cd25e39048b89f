import type { DateKey } from '@/types/entry';
import type { AmbiguousDate, DateOrder } from '@/types/transfer';

import { type DateReadings, selectDate } from './spreadsheetDate';

export interface DateCell {
  text: string;
  readings: DateReadings;
}

/** Returns both orders when no date settles the order, or when the dates contradict each other. */
function listYearLastOrders(readings: DateReadings[]): DateOrder[] {
  const hasDayFirst = readings.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const hasMonthFirst = readings.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  if (hasDayFirst === hasMonthFirst) return ['dayFirst', 'monthFirst'];
  return hasDayFirst ? ['dayFirst'] : ['monthFirst'];
}

function allowsYearFirst({ dayFirst, monthFirst, yearFirst }: DateReadings, today: DateKey) {
  const isOrderIndependent = yearFirst === dayFirst && yearFirst === monthFirst;
  return isOrderIndependent || (yearFirst !== null && yearFirst <= today);
}

/** Returns the orders that fit a file's dates. `yearFirst` must fit all, with none after `today`. */
export function listPossibleOrders(cells: DateCell[], today: DateKey): DateOrder[] {
  const readings = cells.map((cell) => cell.readings);
  const orders = listYearLastOrders(readings);
  const isYearFirstPossible = readings.every((reading) => allowsYearFirst(reading, today));
  return isYearFirstPossible ? [...orders, 'yearFirst'] : orders;
}

function listDistinctOptions(readings: DateReadings, orders: DateOrder[]) {
  const options: AmbiguousDate['options'] = [];
  for (const order of orders) {
    const date = selectDate(readings, order);
    if (date && !options.some((option) => option.date === date)) options.push({ order, date });
  }
  return options;
}

/** Returns the first cell with the most distinct dates under `orders`, or null if none has two. */
export function findAmbiguousDate(
  cells: DateCell[],
  orders: DateOrder[],
): (DateCell & AmbiguousDate) | null {
  let example: (DateCell & AmbiguousDate) | null = null;
  for (const cell of cells) {
    const options = listDistinctOptions(cell.readings, orders);
    if (options.length > (example?.options.length ?? 1)) example = { ...cell, options };
  }
  return example;
}
