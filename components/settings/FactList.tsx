import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/shared/Icon';
import { ListRow } from '@/components/shared/ListRow';

interface FactListProps {
  facts: readonly { icon: IconName; label: string; description: string }[];
}

export function FactList({ facts }: FactListProps) {
  return (
    <View style={styles.list}>
      {facts.map((fact) => (
        <ListRow key={fact.label} {...fact} />
      ))}
    </View>
  );
}

// Offsets the vertical padding of the first and the last row.
const styles = StyleSheet.create({ list: { marginVertical: -8 } });
