import type { HapticEffect, Haptics } from '@/services/haptics/haptics';

export class FakeHaptics implements Haptics {
  readonly playedEffects: HapticEffect[] = [];

  play(effect: HapticEffect): void {
    this.playedEffects.push(effect);
  }
}
