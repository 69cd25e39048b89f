import type { BackupFailure, BackupInfo } from '@/types/backup';
import type { DateKey } from '@/types/entry';

import { countDaysBetween, toDateKey } from './dateKey';

const MAX_UNCONFIRMED_LOST_ENTRY_COUNT = 3;
const SUGGESTION_MIN_ENTRY_COUNT = 7;
const NOTICE_MIN_DAYS = 7;

/** A further automatic attempt cannot succeed after one of these. */
const PERMANENT_FAILURES: (BackupFailure | null)[] = ['conflict', 'notFound', 'keyMissing'];

/** True when replacing `serverRevisionId` overwrites nothing that another phone committed. */
export function isOwnRevision(info: BackupInfo, serverRevisionId: string | null): boolean {
  return (
    serverRevisionId === null ||
    serverRevisionId === info.revisionId ||
    info.pendingRevisionIds.includes(serverRevisionId)
  );
}

/** `lostEntryCount` counts the dates in the last backup that no longer have an entry. */
export function needsLossConfirmation(entryCount: number, lostEntryCount: number): boolean {
  return lostEntryCount > (entryCount === 0 ? 0 : MAX_UNCONFIRMED_LOST_ENTRY_COUNT);
}

export function allowsAutomaticBackup({ backupId, isAutomatic, failure }: BackupInfo): boolean {
  return backupId !== null && isAutomatic && !PERMANENT_FAILURES.includes(failure);
}

export type BackupNoticeKind = 'suggestion' | 'paused' | 'failing' | 'overdue';

function hasNoticeDelayElapsed(timestamp: string | null, today: DateKey): boolean {
  if (timestamp === null) return false;
  return countDaysBetween(toDateKey(new Date(timestamp)), today) >= NOTICE_MIN_DAYS;
}

export function decideBackupNotice(
  info: BackupInfo,
  entryCount: number,
  today: DateKey,
): BackupNoticeKind | null {
  if (info.backupId === null) {
    const isSuggested = entryCount >= SUGGESTION_MIN_ENTRY_COUNT && !info.isSuggestionDismissed;
    return isSuggested ? 'suggestion' : null;
  }
  const needsUser = info.failure === 'entriesLost' || PERMANENT_FAILURES.includes(info.failure);
  if (info.isAutomatic && needsUser) return 'paused';
  if (hasNoticeDelayElapsed(info.failingSince, today)) return 'failing';
  return hasNoticeDelayElapsed(info.dueSince, today) ? 'overdue' : null;
}
