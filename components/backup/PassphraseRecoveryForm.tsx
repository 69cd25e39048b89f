import { useState } from 'react';

import { useBackupContext } from '@/hooks/useBackupContext';
import { useBackupTask } from '@/hooks/useBackupTask';
import { recoverBackupKey } from '@/services/backup/backupLifecycle';
import { startBackup } from '@/store/backupRunStore';
import { isBlank } from '@/utils/text';

import { PassphraseField } from './PassphraseField';
import { ServerButton } from './ServerButton';

export function PassphraseRecoveryForm({ backupId }: { backupId: string }) {
  const context = useBackupContext();
  const { isRunning, failure, runTask } = useBackupTask();
  const [passphrase, setPassphrase] = useState('');

  function submitPassphrase() {
    if (isBlank(passphrase)) return;
    void runTask(async () => {
      await recoverBackupKey(context, { backupId, passphrase });
      void startBackup(context);
    });
  }

  return (
    <>
      <PassphraseField
        label="Passphrase"
        value={passphrase}
        onChangeText={setPassphrase}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitPassphrase}
      />
      <ServerButton
        label="Back up now"
        failure={failure}
        isBusy={isRunning}
        isDisabled={isBlank(passphrase)}
        onPress={submitPassphrase}
      />
    </>
  );
}
