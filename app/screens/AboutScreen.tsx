import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import type { StackScreenProps } from '@/types/navigation';

export function AboutScreen({ navigation }: StackScreenProps<'About'>) {
  return <Screen header={<ScreenHeader title="About" onBack={navigation.goBack} />} />;
}
