import type { Language } from '../types';
import { Clause, intersectClauses } from './clause';
import type { QueryContext } from './context';
import { SpellingTier } from './indexFormat';
import { hadCitation, removeCitations, splitPastedVerses } from './pastedText';
import { matchIgnoringSpaces, matchPhrase } from './phrase';
import type { SearchRequest, SearchScope } from './types';
import type { WordMatcher, WordRules } from './wordMatcher';
import { extractQueryWords, getWordLanguage, hasMushafMarks, joinHyphenatedWords } from './words';

/** One interpretation of a query. A query's result is the union of its interpretations. */
export interface Conjunction {
  clauses: readonly Clause[];
  /** The verses that satisfy every clause. */
  verseIndexes: readonly number[];
}

const LANGUAGES: readonly Language[] = ['ar', 'en'];

export function createConjunction(clauses: readonly Clause[]): Conjunction {
  return { clauses, verseIndexes: intersectClauses(clauses) };
}

function hasMatches({ verseIndexes }: Conjunction): boolean {
  return verseIndexes.length > 0;
}

export function isInScope(language: Language, scope: SearchScope): boolean {
  return scope === 'both' || scope === language;
}

export function getWordRules({ query, wholeWords }: SearchRequest): WordRules {
  const tier = hasMushafMarks(query) ? SpellingTier.mushaf : SpellingTier.everyday;
  return { tier, allowsParticles: !wholeWords, allowsSuffix: !wholeWords };
}

function loosenRules(rules: WordRules): WordRules {
  return { ...rules, tier: SpellingTier.loose };
}

/** Typed text gets loose spelling or loose spacing, but not both, which would match noise. */
function getUnspacedRules(rules: WordRules): WordRules {
  return rules.tier === SpellingTier.everyday ? rules : loosenRules(rules);
}

/** Looser readings of an Arabic word are tried only while it finds nothing. */
export function matchQueryWord(matcher: WordMatcher, word: string, rules: WordRules): Clause {
  const clause = matcher.matchWord(word, rules);
  if (clause.occurrenceCount > 0 || matcher.index.language !== 'ar') return clause;
  const looseClause = matcher.matchWord(word, loosenRules(rules));
  if (looseClause.occurrenceCount > 0) return looseClause;
  return matchIgnoringSpaces(matcher, [word], getUnspacedRules(rules));
}

/** `words` are all in the matcher's language. */
function matchInLanguage(
  matcher: WordMatcher,
  words: readonly string[],
  request: SearchRequest,
): Conjunction {
  const rules = getWordRules(request);
  const isPhrase = request.mode === 'phrase' && words.length > 1;
  const matchEachWord = (wordRules: WordRules): Clause[] =>
    Array.from(new Set(words), (word) => matchQueryWord(matcher, word, wordRules));

  const result = createConjunction(
    isPhrase ? [matchPhrase(matcher, words, rules)] : matchEachWord(rules),
  );
  if (hasMatches(result) || matcher.index.language !== 'ar' || words.length === 1) return result;

  // Words that match as a phrase are all present, so these serve both modes.
  const fallbacks = [
    () => [matchPhrase(matcher, words, loosenRules(rules))],
    () => [matchIgnoringSpaces(matcher, words, getUnspacedRules(rules))],
  ];
  if (!isPhrase && rules.tier === SpellingTier.mushaf)
    fallbacks.unshift(() => matchEachWord(loosenRules(rules)));
  for (const listClauses of fallbacks) {
    const fallbackResult = createConjunction(listClauses());
    if (hasMatches(fallbackResult)) return fallbackResult;
  }
  return result;
}

function matchWords(
  context: QueryContext,
  words: readonly string[],
  request: SearchRequest,
): Conjunction {
  const [firstResult, secondResult] = LANGUAGES.flatMap((language) => {
    const languageWords = words.filter((word) => getWordLanguage(word) === language);
    if (languageWords.length === 0) return [];
    const matcher = context.getMatcher(language);
    return isInScope(language, request.scope)
      ? matchInLanguage(matcher, languageWords, request)
      : createConjunction([new Clause(matcher.index, [], [])]);
  });
  if (!firstResult) return createConjunction([]);
  return secondResult
    ? createConjunction([...firstResult.clauses, ...secondResult.clauses])
    : firstResult;
}

/** Matches a words or phrase request, before its filters. */
export function matchText(context: QueryContext, request: SearchRequest): Conjunction[] {
  const text = removeCitations(request.query, context.findGoToTargets);
  // A verse copied in both languages is looked up by the text that is in scope.
  const matchVerse = (words: readonly string[]): Conjunction =>
    matchWords(
      context,
      hadCitation(text)
        ? words.filter((word) => isInScope(getWordLanguage(word), request.scope))
        : words,
      request,
    );

  const words = extractQueryWords(text);
  const joinedText = joinHyphenatedWords(text);
  const results = (joinedText === text ? [words] : [extractQueryWords(joinedText), words]).map(
    matchVerse,
  );
  if (results.some(hasMatches)) return results;

  const pastedVerses = splitPastedVerses(text);
  if (pastedVerses[0]?.length === words.length) return results;
  const verseResults = pastedVerses.map(matchVerse);
  return verseResults.every(hasMatches) ? verseResults : results;
}
