import { AppText } from '@/components/shared/AppText';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { DIARY_FONTS } from '@/constants/typography';
import { useSetting } from '@/hooks/useSetting';
import { useAppearanceStore } from '@/store/settingStores';
import { appearanceSchema } from '@/types/appearance';

import { OptionTileGroup, OptionTile } from './OptionTiles';
import { SectionCard } from './SectionCard';

const SPECIMEN_SIZE = { fontSize: 22, lineHeight: 34 };

const SIZE_OPTIONS = [
  { value: 'S', label: 'S', accessibleName: 'Small' },
  { value: 'M', label: 'M', accessibleName: 'Medium' },
  { value: 'L', label: 'L', accessibleName: 'Large' },
] as const;

export function FontSection() {
  const [appearance, updateAppearance] = useSetting(useAppearanceStore);
  return (
    <SectionCard title="Font">
      <OptionTileGroup label="Font">
        {appearanceSchema.shape.fontFamily.options.map((fontFamily) => (
          <OptionTile
            key={fontFamily}
            label={fontFamily}
            showsLabel
            isSelected={fontFamily === appearance.fontFamily}
            onPress={() => updateAppearance({ fontFamily })}
          >
            <AppText
              allowFontScaling={false}
              isCentered
              style={{
                // The full width leaves room for the overhang of slanted glyphs.
                alignSelf: 'stretch',
                fontFamily: DIARY_FONTS[fontFamily].regular,
                fontSize: SPECIMEN_SIZE.fontSize * DIARY_FONTS[fontFamily].scale,
                lineHeight: SPECIMEN_SIZE.lineHeight,
              }}
            >
              Aa
            </AppText>
          </OptionTile>
        ))}
      </OptionTileGroup>
      <SegmentedControl
        label="Text size"
        options={SIZE_OPTIONS}
        value={appearance.fontSize}
        onChange={(fontSize) => updateAppearance({ fontSize })}
      />
    </SectionCard>
  );
}
