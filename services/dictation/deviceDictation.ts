import type { Dictation } from './dictation';

export function createDeviceDictation(): Dictation {
  return {};
}
