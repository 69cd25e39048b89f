import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

interface RowContentProps {
  icon: IconName;
  label: string;
  description?: string;
  value?: string;
  isDestructive?: boolean;
}

function RowContent({
  icon,
  label,
  description,
  value,
  isDestructive,
  children,
}: PropsWithChildren<RowContentProps>) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View
        style={[
          styles.iconTile,
          { backgroundColor: isDestructive ? colors.dangerTint : colors.accentTint },
        ]}
      >
        <Icon name={icon} size={18} color={isDestructive ? 'danger' : 'accent'} />
      </View>
      <View style={styles.labels}>
        <View style={styles.firstLine}>
          <AppText variant="label" color={isDestructive ? 'danger' : 'text'}>
            {label}
          </AppText>
          {value !== undefined && (
            <AppText color="textSecondary" style={styles.value}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  isDisabled?: boolean;
}

/** With `onPress`, the row is a button named `label`, or `label, value` when it has a value. */
export function ListRow({ onPress, isDisabled, ...contentProps }: ListRowProps) {
  const { label, value } = contentProps;
  const content = (
    <RowContent {...contentProps}>
      {onPress && <Icon name="chevron-forward" size={16} color="textSecondary" />}
    </RowContent>
  );
  if (!onPress) return <View accessible>{content}</View>;
  return (
    <ScalePressable
      aria-label={value === undefined ? label : `${label}, ${value}`}
      accessibilityHint={contentProps.description}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={isDisabled && styles.disabled}
    >
      {content}
    </ScalePressable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...contentProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ScalePressable
      role="switch"
      aria-label={contentProps.label}
      accessibilityHint={contentProps.description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <RowContent {...contentProps}>
        <View
          style={[
            styles.track,
            isOn && styles.trackOn,
            { backgroundColor: isOn ? colors.accent : colors.track },
          ]}
        >
          <View
            style={[
              styles.thumb,
              isOn
                ? { backgroundColor: colors.onAccent }
                : [styles.thumbOff, { backgroundColor: colors.textSecondary }],
            ]}
          />
        </View>
      </RowContent>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  iconTile: {
    width: 32,
    height: 32,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  labels: { flex: 1, gap: 2 },
  // A value that does not fit beside the label moves below it.
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  value: { fontSize: 14, lineHeight: 20 },
  disabled: { opacity: DISABLED_OPACITY },
  track: { width: 48, height: 28, padding: 3, borderRadius: 14 },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: 11 },
  thumbOff: { transform: [{ scale: 0.75 }] },
});
