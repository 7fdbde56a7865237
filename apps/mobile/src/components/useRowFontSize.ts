import { MIN_FONT_SIZE } from '@/stores/savedData/records';
import { useAppStore } from '@/stores/useAppStore';

const ROW_FONT_RATIO = 6 / 7;

/** The Arabic font size outside the Reader, where more verses should fit on the screen. */
export function useRowFontSize(): number {
  return useAppStore('settings', ({ fontSize }) =>
    Math.max(MIN_FONT_SIZE, Math.round(fontSize * ROW_FONT_RATIO)),
  );
}
