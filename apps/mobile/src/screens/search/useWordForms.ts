import { analyzeWordForms } from '@mathani/content/search';
import type { WordFormAnalysis } from '@mathani/quran/search';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import type { FilteredRequest } from '@/stores/searchStore';

const TYPING_PAUSE_MS = 250;

/** Null while the user is typing, because the analysis costs several times as much as the search. */
export function useWordForms(request: FilteredRequest): WordFormAnalysis | null {
  const [settledQuery] = useDebounce(request.query, TYPING_PAUSE_MS);
  const isSettled = settledQuery === request.query;
  return useMemo(() => (isSettled ? analyzeWordForms(request) : null), [isSettled, request]);
}
