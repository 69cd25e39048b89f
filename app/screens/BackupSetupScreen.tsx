import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import type { StackScreenProps } from '@/types/navigation';

export function BackupSetupScreen({ navigation }: StackScreenProps<'BackupSetup'>) {
  return <Screen header={<ScreenHeader title="BackupSetup" onBack={navigation.goBack} />} />;
}
