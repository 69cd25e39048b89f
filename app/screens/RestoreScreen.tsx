import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { RestoreForm } from '@/components/backup/RestoreForm';
import { BackupProgressCard } from '@/components/backup/BackupProgressCard';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useRestore } from '@/hooks/useRestore';
import { useBackupInfoStore } from '@/store/settingStores';
import { showToast } from '@/store/toastStore';
import type { StackScreenProps } from '@/types/navigation';
import { formatBackupId } from '@/utils/backupCredentials';

export function RestoreScreen({ navigation }: StackScreenProps<'Restore'>) {
  const { step, isRunning, failure, startRestore, cancelRestore } = useRestore();
  const currentBackupId = useBackupInfoStore((state) => state.value.backupId);
  const [credentials, setCredentials] = useState({
    backupId: formatBackupId(currentBackupId ?? ''),
    passphrase: '',
  });

  // An entry written during the download would be replaced without a question.
  usePreventRemove(step.kind === 'restoring', () =>
    showToast({ message: 'Your diary is being restored. Tap Cancel to stop.' }),
  );

  useEffect(() => {
    if (step.kind !== 'done') return;
    // A reset mounts the tabs anew, so that no editor keeps text from the replaced diary.
    navigation.reset({ routes: [{ name: 'Tabs', params: { screen: 'Diary' } }] });
    showToast({ message: 'Your diary is back' });
  }, [navigation, step.kind]);

  return (
    <Screen header={<ScreenHeader title="Restore" onBack={navigation.goBack} />}>
      {step.kind === 'form' ? (
        <RestoreForm
          credentials={credentials}
          isBusy={isRunning}
          failure={failure}
          onChange={(changes) => setCredentials((previous) => ({ ...previous, ...changes }))}
          onSubmit={() => startRestore(credentials)}
        />
      ) : (
        <BackupProgressCard
          icon="cloud-download-outline"
          title="Restoring…"
          progress={step.kind === 'restoring' ? step.progress : { completedCount: 0, fileCount: 0 }}
          onCancel={cancelRestore}
        />
      )}
    </Screen>
  );
}
