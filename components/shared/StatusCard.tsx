import { type PropsWithChildren, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import type { IconName } from '@/components/shared/Icon';
import { IconBadge } from '@/components/shared/IconBadge';

interface StatusCardProps {
  icon: IconName;
  title: string;
  message: string;
}

/** One step of a longer operation. `title` is announced to screen readers. */
export function StatusCard({ icon, title, message, children }: PropsWithChildren<StatusCardProps>) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Card style={styles.card}>
      <IconBadge icon={icon} />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, paddingTop: 28, gap: 12 },
  texts: { gap: 4, marginTop: -4, marginBottom: 2 },
});
