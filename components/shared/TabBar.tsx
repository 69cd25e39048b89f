import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_FONT_SCALE_LIMIT, MAX_CONTENT_WIDTH, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { TabParamList } from '@/types/navigation';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';

const TABS = [
  { name: 'Write', icon: 'create' },
  { name: 'Diary', icon: 'book' },
  { name: 'Stats', icon: 'stats-chart' },
  { name: 'Settings', icon: 'settings' },
] as const;

// React Native gives the `tab` role no trait on iOS, so VoiceOver would read a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabBarProps {
  selectedName: string | undefined;
  onSelect: (name: keyof TabParamList) => void;
}

export function TabBar({ selectedName, onSelect }: TabBarProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: Math.max(4, insets.bottom),
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <ScalePressable
              key={name}
              role={TAB_ROLE}
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              <View style={[styles.pill, isSelected && { backgroundColor: colors.accentTint }]}>
                <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
              </View>
              <AppText
                variant="footnote"
                color={color}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {name}
              </AppText>
            </ScalePressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: 12,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  tab: { flex: 1, minHeight: 56, paddingTop: 7, paddingBottom: 3, alignItems: 'center', gap: 2 },
  pill: {
    width: 56,
    height: 30,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
