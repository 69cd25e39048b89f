import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, useEffect, useMemo, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { shallow } from 'zustand/shallow';

import { useAppStateChange } from '@/hooks/useAppStateChange';
import { LocaleContext } from '@/hooks/useLocale';
import { ServicesContext } from '@/hooks/useServices';
import { ThemeContext } from '@/hooks/useTheme';
import type { Services } from '@/services/services';
import { useAppearanceStore } from '@/store/settingStores';
import { buildTheme } from '@/utils/theme';

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  const appearance = useAppearanceStore((state) => state.value);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance.colorScheme === 'system' ? systemScheme : appearance.colorScheme;
  const theme = useMemo(() => buildTheme(appearance, scheme), [appearance, scheme]);
  useEffect(
    () => services.setNativeColorScheme(appearance.colorScheme),
    [services, appearance.colorScheme],
  );

  // Android keeps the app running when the user changes the region or the clock format.
  const [locale, setLocale] = useState(services.getLocale);
  useAppStateChange(() => {
    const nextLocale = services.getLocale();
    if (!shallow(locale, nextLocale)) setLocale(nextLocale);
  });

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <LocaleContext value={locale}>
            <ThemeContext value={theme}>
              <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
              {children}
            </ThemeContext>
          </LocaleContext>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
