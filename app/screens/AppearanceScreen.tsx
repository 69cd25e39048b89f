import { AppearancePreview } from '@/components/settings/AppearancePreview';
import { BackgroundSection } from '@/components/settings/BackgroundSection';
import { ColorSection } from '@/components/settings/ColorSection';
import { FontSection } from '@/components/settings/FontSection';
import { SectionCard } from '@/components/settings/SectionCard';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { useSetting } from '@/hooks/useSetting';
import { useAppearanceStore } from '@/store/settingStores';
import type { StackScreenProps } from '@/types/navigation';

const SCHEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceScreen({ navigation }: StackScreenProps<'Appearance'>) {
  const [appearance, updateAppearance] = useSetting(useAppearanceStore);
  const header = (
    <>
      <ScreenHeader title="Appearance" onBack={navigation.goBack} />
      <AppearancePreview />
    </>
  );
  return (
    <Screen header={header}>
      <FontSection />
      <BackgroundSection />
      <ColorSection
        title="Accent colour"
        value={appearance.accentColor}
        onChange={(accentColor) => updateAppearance({ accentColor })}
      />
      <ColorSection
        title="Text colour"
        value={appearance.textColor}
        onChange={(textColor) => updateAppearance({ textColor })}
      />
      <SectionCard title="Light or dark">
        <SegmentedControl
          label="Light or dark"
          options={SCHEME_OPTIONS}
          value={appearance.colorScheme}
          onChange={(colorScheme) => updateAppearance({ colorScheme })}
        />
      </SectionCard>
    </Screen>
  );
}
