import type { Locale } from '@/types/locale';
import type { ImportPlan, Omission } from '@/types/transfer';
import { formatDate } from '@/utils/dateFormat';
import { formatCount, formatEntryCount, formatInteger } from '@/utils/text';

import { countPhotos } from './importPlan';

/** Returns the date range, the photo count and the joined day count, where there are any. */
export function describePlan({ entries, joinedDayCount }: ImportPlan, locale: Locale) {
  const rangeEnds = entries.filter((_, index) => index === 0 || index === entries.length - 1);
  const dateRange = rangeEnds.map((entry) => formatDate(entry.date, 'medium', locale)).join(' – ');
  const photoCount = countPhotos(entries);
  return [
    { label: 'Dates', value: dateRange },
    { label: 'Photos', value: photoCount > 0 ? formatInteger(photoCount) : '' },
    {
      label: 'Days with joined entries',
      value: joinedDayCount > 0 ? formatInteger(joinedDayCount) : '',
    },
  ].filter(({ value }) => value !== '');
}

export function describeIgnoredColumns(headers: string[]): string {
  const subject = headers.length === 1 ? 'This column' : 'These columns';
  const quotedHeaders = headers.map((header) => `“${header}”`).join(', ');
  return `${subject} will be left out: ${quotedHeaders}. To include a column, change its heading to “text” and choose the file again.`;
}

export function describeOmissions(omissions: Omission[]): string {
  const entryCount = omissions.filter(({ photoCount }) => photoCount === undefined).length;
  const photoCount = omissions.reduce((sum, omission) => sum + (omission.photoCount ?? 0), 0);
  const subjects = [
    entryCount > 0 ? formatEntryCount(entryCount) : '',
    photoCount > 0 ? formatCount(photoCount, 'photo') : '',
  ].filter((subject) => subject !== '');
  return `${subjects.join(' and ')} will be left out. The details are below.`;
}
