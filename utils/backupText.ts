import type { BackupProgress } from '@/types/backup';
import type { DateKey } from '@/types/entry';
import type { Locale } from '@/types/locale';

import { formatTime, formatTimestamp } from './dateFormat';
import { countDaysBetween, toDateKey } from './dateKey';
import { formatCount, formatEntryCount, formatInteger } from './text';

/** In decimal units, as the storage settings of iOS and Android show them. */
export function formatByteCount(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / 1e3);
  if (kilobyteCount < 1e3) return `${kilobyteCount} KB`;
  const megabyteCount = Math.round(byteCount / 1e5) / 10;
  if (megabyteCount < 1e3) return `${megabyteCount.toFixed(1)} MB`;
  return `${(byteCount / 1e9).toFixed(1)} GB`;
}

export function formatBackupTime(timestamp: string, today: DateKey, locale: Locale): string {
  const date = new Date(timestamp);
  const dayName = ['Today', 'Yesterday'][countDaysBetween(toDateKey(date), today)];
  return dayName ? `${dayName}, ${formatTime(date, locale)}` : formatTimestamp(timestamp, locale);
}

export function formatBackupProgress(progress: BackupProgress | null): string {
  if (!progress) return 'Getting ready';
  const { completedCount, fileCount } = progress;
  if (completedCount === fileCount) return 'Saving your entries';
  return `Photo ${formatInteger(completedCount + 1)} of ${formatInteger(fileCount)}`;
}

export interface RestoreSummary {
  backupCreatedAt: string;
  backupEntryCount: number;
  localEntryCount: number;
  /** Entries on this phone whose dates the backup lacks. */
  localOnlyEntryCount: number;
  /** Shared dates whose text or images differ. */
  differingEntryCount: number;
  /** Differing dates whose merged text or images exceed the entry limits. */
  overLimitEntryCount: number;
  hasDraft: boolean;
}

export function hasLocalChanges(summary: RestoreSummary): boolean {
  return summary.localOnlyEntryCount > 0 || summary.differingEntryCount > 0 || summary.hasDraft;
}

function formatLocalOnlyContent({ localOnlyEntryCount, hasDraft }: RestoreSummary): string | null {
  const items = [
    ...(localOnlyEntryCount > 0 ? [formatEntryCount(localOnlyEntryCount)] : []),
    ...(hasDraft ? ['an unsaved draft'] : []),
  ];
  if (items.length === 0) return null;
  return `Only on this phone: ${items.join(' and ')}.`;
}

function formatDifferingEntries(summary: RestoreSummary): string | null {
  const { differingEntryCount, overLimitEntryCount } = summary;
  if (differingEntryCount === 0) return null;
  const dayCountText = formatCount(differingEntryCount, 'day differs', 'days differ');
  const explanation = `${dayCountText}. Keeping yours combines both versions.`;
  if (overLimitEntryCount === 0) return explanation;
  return `${explanation} On ${formatCount(overLimitEntryCount, 'day')} only your text or photos will fit.`;
}

export function formatRestoreSummary(summary: RestoreSummary, locale: Locale): string {
  const backupTime = formatTimestamp(summary.backupCreatedAt, locale);
  const counts =
    `The backup from ${backupTime} has ${formatEntryCount(summary.backupEntryCount)}. ` +
    `This phone has ${formatEntryCount(summary.localEntryCount)}.`;
  return [counts, formatLocalOnlyContent(summary), formatDifferingEntries(summary)]
    .filter((paragraph) => paragraph !== null)
    .join('\n\n');
}
