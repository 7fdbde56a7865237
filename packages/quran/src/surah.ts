export const SURAH_COUNT = 114;

/** In surah 1 the basmala is verse 1, and surah 9 has none. */
export function hasBasmalaHeading(surahNumber: number): boolean {
  return surahNumber !== 1 && surahNumber !== 9;
}
