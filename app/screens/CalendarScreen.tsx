import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import type { StackScreenProps } from '@/types/navigation';

export function CalendarScreen({ navigation }: StackScreenProps<'Calendar'>) {
  return <Screen header={<ScreenHeader title="Calendar" onBack={navigation.goBack} />} />;
}
