import { BackupDetails } from '@/components/backup/BackupDetails';
import { BackupStatusCard } from '@/components/backup/BackupStatusCard';
import { PrivacyCard } from '@/components/backup/PrivacyCard';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useBackupActions } from '@/hooks/useBackupActions';
import { useBackupInfoStore } from '@/store/settingStores';
import type { StackScreenProps } from '@/types/navigation';

export function BackupScreen({ navigation }: StackScreenProps<'Backup'>) {
  const backupId = useBackupInfoStore((state) => state.value.backupId);
  const actions = useBackupActions(() => navigation.navigate('BackupSetup'));
  return (
    <Screen header={<ScreenHeader title="Backup" onBack={navigation.goBack} />}>
      <BackupStatusCard actions={actions} onOpenRestore={() => navigation.navigate('Restore')} />
      {backupId !== null && <BackupDetails backupId={backupId} />}
      <PrivacyCard />
      {backupId !== null && (
        <ListCard>
          <ListRow
            icon="add-circle"
            label="Start a new backup"
            description="If you have lost your passphrase"
            isDisabled={actions.isDeleting}
            onPress={actions.confirmNewBackup}
          />
          <ListRow
            icon="trash"
            label={actions.isDeleting ? 'Deleting…' : 'Delete backup'}
            isDestructive
            isDisabled={actions.isDeleting}
            onPress={actions.confirmDelete}
          />
        </ListCard>
      )}
    </Screen>
  );
}
