import { CredentialsStep } from '@/components/backup/CredentialsStep';
import { PassphraseStep } from '@/components/backup/PassphraseStep';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useBackupSetup } from '@/hooks/useBackupSetup';
import type { StackScreenProps } from '@/types/navigation';

export function BackupSetupScreen({ navigation }: StackScreenProps<'BackupSetup'>) {
  const { newBackup, isRunning, failure, submitPassphrase, finishSetup } = useBackupSetup(() =>
    navigation.popTo('Backup'),
  );
  const header = <ScreenHeader title="Set up backup" onBack={navigation.goBack} />;

  // Each step has its own key, so that it starts scrolled to the top.
  if (!newBackup) {
    return (
      <Screen key="passphrase" header={header}>
        <PassphraseStep isBusy={isRunning} failure={failure} onSubmit={submitPassphrase} />
      </Screen>
    );
  }
  return (
    <Screen key="credentials" header={header}>
      <CredentialsStep
        backupId={newBackup.key.backupId}
        passphrase={newBackup.passphrase}
        isBusy={isRunning}
        failure={failure}
        onConfirm={() => finishSetup(newBackup.key)}
      />
    </Screen>
  );
}
