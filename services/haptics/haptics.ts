export type HapticEffect = 'success' | 'impact';

export interface Haptics {
  play(effect: HapticEffect): void;
}
