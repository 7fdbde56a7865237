import type { StoreApi } from 'zustand/vanilla';
import type { Services } from '@/services/services';
import { createAudioStores, type AudioStores } from './audioStores';
import { createSavedDataStores, type SavedDataStores } from './savedDataStores';
import { createSearchStore, type SearchState } from './searchStore';
import { createToastStore, type ToastState } from './toastStore';

export interface Stores extends SavedDataStores, AudioStores {
  search: StoreApi<SearchState>;
  toast: StoreApi<ToastState>;
}

export function createStores(services: Services): Stores {
  const savedDataStores = createSavedDataStores(services);
  const audioStores = createAudioStores(services, {
    shouldContinueNextSurah: () => savedDataStores.settings.getState().continueNextSurah,
  });
  return {
    ...savedDataStores,
    ...audioStores,
    search: createSearchStore(),
    toast: createToastStore(),
  };
}
