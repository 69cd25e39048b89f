import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Sheet } from '@/components/shared/Sheet';
import { HINTS } from '@/constants/hints';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export function HintsSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { colors } = useTheme();
  return (
    <Sheet isOpen={isOpen} title="Hints" heightRatio={0.75} onClose={onClose}>
      {HINTS.map(({ id, text, example }, index) => (
        <View key={id} accessible style={[styles.hint, { borderColor: colors.border }]}>
          <View style={[styles.number, { backgroundColor: colors.accentTint }]}>
            <AppText variant="captionStrong" color="accent">
              {index + 1}
            </AppText>
          </View>
          <View style={styles.body}>
            <AppText variant="cardTitle">{text}</AppText>
            <AppText variant="entryPreview" color="textSecondary">
              “{example}”
            </AppText>
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: {
    padding: 14,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
  },
  number: {
    minWidth: 28,
    minHeight: 28,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  body: { flex: 1, paddingTop: 3, gap: 4 },
});
