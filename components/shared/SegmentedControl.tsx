import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { ScalePressable } from './ScalePressable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; accessibleName?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.value}
            role="radio"
            aria-label={option.accessibleName ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.accent }]}>
              <AppText
                variant="control"
                color={isSelected ? 'onAccent' : 'textSecondary'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                isCentered
              >
                {option.label}
              </AppText>
            </View>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderRadius: RADIUS.pill, borderWidth: 1 },
  touchTarget: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: { flexGrow: 1, borderRadius: RADIUS.pill, justifyContent: 'center' },
});
