import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

/** A large icon in a tinted circle, above a state's heading. */
export function IconBadge({ icon }: { icon: IconName }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.circle, { backgroundColor: colors.accentTint }]}>
      <Icon name={icon} size={38} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 76,
    height: 76,
    borderRadius: 38,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
