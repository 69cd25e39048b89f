import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCallback, useMemo, useState } from 'react';

import { useReminderNavigation } from '@/hooks/useReminderNavigation';
import { useTheme } from '@/hooks/useTheme';
import { useDeviceStateStore } from '@/store/settingStores';
import type { DateKey } from '@/types/entry';
import type { StackParamList } from '@/types/navigation';

import { AboutScreen } from '../screens/AboutScreen';
import { AppearanceScreen } from '../screens/AppearanceScreen';
import { BackupScreen } from '../screens/BackupScreen';
import { BackupSetupScreen } from '../screens/BackupSetupScreen';
import { CalendarScreen } from '../screens/CalendarScreen';
import { EditEntryScreen } from '../screens/EditEntryScreen';
import { EntryDetailScreen } from '../screens/EntryDetailScreen';
import { ExportImportScreen } from '../screens/ExportImportScreen';
import { RestoreScreen } from '../screens/RestoreScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

function ReminderNavigation({ openWrite }: { openWrite: (date: DateKey) => void }) {
  useReminderNavigation(openWrite);
  return null;
}

export function RootNavigator() {
  const { colors, scheme } = useTheme();
  const isOnboarded = useDeviceStateStore((state) => state.value.onboarded);
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);

  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors.background]);

  // Popping back to the tabs lets an open editor ask about its unsaved changes.
  const openWrite = useCallback(
    (date: DateKey) =>
      navigationRef.navigate('Tabs', { screen: 'Write', params: { date } }, { pop: true }),
    [navigationRef],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        initialRouteName={isOnboarded ? 'Tabs' : 'Welcome'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
        <Stack.Screen name="EditEntry" component={EditEntryScreen} />
        <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        {/* iOS 26 swipes back from anywhere, which would take the swipe to the previous month. */}
        <Stack.Screen
          name="Calendar"
          component={CalendarScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Appearance" component={AppearanceScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="BackupSetup" component={BackupSetupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="ExportImport" component={ExportImportScreen} />
      </Stack.Navigator>
      {isReady && <ReminderNavigation openWrite={openWrite} />}
    </NavigationContainer>
  );
}
