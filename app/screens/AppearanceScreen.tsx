import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import type { StackScreenProps } from '@/types/navigation';

export function AppearanceScreen({ navigation }: StackScreenProps<'Appearance'>) {
  return <Screen header={<ScreenHeader title="Appearance" onBack={navigation.goBack} />} />;
}
