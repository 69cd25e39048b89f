import { RateLimiterMemory } from 'rate-limiter-flexible';

import type { Storage } from '../../api/src/storage';
import { MemoryBackupRepository } from './MemoryBackupRepository';

export function createMemoryStorage(): Storage {
  return {
    repository: new MemoryBackupRepository(),
    createRateLimiter: (options) => new RateLimiterMemory(options),
    checkHealth: () => Promise.resolve(),
    close: () => Promise.resolve(),
  };
}
