import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import type { StackScreenProps } from '@/types/navigation';

export function SearchScreen({ navigation }: StackScreenProps<'Search'>) {
  return <Screen header={<ScreenHeader title="Search" onBack={navigation.goBack} />} />;
}
