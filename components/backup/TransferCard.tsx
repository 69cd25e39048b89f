import { Button } from '@/components/shared/Button';
import type { IconName } from '@/components/shared/Icon';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { StatusCard } from '@/components/shared/StatusCard';
import type { TransferProgress } from '@/types/backup';
import { formatTransferProgress } from '@/utils/backupText';

interface TransferCardProps {
  icon: IconName;
  title: string;
  progress: TransferProgress | null;
  onCancel: () => void;
}

export function TransferCard({ icon, title, progress, onCancel }: TransferCardProps) {
  // Getting ready and saving the entries count as one step each.
  const fraction = progress ? (progress.transferredCount + 1) / (progress.fileCount + 2) : 0;
  return (
    <StatusCard icon={icon} title={title} message={formatTransferProgress(progress)}>
      <ProgressBar label={title} fraction={fraction} />
      <Button label="Cancel" variant="tinted" onPress={onCancel} />
    </StatusCard>
  );
}
