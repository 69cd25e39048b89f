import type { HostInstance } from 'react-native';

export interface ScreenReader {
  isEnabled(): Promise<boolean>;
  focusView(view: HostInstance): void;
}
