import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { ScalePressable } from '@/components/shared/ScalePressable';
import { COMPACT_FONT_SCALE_LIMIT, DISABLED_OPACITY, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const CELL_PADDING = 4;

interface GridOption<Value> {
  value: Value;
  label: string;
  /** Defaults to `label`. */
  accessibleName?: string;
  detail?: string;
  isFullWidth?: boolean;
  isDisabled?: boolean;
}

interface OptionGridProps<Value> {
  label: string;
  options: GridOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A radio group in three columns, for years and months. */
export function OptionGrid<Value>({ label, options, value, onChange }: OptionGridProps<Value>) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <View key={option.label} style={[styles.cell, option.isFullWidth && styles.fullWidth]}>
            <ScalePressable
              role="radio"
              aria-label={option.accessibleName ?? option.label}
              accessibilityHint={option.detail}
              aria-checked={isSelected}
              disabled={option.isDisabled}
              onPress={() => onChange(option.value)}
              style={[
                styles.option,
                { backgroundColor: isSelected ? colors.accent : colors.accentTint },
                option.isDisabled && styles.disabled,
              ]}
            >
              <AppText
                variant="cardTitle"
                color={isSelected ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {option.label}
              </AppText>
              {option.detail !== undefined && (
                <AppText
                  variant="caption"
                  color={isSelected ? 'onAccent' : 'textSecondary'}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                  isCentered
                >
                  {option.detail}
                </AppText>
              )}
            </ScalePressable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -CELL_PADDING, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '33.3%', padding: CELL_PADDING },
  fullWidth: { width: '100%' },
  option: {
    flexGrow: 1,
    minHeight: 56,
    padding: 6,
    borderRadius: RADIUS.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
});
