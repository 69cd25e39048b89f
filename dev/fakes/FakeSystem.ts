import type { Locale } from '@/types/locale';

export class FakeSystem {
  locale: Locale = { languageTag: 'en-GB', firstWeekday: 1, uses24HourClock: true };
  colorScheme = 'system';
  isSplashScreenVisible = true;
  openSettingsCallCount = 0;

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  async openSettings(): Promise<void> {
    this.openSettingsCallCount += 1;
  }
}
