import { getVerseLocation } from '@mathani/content';
import { searchQuran } from '@mathani/content/search';
import type { SearchError, SearchMatches, SearchRequest } from '@mathani/quran/search';
import { useMemo } from 'react';
import type { GroupedVerses } from '@/components/groupedVerses/groupedRows';

export interface ListedOutcome extends SearchMatches, GroupedVerses {
  /** When it is set, there are no matches. */
  error?: SearchError;
}

const NO_MATCHES: ListedOutcome = {
  total: 0,
  verseIndexes: [],
  locations: [],
  surahCounts: [],
  isCapped: false,
  getHighlights: () => ({ ar: [], en: [] }),
};

export function useSearchOutcome(request: SearchRequest): ListedOutcome {
  return useMemo(() => {
    const outcome = searchQuran(request);
    return 'error' in outcome
      ? { ...NO_MATCHES, error: outcome.error }
      : { ...outcome, locations: outcome.verseIndexes.map(getVerseLocation) };
  }, [request]);
}
