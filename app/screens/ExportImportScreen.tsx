import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import type { StackScreenProps } from '@/types/navigation';

export function ExportImportScreen({ navigation }: StackScreenProps<'ExportImport'>) {
  return <Screen header={<ScreenHeader title="ExportImport" onBack={navigation.goBack} />} />;
}
