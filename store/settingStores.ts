import { create, type StoreApi, type UseBoundStore } from 'zustand';

import type { Database } from '@/services/database/database';
import {
  APPEARANCE_SETTING,
  BACKUP_SETTING,
  DEVICE_SETTING,
  LIST_SETTING,
  REMINDER_SETTING,
  type SettingDefinition,
} from '@/services/settings/settingDefinitions';
import { readSetting, updateSetting } from '@/services/settings/settingsRepository';

interface SettingState<Value> {
  value: Value;
  load(database: Database): Promise<void>;
  /** Shows `changes` at once and stores them. When the write fails, reverts and rejects. */
  update(database: Database, changes: Partial<Value>): Promise<void>;
}

export type SettingStore<Value> = UseBoundStore<StoreApi<SettingState<Value>>>;

function createSettingStore<Value extends object>(
  definition: SettingDefinition<Value>,
): SettingStore<Value> {
  return create<SettingState<Value>>((set, get) => ({
    value: definition.defaultValue,
    async load(database) {
      set({ value: await readSetting(database, definition) });
    },
    async update(database, changes) {
      set({ value: { ...get().value, ...changes } });
      try {
        await updateSetting(database, definition, changes);
      } catch (error) {
        await get().load(database);
        throw error;
      }
    },
  }));
}

export const useAppearanceStore = createSettingStore(APPEARANCE_SETTING);
export const useReminderStore = createSettingStore(REMINDER_SETTING);
export const useListSettingsStore = createSettingStore(LIST_SETTING);
export const useDeviceStateStore = createSettingStore(DEVICE_SETTING);
export const useBackupInfoStore = createSettingStore(BACKUP_SETTING);

export async function loadSettingStores(database: Database): Promise<void> {
  const stores = [
    useAppearanceStore,
    useReminderStore,
    useListSettingsStore,
    useDeviceStateStore,
    useBackupInfoStore,
  ];
  await Promise.all(stores.map((store) => store.getState().load(database)));
}
