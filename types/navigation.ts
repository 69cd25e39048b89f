import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DateKey } from './entry';

export type TabParamList = {
  /** `date` asks the editor to load that date. The screen clears it once handled. */
  Write: { date?: DateKey } | undefined;
  Diary: undefined;
  Stats: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  EditEntry: { date: DateKey };
  EntryDetail: { date: DateKey };
  Search: undefined;
  Calendar: undefined;
  Appearance: undefined;
  About: undefined;
  Backup: undefined;
  BackupSetup: undefined;
  Restore: undefined;
  ExportImport: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;
