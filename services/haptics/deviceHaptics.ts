import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import { logError } from '../logging';
import type { HapticEffect, Haptics } from './haptics';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
};

export function createDeviceHaptics(): Haptics {
  return { play: (effect) => void EFFECTS[effect]().catch(logError) };
}
