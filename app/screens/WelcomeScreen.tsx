import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { WelcomeCards } from '@/components/onboarding/WelcomeCards';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Logo } from '@/components/shared/Logo';
import { Screen } from '@/components/shared/Screen';
import { COMPACT_FONT_SCALE_LIMIT, SCREEN_PADDING } from '@/constants/theme';
import { useSetting } from '@/hooks/useSetting';
import { useDeviceStateStore } from '@/store/settingStores';
import type { StackScreenProps } from '@/types/navigation';

// On a shorter screen the logo moves beside the name, so that the card stays in view.
const STACKED_BRAND_MIN_HEIGHT = 700;

export function WelcomeScreen({ navigation }: StackScreenProps<'Welcome'>) {
  const [, updateDeviceState] = useSetting(useDeviceStateStore);
  const isShort = useSafeAreaFrame().height < STACKED_BRAND_MIN_HEIGHT;

  function startWriting() {
    void updateDeviceState({ onboarded: true });
    navigation.replace('Tabs');
  }

  return (
    <Screen layout="fixed">
      <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
        <View style={isShort ? styles.inlineBrand : styles.stackedBrand}>
          <Logo size={isShort ? 56 : 88} isAnimated />
          <View>
            <AppText
              role="heading"
              variant={isShort ? 'title' : 'display'}
              isCentered={!isShort}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              Hanamaru
            </AppText>
            <AppText color="textSecondary" isCentered={!isShort}>
              A diary that is on your side
            </AppText>
          </View>
        </View>
        <WelcomeCards />
      </ScrollView>
      <Button label="Start writing" onPress={startWriting} />
      <Button
        label="Restore a backup"
        variant="surface"
        onPress={() => navigation.navigate('Restore')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -SCREEN_PADDING },
  content: { paddingHorizontal: SCREEN_PADDING },
  stackedBrand: { paddingTop: 28, paddingBottom: 24, alignItems: 'center', gap: 4 },
  inlineBrand: {
    paddingBottom: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
});
