import type { DisplayMode } from '@mathani/quran';
import { useLocale } from '@/i18n/useLocale';
import type { SelectorOption } from '@/ui/SelectorButton';

const DISPLAY_MODES: readonly DisplayMode[] = ['ar', 'en', 'both'];

/** Selector options for Arabic, English or both. */
export function useDisplayOptions(): SelectorOption<DisplayMode>[] {
  const { formatMessage } = useLocale();
  return DISPLAY_MODES.map((value) => ({ value, label: formatMessage(`display.${value}`) }));
}
