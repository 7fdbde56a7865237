import type { StatsScope } from '@mathani/content/stats';
import type { VerseLocation } from '@mathani/quran';
import { useMemo } from 'react';

export type StatsLevel = StatsScope['level'];

const QURAN_SCOPE: StatsScope = { level: 'quran' };

/** Keeps the scope's identity while the selected verse moves within it, as it does in a drag. */
export function useStatsScope(level: StatsLevel, { surah, verse }: VerseLocation): StatsScope {
  const scopes: Record<StatsLevel, StatsScope> = {
    quran: QURAN_SCOPE,
    surah: useMemo(() => ({ level: 'surah', surah }), [surah]),
    verse: useMemo(() => ({ level: 'verse', surah, verse }), [surah, verse]),
  };
  return scopes[level];
}
