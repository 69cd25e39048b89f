import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';

interface PeriodStepperProps {
  unit: 'month' | 'year';
  hasNext: boolean;
  onStep: (stepCount: number) => void;
}

/** Previous and next buttons around `children`, which name the period. */
export function PeriodStepper({
  unit,
  hasNext,
  onStep,
  children,
}: PropsWithChildren<PeriodStepperProps>) {
  return (
    <View style={styles.row}>
      <IconButton
        label={`Previous ${unit}`}
        icon="chevron-back"
        color="accent"
        isPlain
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        label={`Next ${unit}`}
        icon="chevron-forward"
        color={hasNext ? 'accent' : 'textSecondary'}
        isPlain
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
