import { StyleSheet, View } from 'react-native';

import appConfig from '@/app.json';
import { FactList } from '@/components/settings/FactList';
import { SectionCard } from '@/components/settings/SectionCard';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Logo } from '@/components/shared/Logo';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { FONT_COPYRIGHTS, LOCAL_DATA_FACTS, OUTGOING_DATA_FACTS } from '@/constants/about';
import type { StackScreenProps } from '@/types/navigation';

export function AboutScreen({ navigation }: StackScreenProps<'About'>) {
  return (
    <Screen header={<ScreenHeader title="About and privacy" onBack={navigation.goBack} />}>
      <Card style={styles.introduction}>
        <Logo size={80} isAnimated />
        <AppText role="heading" variant="subtitle" isCentered>
          Hanamaru
        </AppText>
        <AppText variant="caption" color="textSecondary">
          Version {appConfig.expo.version}
        </AppText>
        <AppText isCentered style={styles.nameMeaning}>
          A hanamaru is the flower-shaped circle that teachers in Japan draw on good work. Here, you
          give one to yourself.
        </AppText>
      </Card>
      <SectionCard title="What stays on this phone">
        <FactList facts={LOCAL_DATA_FACTS} />
      </SectionCard>
      <SectionCard title="What can leave it">
        <FactList facts={OUTGOING_DATA_FACTS} />
      </SectionCard>
      <SectionCard title="Font licences">
        <AppText>
          Lora, Inter, Nunito and Caveat are used under the SIL Open Font License, Version 1.1
          (openfontlicense.org).
        </AppText>
        <View style={styles.copyrights}>
          {FONT_COPYRIGHTS.map((copyright) => (
            <AppText key={copyright} variant="caption" color="textSecondary">
              {copyright}
            </AppText>
          ))}
        </View>
        <AppText>The icons are Ionicons, © Ionic, used under the MIT License.</AppText>
      </SectionCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { padding: 24, alignItems: 'center', gap: 4 },
  nameMeaning: { marginTop: 8 },
  copyrights: { gap: 4 },
});
