import type { Clause } from './clause';
import { findClosestVerses, type ClosestVerse } from './closestVerses';
import type { QueryContext } from './context';
import { findCorrections } from './corrections';
import { findGlossaryTerms } from './glossary';
import { getWordRules, isInScope, matchQueryWord } from './matching';
import { removeCitations } from './pastedText';
import { findVerses, validateQuery } from './search';
import type { SearchMode, SearchRequest, SearchScope } from './types';
import { extractQueryWords, getWordLanguage } from './words';

export interface Suggestion {
  query: string;
  total: number;
}

/** The same query under other settings. */
export interface SearchAlternative {
  scope: SearchScope;
  mode: SearchMode;
  wholeWords: boolean;
  total: number;
}

export interface SearchHelp {
  suggestions: Suggestion[];
  alternatives: SearchAlternative[];
  closestVerses: ClosestVerse[];
}

const MAX_SUGGESTIONS = 3;
const MIN_WORDS_FOR_CLOSEST_VERSES = 3;

// These bound the work for a long query, whose closest verses are the more useful help.
const MAX_CANDIDATE_QUERIES = 24;
const MAX_CORRECTED_WORDS = 4;
const MAX_CONSIDERED_WORDS = 24;

function countVerses(context: QueryContext, request: SearchRequest): number {
  const outcome = findVerses(context, request);
  return 'error' in outcome ? 0 : outcome.verseIndexes.length;
}

function listReplacements({ index }: Clause, word: string): string[] {
  const terms = index.language === 'en' ? findGlossaryTerms([word]) : [];
  return [...terms, ...findCorrections(index, word)];
}

/**
 * Replaces the words that occur nowhere or, if every word occurs, one word at a time. Each word's
 * likeliest replacement comes before any word's second.
 */
function listCandidateQueries(words: readonly string[], clauses: readonly Clause[]): string[] {
  const hasUnknownWord = clauses.some(({ occurrenceCount }) => occurrenceCount === 0);
  const isSuspect = (clause: Clause): boolean => !hasUnknownWord || clause.occurrenceCount === 0;
  if (clauses.filter(isSuspect).length > MAX_CORRECTED_WORDS) return [];

  const replacements = clauses.map((clause) =>
    isSuspect(clause) ? listReplacements(clause, clause.words.join('')) : [],
  );
  const baseWords = hasUnknownWord
    ? words.map((word, index) => replacements[index]?.[0] ?? word)
    : words;
  return replacements
    .flatMap((texts, wordIndex) =>
      texts.map((text, rank) => ({
        rank,
        query: baseWords.map((word, index) => (index === wordIndex ? text : word)).join(' '),
      })),
    )
    .sort((first, second) => first.rank - second.rank)
    .map(({ query }) => query);
}

function selectSuggestions(
  context: QueryContext,
  request: SearchRequest,
  queries: readonly string[],
): Suggestion[] {
  const suggestions: Suggestion[] = [];
  for (const query of queries.slice(0, MAX_CANDIDATE_QUERIES)) {
    if (suggestions.some((suggestion) => suggestion.query.toLowerCase() === query.toLowerCase()))
      continue;
    const total = countVerses(context, { ...request, query });
    if (total > 0) suggestions.push({ query, total });
    if (suggestions.length === MAX_SUGGESTIONS) break;
  }
  return suggestions;
}

/** Widens one setting at a time, or all of them if no single one is enough. */
function findAlternatives(context: QueryContext, request: SearchRequest): SearchAlternative[] {
  const current = {
    scope: request.scope,
    mode: request.mode,
    wholeWords: request.wholeWords ?? false,
  };
  const widest = { scope: 'both', mode: 'words', wholeWords: false } as const;
  const createAlternative = (settings: typeof current): SearchAlternative[] => {
    const total = countVerses(context, { query: request.query, ...settings });
    return total > 0 ? [{ ...settings, total }] : [];
  };
  const narrowSettings = (['scope', 'mode', 'wholeWords'] as const).filter(
    (name) => current[name] !== widest[name],
  );
  const alternatives = narrowSettings.flatMap((name) =>
    createAlternative({ ...current, [name]: widest[name] }),
  );
  return alternatives.length === 0 && narrowSettings.length > 1
    ? createAlternative(widest)
    : alternatives;
}

/** Ways forward from a words or phrase request that found nothing. Filters are ignored. */
export function findSearchHelp(context: QueryContext, filteredRequest: SearchRequest): SearchHelp {
  const request = { ...filteredRequest, filters: undefined };
  if (request.mode === 'ref' || validateQuery(request)) {
    return { suggestions: [], alternatives: [], closestVerses: [] };
  }
  const words = extractQueryWords(removeCitations(request.query, context.findGoToTargets));
  const rules = getWordRules(request);
  const clauses = words
    .slice(0, MAX_CONSIDERED_WORDS)
    .map((word) => matchQueryWord(context.getMatcher(getWordLanguage(word)), word, rules));
  const candidateQueries =
    words.length > MAX_CONSIDERED_WORDS
      ? []
      : [...findGlossaryTerms(words), ...listCandidateQueries(words, clauses)];
  return {
    suggestions: selectSuggestions(context, request, candidateQueries),
    alternatives: findAlternatives(context, request),
    closestVerses:
      words.length < MIN_WORDS_FOR_CLOSEST_VERSES
        ? []
        : findClosestVerses(
            clauses.filter(({ index }) => isInScope(index.language, request.scope)),
          ),
  };
}
