import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';

export function StatsScreen() {
  return <Screen header={<ScreenHeader title="Stats" />} />;
}
