import type { BackupFailure } from '@/types/backup';

export const FAILURE_MESSAGES: Record<BackupFailure, string> = {
  notConfigured:
    'This version of Hanamaru has no backup server. You can still keep a copy with Export and import.',
  unreachable: 'The backup server could not be reached. Check your connection and try again.',
  timeout: 'The connection was too slow. Try again to carry on where it stopped.',
  serverError: 'The backup server is having trouble. Please try again in a little while.',
  tooLarge:
    'Your diary is larger than the backup server allows. Remove some photos, or keep a copy with Export and import.',
  tooManyAttempts: 'There have been too many attempts. Wait 15 minutes or so, then try again.',
  notFound: 'This backup is no longer on the server. Your diary is still here on this phone.',
  incorrectCredentials: 'Backup ID or passphrase is incorrect',
  keyMissing: 'This phone needs your passphrase again to keep backing up. Your entries are safe.',
  conflict:
    'Another phone has saved a newer backup with this ID. Start a new backup to keep both, or replace it with the diary on this phone.',
  filesMissing: 'Some photos did not reach the backup server. Please try again.',
  entriesLost:
    'Your backup has entries that are no longer on this phone. If you back up now, they leave the backup too.',
  neverCommitted:
    'This backup is still empty. Tap Back up now on your other phone, then try again.',
  damagedDocument:
    'This backup is damaged or has been altered, so nothing on this phone was changed. If you still have your other phone, back up again from there.',
  newerVersion: 'This backup was made by a newer version. Update Hanamaru and try again.',
  revisionChanged: 'Another phone updated this backup just now. Try again to get the latest one.',
  diskFull: 'Your phone is out of space. Free some up, then try again.',
  canceled: 'Cancelled. Nothing was changed.',
  unknown: 'Something went wrong, but nothing was lost. Please try again.',
};
