import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import type { StackScreenProps } from '@/types/navigation';

export function RestoreScreen({ navigation }: StackScreenProps<'Restore'>) {
  return <Screen header={<ScreenHeader title="Restore" onBack={navigation.goBack} />} />;
}
