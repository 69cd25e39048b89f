import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { Background } from '@/components/shared/Background';
import { TabBar } from '@/components/shared/TabBar';
import { useEntryEditor } from '@/hooks/useEntryEditor';
import type { TabParamList } from '@/types/navigation';
import { getToday } from '@/utils/dateKey';

import { DiaryScreen } from '../screens/DiaryScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StatsScreen } from '../screens/StatsScreen';
import { WriteScreen } from '../screens/WriteScreen';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  // The Write tab's editor lives here, because the tab bar asks it before changing tabs.
  const editor = useEntryEditor(getToday(), { restoresDraft: true });

  function renderTabBar({ state, navigation }: BottomTabBarProps) {
    const selectedName = state.routeNames[state.index];
    async function selectTab(name: keyof TabParamList) {
      if (name === selectedName) return;
      if (selectedName !== 'Write' || (await editor.confirmLeave())) navigation.navigate(name);
    }
    return <TabBar selectedName={selectedName} onSelect={selectTab} />;
  }

  return (
    <View style={styles.fill}>
      <Background />
      <Tab.Navigator
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false, sceneStyle: styles.scene }}
      >
        <Tab.Screen name="Write">
          {(props) => <WriteScreen {...props} editor={editor} />}
        </Tab.Screen>
        <Tab.Screen name="Diary" component={DiaryScreen} />
        <Tab.Screen name="Stats" component={StatsScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scene: { backgroundColor: 'transparent' },
});
