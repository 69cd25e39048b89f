import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export function Card({ style, ...props }: ViewProps) {
  const { colors } = useTheme();
  const themedStyle = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  };
  return <View {...props} style={[styles.card, themedStyle, style]} />;
}

const styles = StyleSheet.create({
  card: { padding: 16, borderRadius: RADIUS.card, borderWidth: 1 },
});
