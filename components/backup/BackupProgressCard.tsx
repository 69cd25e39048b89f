import { Button } from '@/components/shared/Button';
import type { IconName } from '@/components/shared/Icon';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { StatusCard } from '@/components/shared/StatusCard';
import type { BackupProgress } from '@/types/backup';
import { formatBackupProgress } from '@/utils/backupText';

interface BackupProgressCardProps {
  icon: IconName;
  title: string;
  progress: BackupProgress | null;
  onCancel: () => void;
}

export function BackupProgressCard({ icon, title, progress, onCancel }: BackupProgressCardProps) {
  // Getting ready and saving the entries count as one step each.
  const fraction = progress ? (progress.completedCount + 1) / (progress.fileCount + 2) : 0;
  return (
    <StatusCard icon={icon} title={title} message={formatBackupProgress(progress)}>
      <ProgressBar label={title} fraction={fraction} />
      <Button label="Cancel" variant="tinted" onPress={onCancel} />
    </StatusCard>
  );
}
