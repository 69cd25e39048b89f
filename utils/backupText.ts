import type { TransferProgress } from '@/types/backup';
import type { DateKey } from '@/types/entry';
import type { Locale } from '@/types/locale';

import { formatTime, formatTimestamp } from './dateFormat';
import { countDaysBetween, toDateKey } from './dateKey';
import { formatCount, formatInteger } from './text';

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

export function formatTransferProgress(progress: TransferProgress | null): string {
  if (!progress) return 'Getting ready';
  const { transferredCount, fileCount } = progress;
  if (transferredCount === fileCount) return 'Saving your entries';
  return `Photo ${formatInteger(transferredCount + 1)} of ${formatInteger(fileCount)}`;
}

export interface RestoreSummary {
  backupCreatedAt: string;
  backupEntryCount: number;
  localEntryCount: number;
  /** Entries on this phone whose dates the backup lacks. */
  localOnlyEntryCount: number;
  hasDraft: boolean;
}

export function hasLocalOnlyContent({ localOnlyEntryCount, hasDraft }: RestoreSummary): boolean {
  return localOnlyEntryCount > 0 || hasDraft;
}

export function formatRestoreSummary(summary: RestoreSummary, locale: Locale): string {
  const formatEntryCount = (count: number) => formatCount(count, 'entry', 'entries');
  const backupTime = formatTimestamp(summary.backupCreatedAt, locale);
  const counts =
    `The backup from ${backupTime} has ${formatEntryCount(summary.backupEntryCount)}. ` +
    `This phone has ${formatEntryCount(summary.localEntryCount)}.`;
  if (!hasLocalOnlyContent(summary)) return counts;
  const localOnlyItems = [
    ...(summary.localOnlyEntryCount > 0 ? [formatEntryCount(summary.localOnlyEntryCount)] : []),
    ...(summary.hasDraft ? ['an unsaved draft'] : []),
  ];
  return `${counts}\n\nOnly on this phone: ${localOnlyItems.join(' and ')}. You can keep that writing too.`;
}
