import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
// React Native's own ScrollView loses its gestures to the sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { AppText } from '@/components/shared/AppText';
import { Chip } from '@/components/shared/Chip';
import { Icon } from '@/components/shared/Icon';
import { ScalePressable } from '@/components/shared/ScalePressable';
import { Sheet } from '@/components/shared/Sheet';
import { SAMPLE_THEMES, SAMPLES, type SampleTheme } from '@/constants/samples';
import { RADIUS, SCREEN_PADDING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface SamplesSheetProps {
  isOpen: boolean;
  onSelect: (text: string) => void;
  onClose: () => void;
}

export function SamplesSheet({ isOpen, onSelect, onClose }: SamplesSheetProps) {
  const { colors } = useTheme();
  const [selectedTheme, setSelectedTheme] = useState<SampleTheme>('Work');
  return (
    <Sheet isOpen={isOpen} title="Samples" heightRatio={0.75} onClose={onClose}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.themeScroll}>
        <View role="radiogroup" aria-label="Theme" style={styles.themes}>
          {SAMPLE_THEMES.map((theme) => (
            <Chip
              key={theme}
              label={theme}
              isSelected={theme === selectedTheme}
              onPress={() => setSelectedTheme(theme)}
            />
          ))}
        </View>
      </ScrollView>
      {SAMPLES.filter((sample) => sample.theme === selectedTheme).map(({ id, text }) => (
        <ScalePressable
          key={id}
          aria-label={text}
          accessibilityHint="Adds this to your entry"
          onPress={() => onSelect(text)}
          style={[styles.sample, { borderColor: colors.border }]}
        >
          <AppText variant="entryPreview" style={styles.sampleText}>
            {text}
          </AppText>
          <Icon name="add-circle-outline" size={24} color="accent" />
        </ScalePressable>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  themeScroll: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING },
  themes: { paddingHorizontal: SCREEN_PADDING, flexDirection: 'row', gap: 6 },
  sample: {
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  sampleText: { flex: 1 },
});
