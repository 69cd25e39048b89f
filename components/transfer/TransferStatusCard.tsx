import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/shared/Button';
import type { IconName } from '@/components/shared/Icon';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { StatusCard } from '@/components/shared/StatusCard';
import { useTheme } from '@/hooks/useTheme';
import type { TransferKind, TransferStatus } from '@/hooks/useTransferRunner';
import { describeProgress } from '@/utils/transfer/transferMessages';

const CONTENT: Record<TransferKind, { icon: IconName; title: string; failureTitle: string }> = {
  pdf: { icon: 'book-outline', title: 'Making your book…', failureTitle: 'The PDF was not made' },
  zip: {
    icon: 'archive-outline',
    title: 'Packing your diary…',
    failureTitle: 'The ZIP was not made',
  },
  read: {
    icon: 'document-text-outline',
    title: 'Reading the file…',
    failureTitle: 'This file cannot be imported',
  },
  import: { icon: 'download-outline', title: 'Importing…', failureTitle: 'Nothing was imported' },
};

interface TransferStatusCardProps {
  status: TransferStatus;
  onCancel: () => void;
  onClose: () => void;
}

/** The progress or the failure of an export or import. */
export function TransferStatusCard({ status, onCancel, onClose }: TransferStatusCardProps) {
  const { colors } = useTheme();
  const { icon, title, failureTitle } = CONTENT[status.kind];
  if (status.state === 'failed') {
    const retryLabel = status.kind === 'read' ? 'Choose another file' : 'Try again';
    return (
      <StatusCard icon="alert-circle-outline" title={failureTitle} message={status.message}>
        <Button label={retryLabel} onPress={status.retryTask} />
        <Button label="Close" variant="plain" isCompact onPress={onClose} />
      </StatusCard>
    );
  }
  const { progress, isCanceling } = status;
  return (
    <StatusCard
      icon={icon}
      title={title}
      message={progress ? describeProgress(progress) : 'Getting ready'}
    >
      {progress && progress.totalCount > 0 ? (
        <ProgressBar label={title} fraction={progress.completedCount / progress.totalCount} />
      ) : (
        <ActivityIndicator accessible accessibilityLabel={title} color={colors.accent} />
      )}
      <Button label="Cancel" variant="tinted" isBusy={isCanceling} onPress={onCancel} />
    </StatusCard>
  );
}
