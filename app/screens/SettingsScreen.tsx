import { BackupRow } from '@/components/backup/BackupRow';
import { ReminderCard } from '@/components/settings/ReminderCard';
import { SectionCard } from '@/components/settings/SectionCard';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow, SwitchRow } from '@/components/shared/ListRow';
import { RatingScale } from '@/components/shared/RatingScale';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useAppLockSwitch } from '@/hooks/useAppLockSwitch';
import { useSetting } from '@/hooks/useSetting';
import { useTheme } from '@/hooks/useTheme';
import { useListSettingsStore } from '@/store/settingStores';
import type { TabScreenProps } from '@/types/navigation';
import { getBackgroundName } from '@/utils/appearance';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { appearance } = useTheme();
  const appLock = useAppLockSwitch();
  const [listSettings, updateListSettings] = useSetting(useListSettingsStore);
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ListCard>
        <ListRow
          icon="color-palette"
          label="Appearance"
          description={`${appearance.fontFamily} · ${getBackgroundName(appearance)}`}
          onPress={() => navigation.navigate('Appearance')}
        />
        <SwitchRow
          icon="lock-closed"
          label="App lock"
          description={appLock.isOn ? 'Locks after a minute away' : 'Face, fingerprint or passcode'}
          isOn={appLock.isOn}
          onChange={appLock.setIsOn}
        />
        <SwitchRow
          icon="sparkles"
          label="On this day"
          description="Revisit an earlier entry in Diary"
          isOn={listSettings.showsOnThisDay}
          onChange={(showsOnThisDay) => updateListSettings({ showsOnThisDay })}
        />
      </ListCard>
      <ReminderCard />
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
      <SectionCard title="How stars work">
        <RatingScale />
      </SectionCard>
      <ListCard>
        <ListRow
          icon="information-circle"
          label="About and privacy"
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </Screen>
  );
}
