import type { ScreenPrivacy } from '@/services/appLock/screenPrivacy';

export class FakeScreenPrivacy implements ScreenPrivacy {
  isEnabled = false;

  async enable(): Promise<void> {
    this.isEnabled = true;
  }

  async disable(): Promise<void> {
    this.isEnabled = false;
  }
}
