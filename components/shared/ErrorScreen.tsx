import { StyleSheet, View } from 'react-native';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorScreen({ title, message, onRetry }: ErrorScreenProps) {
  return (
    <Screen>
      <View style={styles.centered}>
        <EmptyState
          icon="alert-circle-outline"
          title={title}
          message={message}
          action={{ label: 'Retry', onPress: onRetry }}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: 'center' } });
