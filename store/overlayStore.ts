import { create } from 'zustand';

/** The open overlays, bottom first. Only the last one is exposed to screen readers. */
export const useOverlayStore = create<{ overlayIds: string[] }>(() => ({ overlayIds: [] }));

/** Returns the function that unregisters `overlayId`. */
export function registerOverlay(overlayId: string): () => void {
  useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
  return () =>
    useOverlayStore.setState(({ overlayIds }) => ({
      overlayIds: overlayIds.filter((id) => id !== overlayId),
    }));
}
