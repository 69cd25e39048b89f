import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';

interface ChartCardProps {
  title: string;
  subtitle: string;
}

export function ChartCard({ title, subtitle, children }: PropsWithChildren<ChartCardProps>) {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="cardTitle">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 8 }, heading: { gap: 2 } });
