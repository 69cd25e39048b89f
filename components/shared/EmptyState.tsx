import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { applyOpacity } from '@/utils/color';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Logo } from './Logo';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Defaults to the logo. */
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ title, message, icon, action }: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <LinearGradient
        colors={[colors.accentTint, applyOpacity(colors.accent, 0)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.6, y: 0.8 }}
        style={[StyleSheet.absoluteFill, styles.gradient]}
      />
      <View style={styles.illustration}>
        {icon ? <IconBadge icon={icon} /> : <Logo size={80} />}
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 24, paddingTop: 32, gap: 8 },
  gradient: { borderRadius: RADIUS.card - 1 },
  illustration: { alignItems: 'center', marginBottom: 4 },
  action: { marginTop: 12 },
});
