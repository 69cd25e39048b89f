import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Chip } from '@/components/shared/Chip';
import { type Guide, GUIDES } from '@/constants/guides';

export function GuideChips({ onSelect }: { onSelect: (guide: Guide) => void }) {
  return (
    <View>
      <AppText variant="caption" color="textSecondary">
        Not sure where to start?
      </AppText>
      <View style={styles.chips}>
        {GUIDES.map((guide) => (
          <Chip
            key={guide.title}
            label={guide.title}
            icon={guide.icon}
            onPress={() => onSelect(guide)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: 8, flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
