import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Logo } from '@/components/shared/Logo';
import { Notice } from '@/components/shared/Notice';
import { Screen } from '@/components/shared/Screen';

interface LockScreenProps {
  hasFailed: boolean;
  onUnlock: () => void;
}

export function LockScreen({ hasFailed, onUnlock }: LockScreenProps) {
  useEffect(() => {
    Keyboard.dismiss();
    // A hidden text field can still take focus, and the keyboard's suggestions reveal its text.
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    // Back must not navigate the hidden screens.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Screen>
      <Card style={styles.card}>
        <View style={styles.logo}>
          <Logo size={88} />
        </View>
        <AppText role="heading" variant="heading" isCentered>
          Your diary is locked
        </AppText>
        <AppText color="textSecondary" isCentered>
          Everything is just as you left it.
        </AppText>
        {hasFailed && (
          <Notice
            isError
            icon="alert-circle-outline"
            message="Your phone could not confirm it is you. Try again, or use your passcode."
          />
        )}
        <Button label="Unlock" icon="lock-open-outline" onPress={onUnlock} style={styles.button} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: 'auto', padding: 24, paddingTop: 32, gap: 8 },
  logo: { alignItems: 'center', marginBottom: 4 },
  button: { marginTop: 12 },
});
