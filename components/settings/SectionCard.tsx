import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';

interface SectionCardProps {
  title: string;
  /** The name of the current choice, shown opposite the title. */
  value?: string;
}

export function SectionCard({ title, value, children }: PropsWithChildren<SectionCardProps>) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
        {value !== undefined && (
          <AppText aria-hidden variant="caption" color="textSecondary">
            {value}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  title: { flexShrink: 1 },
});
