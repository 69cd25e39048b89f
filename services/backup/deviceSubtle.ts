import { subtle } from 'react-native-quick-crypto';

import type { Subtle } from './subtle';

export function createDeviceSubtle(): Subtle {
  return subtle;
}
