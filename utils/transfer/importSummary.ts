import type { Locale } from '@/types/locale';
import type { ImportPlan, Omission } from '@/types/transfer';
import { formatDate } from '@/utils/dateFormat';
import { formatCount } from '@/utils/text';

import { countPhotos } from './importPlan';

/** Returns a line each for the date range, the photos and the joined days, where there are any. */
export function describePlan({ entries, joinedDayCount }: ImportPlan, locale: Locale): string[] {
  const rangeEnds = entries.filter((_, index) => index === 0 || index === entries.length - 1);
  const photoCount = countPhotos(entries);
  return [
    rangeEnds.map((entry) => formatDate(entry.date, 'medium', locale)).join(' – '),
    photoCount > 0 ? `With ${formatCount(photoCount, 'photo')}` : '',
    joinedDayCount > 0 ? `Entries are joined on ${formatCount(joinedDayCount, 'day')}` : '',
  ].filter((line) => line !== '');
}

export function describeOmissions(omissions: Omission[]): string {
  const entryCount = omissions.filter(({ photoCount }) => photoCount === undefined).length;
  const photoCount = omissions.reduce((sum, omission) => sum + (omission.photoCount ?? 0), 0);
  const subjects = [
    entryCount > 0 ? formatCount(entryCount, 'entry', 'entries') : '',
    photoCount > 0 ? formatCount(photoCount, 'photo') : '',
  ].filter((subject) => subject !== '');
  return `${subjects.join(' and ')} will be left out. The details are below.`;
}
