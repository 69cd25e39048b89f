import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import type { StackScreenProps } from '@/types/navigation';

export function BackupScreen({ navigation }: StackScreenProps<'Backup'>) {
  return <Screen header={<ScreenHeader title="Backup" onBack={navigation.goBack} />} />;
}
