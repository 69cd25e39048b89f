import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';

export function PrivacyCard() {
  return (
    <Card style={styles.card}>
      <Icon name="shield-checkmark" color="accent" />
      <AppText color="textSecondary" style={styles.message}>
        Your entries and photos are locked with your passphrase before they leave this phone. Nobody
        else can read them.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12 },
  message: { flex: 1, fontSize: 14, lineHeight: 20 },
});
