import type { SecureStore } from '@/services/backup/secureStore';

const KEY_PREFIX = 'secureStore.';

/** Keeps items in `localStorage`, so that they survive a reload. */
export class BrowserSecureStore implements SecureStore {
  async getItem(key: string): Promise<string | null> {
    return localStorage.getItem(KEY_PREFIX + key);
  }

  async setItem(key: string, value: string): Promise<void> {
    localStorage.setItem(KEY_PREFIX + key, value);
  }

  async deleteItem(key: string): Promise<void> {
    localStorage.removeItem(KEY_PREFIX + key);
  }

  clear(): void {
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .forEach((key) => localStorage.removeItem(key));
  }
}
