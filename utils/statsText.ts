import type { Rating } from '@/types/entry';
import type { Locale } from '@/types/locale';
import type { Period, PeriodBucket } from '@/types/stats';

import { formatDate } from './dateFormat';
import { formatCount, formatEntryCount, formatInteger } from './text';

const NO_ENTRIES_TEXT = 'Your next entry will show here';

export function formatPeriodName(period: Period, isCurrent: boolean, locale: Locale): string {
  if (period.unit === 'month') return formatDate(period.startDate, 'monthYear', locale);
  return isCurrent ? 'This week' : `Week of ${formatDate(period.startDate, 'dayMonth', locale)}`;
}

export function formatAverageWordCount(averageWordCount: number | null): string {
  if (averageWordCount === null) return 'no entries';
  return `${formatCount(averageWordCount, 'word')} per entry`;
}

/** Names the period with the most entries, or the latest of several. */
export function describeBestPeriod(buckets: PeriodBucket[], locale: Locale): string {
  const maxEntryCount = Math.max(...buckets.map((bucket) => bucket.entryCount));
  const best = buckets.findLast((bucket) => bucket.entryCount === maxEntryCount);
  if (!best || maxEntryCount === 0) return NO_ENTRIES_TEXT;
  if (best === buckets.at(-1)) return `${formatEntryCount(maxEntryCount)} this ${best.unit}`;
  return best.unit === 'week'
    ? `Your best week began on ${formatDate(best.startDate, 'dayMonth', locale)}`
    : `Your best month was ${formatDate(best.startDate, 'month', locale)}`;
}

/** States the average of the latest period that has entries. */
export function describeLatestAverage(buckets: PeriodBucket[], locale: Locale): string {
  const latest = buckets.findLast((bucket) => bucket.entryCount > 0);
  if (!latest || latest.averageWordCount === null) return NO_ENTRIES_TEXT;
  const average = formatInteger(latest.averageWordCount);
  if (latest === buckets.at(-1)) return `${average} this ${latest.unit}`;
  return latest.unit === 'week'
    ? `${average} in the week of ${formatDate(latest.startDate, 'dayMonth', locale)}`
    : `${average} in ${formatDate(latest.startDate, 'month', locale)}`;
}

export function describeRatingCounts(dayCounts: Record<Rating, number>): string {
  const descriptions = ([1, 2, 3] as const)
    .filter((rating) => dayCounts[rating] > 0)
    .map(
      (rating) => `${formatCount(dayCounts[rating], 'day')} with ${formatCount(rating, 'star')}`,
    );
  return descriptions.length > 0 ? descriptions.join(', ') : 'no entries';
}
