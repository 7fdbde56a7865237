import type { Language } from '../types';
import type { Clause } from './clause';
import type { QueryContext } from './context';
import { applyFormFilters, narrowVerses, sliceSurahVerses } from './filters';
import { matchText } from './matching';
import type { Highlights, SearchError, SearchOutcome, SearchRequest } from './types';
import { countVisibleCharacters } from './words';

const MIN_QUERY_LENGTH = 2;
const QUERY_LENGTH_LIMIT = 4000;
export const RESULT_ROW_LIMIT = 2000;

/** Every matching verse, uncapped. */
export interface VerseMatches {
  verseIndexes: readonly number[];
  getHighlights: (verseIndex: number) => Highlights;
}

function sortDistinct(values: readonly number[]): number[] {
  return Array.from(new Set(values)).sort((first, second) => first - second);
}

export function collectHighlights(clauses: readonly Clause[], verseIndex: number): Highlights {
  const listTokenIndexes = (language: Language): number[] =>
    sortDistinct(
      Array.from(new Set(clauses))
        .filter(({ index }) => index.language === language)
        .flatMap((clause) => clause.listTokenIndexes(verseIndex)),
    );
  return { ar: listTokenIndexes('ar'), en: listTokenIndexes('en') };
}

export function validateQuery({ query, mode }: SearchRequest): SearchError | undefined {
  if (query.length > QUERY_LENGTH_LIMIT)
    return { code: 'queryTooLong', maxLength: QUERY_LENGTH_LIMIT };
  if (mode !== 'ref' && countVisibleCharacters(query) < MIN_QUERY_LENGTH) {
    return { code: 'queryTooShort', minLength: MIN_QUERY_LENGTH };
  }
  return undefined;
}

function findByReference(
  context: QueryContext,
  { query, filters }: SearchRequest,
): VerseMatches | { error: SearchError } {
  const outcome = context.resolveReference(query);
  if ('error' in outcome) return outcome;
  const startIndex = context.getVerseIndex(outcome.reference.start);
  const length = context.getVerseIndex(outcome.reference.end) - startIndex + 1;
  const verseIndexes = Array.from({ length }, (_, offset) => startIndex + offset);
  return {
    verseIndexes: narrowVerses(context, verseIndexes, filters),
    getHighlights: () => ({ ar: [], en: [] }),
  };
}

function findByText(context: QueryContext, request: SearchRequest): VerseMatches {
  const results = matchText(context, request).map((result) =>
    applyFormFilters(context, result, request.filters),
  );
  const verseIndexes = results.reduce<readonly number[]>(
    (union, result) =>
      union.length === 0 ? result.verseIndexes : sortDistinct(union.concat(result.verseIndexes)),
    [],
  );
  return {
    verseIndexes: narrowVerses(context, verseIndexes, request.filters),
    getHighlights(verseIndex) {
      const matchingResults = results.filter((result) => result.verseIndexes.includes(verseIndex));
      return collectHighlights(
        matchingResults.flatMap(({ clauses }) => clauses),
        verseIndex,
      );
    },
  };
}

export function findVerses(
  context: QueryContext,
  request: SearchRequest,
): VerseMatches | { error: SearchError } {
  const error = validateQuery(request);
  if (error) return { error };
  return request.mode === 'ref' ? findByReference(context, request) : findByText(context, request);
}

export function runSearch(context: QueryContext, request: SearchRequest): SearchOutcome {
  const outcome = findVerses(context, request);
  if ('error' in outcome) return outcome;
  const { verseIndexes, getHighlights } = outcome;
  return {
    total: verseIndexes.length,
    verseIndexes: verseIndexes.slice(0, RESULT_ROW_LIMIT),
    isCapped: verseIndexes.length > RESULT_ROW_LIMIT,
    surahCounts: context.surahs
      .map((surah) => ({
        surah: surah.number,
        count: sliceSurahVerses(context, verseIndexes, surah).length,
      }))
      .filter(({ count }) => count > 0),
    getHighlights,
  };
}
