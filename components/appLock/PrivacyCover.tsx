import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/shared/Logo';
import { useTheme } from '@/hooks/useTheme';

/** Opaque from its first frame: it loads no image. */
export function PrivacyCover() {
  const { colors } = useTheme();
  return (
    <View style={[styles.cover, { backgroundColor: colors.background }]}>
      <Logo size={112} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
