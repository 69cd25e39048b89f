import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import { ScalePressable } from '@/components/shared/ScalePressable';
import { PALETTE } from '@/constants/palette';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { AppearanceSettings } from '@/types/appearance';

import { SectionCard } from './SectionCard';

type StoredColor = AppearanceSettings['accentColor'];

interface ColorSectionProps {
  title: string;
  value: StoredColor;
  onChange: (value: StoredColor) => void;
}

export function ColorSection({ title, value, onChange }: ColorSectionProps) {
  const { scheme } = useTheme();
  const namedColors = Object.entries(PALETTE);
  const selectedName = namedColors.find(([, color]) => color.light === value)?.[0];
  return (
    <SectionCard title={title} value={selectedName}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {namedColors.map(([name, color]) => {
          const isSelected = name === selectedName;
          return (
            <ScalePressable
              key={name}
              role="radio"
              aria-label={`${title}, ${name}`}
              aria-checked={isSelected}
              onPress={() => onChange(color.light)}
              style={styles.touchTarget}
            >
              <View
                style={[styles.ring, { borderColor: isSelected ? color[scheme] : 'transparent' }]}
              >
                <View style={[styles.swatch, { backgroundColor: color[scheme] }]}>
                  {isSelected && <Icon name="checkmark" size={18} color="onAccent" />}
                </View>
              </View>
            </ScalePressable>
          );
        })}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -8, marginVertical: -4, flexDirection: 'row', flexWrap: 'wrap' },
  // Six to a row. Slightly under a sixth, so that rounding cannot wrap the last one.
  touchTarget: { width: '16.6%', paddingVertical: 1, alignItems: 'center' },
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
  swatch: { flex: 1, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
