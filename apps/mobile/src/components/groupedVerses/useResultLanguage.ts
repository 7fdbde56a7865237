import type { DisplayMode } from '@mathani/quran';
import { useAppStore } from '@/stores/useAppStore';

/** The language of the rows of Search and of every topic. */
export function useResultLanguage(): DisplayMode {
  const defaultDisplay = useAppStore('settings', (state) => state.defaultDisplay);
  return useAppStore('search', (state) => state.resultLanguage) ?? defaultDisplay;
}
