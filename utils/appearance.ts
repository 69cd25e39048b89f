import type { AppearanceSettings } from '@/types/appearance';

export type BackgroundChoice = Pick<AppearanceSettings, 'backgroundKind' | 'backgroundRef'>;

export function getBackgroundName({ backgroundKind, backgroundRef }: BackgroundChoice): string {
  if (backgroundKind === 'none' || backgroundRef === null) return 'None';
  return backgroundKind === 'custom' ? 'Photo' : backgroundRef;
}

/** Returns the custom background's file name in the `images` directory, if one is chosen. */
export function getBackgroundFileName({
  backgroundKind,
  backgroundRef,
}: BackgroundChoice): string | null {
  return backgroundKind === 'custom' ? backgroundRef : null;
}
