import type { DisplayMode, Verse } from './types';

export const COPY_ALL_LIMIT = 200;

/** The copy and share format: the exact text, then `(<surahName> <surah>:<verse>)`. */
export function formatCitation(verse: Verse, surahName: string, displayMode: DisplayMode): string {
  const textByMode = {
    ar: verse.textAr,
    en: verse.textEn,
    both: `${verse.textAr}\n${verse.textEn}`,
  };
  return `${textByMode[displayMode]} (${surahName} ${verse.id})`;
}
