import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { QueryResult } from '@/hooks/useEntryQuery';
import { useTheme } from '@/hooks/useTheme';

import { EmptyState } from './EmptyState';

// Most queries finish sooner, so no spinner flashes.
const SPINNER_DELAY_MS = 300;

/** The loading and failed states of a query. Renders nothing once it is ready. */
export function QueryStatus({ result }: { result: QueryResult<unknown> }) {
  const { colors } = useTheme();
  if (result.status === 'ready') return null;
  if (result.status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="This could not be loaded"
        message="Nothing in your diary has changed. Please try again."
        action={{ label: 'Retry', onPress: result.retry }}
      />
    );
  }
  return (
    <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)} style={styles.spinner}>
      <ActivityIndicator
        accessible
        accessibilityLabel="Loading"
        size="large"
        color={colors.accent}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ spinner: { padding: 48 } });
