import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { ScalePressable } from '@/components/shared/ScalePressable';
import { COMPACT_FONT_SCALE_LIMIT, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const TILE_MARGIN = 4;

/** A radio group of `OptionTile`s, four to a row. */
export function OptionTileGroup({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {children}
    </View>
  );
}

interface OptionTileProps {
  label: string;
  /** Shows `label` under `children`. */
  showsLabel?: boolean;
  isSelected: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

export function OptionTile({
  label,
  showsLabel,
  isSelected,
  isBusy,
  onPress,
  children,
}: PropsWithChildren<OptionTileProps>) {
  const { colors } = useTheme();
  const outlineStyle = isSelected
    ? { borderWidth: 2.5, borderColor: colors.accent }
    : { borderWidth: 1, borderColor: colors.border };
  return (
    <ScalePressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.tile, isSelected && { backgroundColor: colors.accentTint }]}>
        {children}
        {showsLabel && (
          <AppText
            variant="caption"
            color={isSelected ? 'accent' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {label}
          </AppText>
        )}
        <View style={[StyleSheet.absoluteFill, styles.outline, outlineStyle]} />
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -TILE_MARGIN, flexDirection: 'row', flexWrap: 'wrap' },
  touchTarget: { width: '25%', padding: TILE_MARGIN },
  tile: {
    minHeight: 70,
    borderRadius: RADIUS.photo,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    overflow: 'hidden',
  },
  outline: { borderRadius: RADIUS.photo },
});
