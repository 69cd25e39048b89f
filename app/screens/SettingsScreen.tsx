import { BackupRow } from '@/components/backup/BackupRow';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow, SwitchRow } from '@/components/shared/ListRow';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useSetting } from '@/hooks/useSetting';
import { useListSettingsStore } from '@/store/settingStores';
import type { TabScreenProps } from '@/types/navigation';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const [listSettings, updateListSettings] = useSetting(useListSettingsStore);
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ListCard>
        <ListRow
          icon="color-palette"
          label="Appearance"
          onPress={() => navigation.navigate('Appearance')}
        />
        <SwitchRow
          icon="sparkles"
          label="On this day"
          isOn={listSettings.showsOnThisDay}
          onChange={(showsOnThisDay) => updateListSettings({ showsOnThisDay })}
        />
      </ListCard>
      <ListCard>
        <BackupRow onPress={() => navigation.navigate('Backup')} />
        <ListRow
          icon="cloud-download"
          label="Restore"
          onPress={() => navigation.navigate('Restore')}
        />
        <ListRow
          icon="swap-vertical"
          label="Export and import"
          onPress={() => navigation.navigate('ExportImport')}
        />
      </ListCard>
    </Screen>
  );
}
