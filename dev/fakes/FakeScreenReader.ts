import type { ScreenReader } from '@/services/screenReader/screenReader';

export class FakeScreenReader implements ScreenReader {
  isOn = false;
  focusCallCount = 0;

  async isEnabled(): Promise<boolean> {
    return this.isOn;
  }

  focusView(): void {
    this.focusCallCount += 1;
  }
}
