export const SIMILARITY_SCOPES = ['thisSurah', 'otherSurahs', 'wholeQuran'] as const;

export type SimilarityScope = (typeof SIMILARITY_SCOPES)[number];

export function isInScope(scope: SimilarityScope, sourceSurah: number, surah: number): boolean {
  if (scope === 'wholeQuran') return true;
  return scope === 'thisSurah' ? surah === sourceSurah : surah !== sourceSurah;
}
