import { Notice } from '@/components/shared/Notice';
import { StatusCard } from '@/components/shared/StatusCard';
import type { BackupActions } from '@/hooks/useBackupActions';
import { useEntryQuery } from '@/hooks/useEntryQuery';
import { useNetworkStatus } from '@/hooks/useNetworkStatus';
import { readChangeCount } from '@/services/backup/backupState';
import { cancelBackup, useBackupRunStore } from '@/store/backupRunStore';
import { useBackupInfoStore } from '@/store/settingStores';
import type { BackupInfo } from '@/types/backup';
import { formatCount } from '@/utils/text';

import { BackupFailureCard } from './BackupFailureCard';
import { ServerButton } from './ServerButton';
import { BackupProgressCard } from './BackupProgressCard';

const IDLE_CONTENT = {
  notSetUp: {
    icon: 'cloud-upload-outline',
    title: 'Keep your diary safe',
    message: 'A backup brings your entries and photos back on a new phone. No account needed.',
  },
  due: {
    icon: 'cloud-upload-outline',
    title: 'Ready to back up',
    message: 'Your latest changes are not in your backup yet.',
  },
  done: {
    icon: 'cloud-done-outline',
    title: 'Your diary is backed up',
    message: 'You can restore it with your backup ID and passphrase.',
  },
} as const;

function selectIdleContent(info: BackupInfo, changeCount: number | null) {
  if (info.backupId === null) return IDLE_CONTENT.notSetUp;
  const isCurrent = info.lastBackupAt !== null && info.backedUpChangeCount === changeCount;
  return isCurrent ? IDLE_CONTENT.done : IDLE_CONTENT.due;
}

interface BackupStatusCardProps {
  actions: BackupActions;
  onOpenRestore: () => void;
}

export function BackupStatusCard({ actions, onOpenRestore }: BackupStatusCardProps) {
  const info = useBackupInfoStore((state) => state.value);
  const { run, progress } = useBackupRunStore();
  const { isConnected } = useNetworkStatus();
  const changeCountResult = useEntryQuery(readChangeCount);
  const changeCount =
    changeCountResult.status === 'ready' ? changeCountResult.data : info.backedUpChangeCount;
  const { backupId, failure, missingPhotoCount } = info;

  if (run) {
    return (
      <BackupProgressCard
        icon="cloud-upload-outline"
        title="Backing up…"
        progress={progress}
        onCancel={cancelBackup}
      />
    );
  }
  // Offline, no failure can be resolved, and "No connection" is the next step to show.
  if (backupId !== null && failure !== null && isConnected) {
    return (
      <BackupFailureCard
        backupId={backupId}
        failure={failure}
        actions={actions}
        onOpenRestore={onOpenRestore}
      />
    );
  }
  return (
    <StatusCard {...(failure ? IDLE_CONTENT.due : selectIdleContent(info, changeCount))}>
      {missingPhotoCount > 0 && (
        <Notice
          icon="image-outline"
          message={`${formatCount(missingPhotoCount, 'photo was', 'photos were')} missing from this phone and left out of the backup.`}
        />
      )}
      <ServerButton
        label="Back up now"
        isDisabled={actions.isDeleting}
        onPress={backupId === null ? actions.openSetup : actions.backUp}
      />
    </StatusCard>
  );
}
