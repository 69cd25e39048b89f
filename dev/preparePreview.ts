import { useAppearanceStore } from '@/store/settingStores';

import { createPreviewServices, type PreviewServices } from './browser/createPreviewServices';
import { isSeedName, resetDiary } from './seed/resetDiary';

declare global {
  interface Window {
    /** Lets browser tests control the fakes. */
    preview: { services: PreviewServices; appearanceStore: typeof useAppearanceStore };
  }
}

/** Creates the services and applies `?seed=`, then removes that parameter so a reload keeps data. */
export async function preparePreview(): Promise<PreviewServices> {
  const services = await createPreviewServices();
  const url = new URL(location.href);
  const seedName = url.searchParams.get('seed');
  if (isSeedName(seedName)) {
    await resetDiary(services, seedName);
    url.searchParams.delete('seed');
    history.replaceState(null, '', url);
  }
  window.preview = { services, appearanceStore: useAppearanceStore };
  return services;
}
