import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { Notice } from '@/components/shared/Notice';
import { ScalePressable } from '@/components/shared/ScalePressable';
import { StatusCard } from '@/components/shared/StatusCard';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import type { BackupFailure } from '@/types/backup';
import { formatBackupId } from '@/utils/backupCredentials';

import { CopyableValue } from './CopyableValue';
import { FailureNotice } from './ServerButton';

const CONFIRMATION_LABEL = 'I have noted both somewhere safe';

interface CredentialsStepProps {
  backupId: string;
  passphrase: string;
  isBusy: boolean;
  failure: BackupFailure | null;
  onConfirm: () => void;
}

export function CredentialsStep(props: CredentialsStepProps) {
  const { backupId, passphrase, isBusy, failure, onConfirm } = props;
  const [isNoted, setIsNoted] = useState(false);
  return (
    <StatusCard
      icon="create-outline"
      title="Note these down"
      message="Keep them somewhere off this phone. The passphrase is shown only now."
    >
      <CopyableValue label="Backup ID" value={formatBackupId(backupId)} />
      <CopyableValue label="Passphrase" value={passphrase} />
      <Notice
        icon="warning-outline"
        message="Nobody can recover them for you, not even Hanamaru. Without both, your backup cannot be restored."
      />
      <ScalePressable
        role="checkbox"
        aria-label={CONFIRMATION_LABEL}
        aria-checked={isNoted}
        onPress={() => setIsNoted(!isNoted)}
        style={styles.confirmation}
      >
        <Icon
          name={isNoted ? 'checkbox' : 'square-outline'}
          size={26}
          color={isNoted ? 'accent' : 'textSecondary'}
        />
        <AppText variant="label" style={styles.confirmationLabel}>
          {CONFIRMATION_LABEL}
        </AppText>
      </ScalePressable>
      {failure && <FailureNotice failure={failure} />}
      <Button
        label="Finish and back up"
        isDisabled={!isNoted}
        isBusy={isBusy}
        onPress={onConfirm}
      />
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  confirmation: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 10 },
  confirmationLabel: { flex: 1 },
});
