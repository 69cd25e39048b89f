import { Button } from '@/components/shared/Button';
import type { IconName } from '@/components/shared/Icon';
import { StatusCard } from '@/components/shared/StatusCard';
import { FAILURE_MESSAGES } from '@/constants/backupMessages';
import type { BackupActions } from '@/hooks/useBackupActions';
import type { BackupFailure } from '@/types/backup';

import { PassphraseRecoveryForm } from './PassphraseRecoveryForm';
import { ServerButton } from './ServerButton';

interface Heading {
  icon: IconName;
  title: string;
}

const DEFAULT_HEADING: Heading = { icon: 'alert-circle-outline', title: 'Backup failed' };
const HEADINGS: Partial<Record<BackupFailure, Heading>> = {
  conflict: { icon: 'phone-portrait-outline', title: 'There is a newer backup' },
  entriesLost: { icon: 'pause-circle-outline', title: 'Backup is paused' },
  keyMissing: { icon: 'key-outline', title: 'Enter your passphrase' },
  notFound: { icon: 'cloud-offline-outline', title: 'Backup not found' },
};

interface BackupFailureCardProps {
  backupId: string;
  failure: BackupFailure;
  actions: BackupActions;
  onOpenRestore: () => void;
}

function FailureActions({ backupId, failure, actions, onOpenRestore }: BackupFailureCardProps) {
  switch (failure) {
    case 'keyMissing':
      return <PassphraseRecoveryForm backupId={backupId} />;
    case 'conflict':
      return (
        <>
          <ServerButton label="Start a new backup" onPress={actions.openSetup} />
          <Button label="Replace that backup" variant="danger" onPress={actions.confirmReplace} />
        </>
      );
    case 'entriesLost':
      return (
        <>
          <ServerButton label="Restore them" onPress={onOpenRestore} />
          <Button label="Back up anyway" variant="danger" onPress={actions.backUpDespiteLoss} />
        </>
      );
    case 'notFound':
      return (
        <>
          <ServerButton label="Start a new backup" onPress={actions.openSetup} />
          <Button label="Retry" variant="tinted" onPress={actions.backUp} />
        </>
      );
    default:
      return <ServerButton label="Retry" onPress={actions.backUp} />;
  }
}

export function BackupFailureCard(props: BackupFailureCardProps) {
  const { icon, title } = HEADINGS[props.failure] ?? DEFAULT_HEADING;
  return (
    <StatusCard icon={icon} title={title} message={FAILURE_MESSAGES[props.failure]}>
      <FailureActions {...props} />
    </StatusCard>
  );
}
