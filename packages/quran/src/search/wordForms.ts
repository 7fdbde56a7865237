import { intersectClauses, type Clause, type FormMatch } from './clause';
import type { SearchContext } from './context';
import { applyFormFilters, findInnerMatches, narrowVerses } from './filters';
import { matchText } from './matching';
import { validateQuery } from './search';
import { getSpanVerse } from './spans';
import type { SearchFilters, SearchRequest, TextLanguage } from './types';

export interface WordForm {
  /** The everyday spelling, without vowel signs. It identifies the form in `SearchFilters`. */
  text: string;
  language: TextLanguage;
  /** Counted in the verses that meet the rest of the request, whether or not the form is enabled. */
  occurrenceCount: number;
  /** The form only holds the query word further inside, so it is disabled unless included. */
  isInner: boolean;
  isEnabled: boolean;
}

export interface WordFormAnalysis {
  /** Occurrences of the enabled forms in the result. A phrase counts once. */
  occurrenceCount: number;
  /** Matched forms, then inner forms, each by descending count. */
  forms: WordForm[];
}

type FormOccurrences = Pick<WordForm, 'text' | 'language' | 'isInner'> & { spans: Set<number> };

/** Each query word costs a scan of every key, and a longer query is a verse, not a word study. */
const MAX_WORDS_WITH_INNER_FORMS = 6;

/** Accepts the verses that satisfy `otherClauses` and the surah and revelation filters. */
function createVersePredicate(
  context: SearchContext,
  clause: Clause,
  otherClauses: readonly Clause[],
  filters: SearchFilters,
): (verseIndex: number) => boolean {
  const verseIndexes =
    otherClauses.length > 0
      ? intersectClauses(otherClauses)
      : Array.from({ length: clause.index.verseCount }, (_, verseIndex) => verseIndex);
  const acceptedVerses = new Set(narrowVerses(context, verseIndexes, filters));
  return (verseIndex) => acceptedVerses.has(verseIndex);
}

function collectOccurrences(context: SearchContext, request: SearchRequest): FormOccurrences[] {
  const { filters = {} } = request;
  const occurrencesByText = new Map<string, FormOccurrences>();
  for (const conjunction of matchText(context, request)) {
    const filteredClauses = applyFormFilters(context, conjunction, filters).clauses;
    conjunction.clauses.forEach((clause, clauseIndex) => {
      const otherClauses = filteredClauses.filter((_, index) => index !== clauseIndex);
      const acceptsVerse = createVersePredicate(context, clause, otherClauses, filters);
      const addMatch = (match: FormMatch, isInner: boolean): void => {
        const text = clause.getFormText(match);
        const form = occurrencesByText.get(text) ?? {
          text,
          language: clause.index.language,
          isInner,
          spans: new Set(),
        };
        form.isInner &&= isInner;
        match.spans
          .filter((span) => acceptsVerse(getSpanVerse(span)))
          .forEach((span) => form.spans.add(span));
        occurrencesByText.set(text, form);
      };
      clause.matches.forEach((match) => addMatch(match, false));
      if (conjunction.clauses.length <= MAX_WORDS_WITH_INNER_FORMS) {
        findInnerMatches(context, clause).forEach((match) => addMatch(match, true));
      }
    });
  }
  return Array.from(occurrencesByText.values());
}

export function listWordForms(context: SearchContext, request: SearchRequest): WordFormAnalysis {
  if (request.mode === 'ref' || validateQuery(request)) return { occurrenceCount: 0, forms: [] };
  const excludedTexts = new Set(request.filters?.excludedForms);
  const includedTexts = new Set(request.filters?.includedForms);
  const forms = collectOccurrences(context, request)
    // An excluded form stays listed with no occurrences, so that it can be switched back.
    .filter(({ text, spans }) => spans.size > 0 || excludedTexts.has(text))
    .map(({ text, language, isInner, spans }) => ({
      text,
      language,
      occurrenceCount: spans.size,
      isInner,
      isEnabled: !excludedTexts.has(text) && (!isInner || includedTexts.has(text)),
    }))
    .sort(
      (first, second) =>
        Number(first.isInner) - Number(second.isInner) ||
        second.occurrenceCount - first.occurrenceCount ||
        (first.text < second.text ? -1 : 1),
    );
  const occurrenceCount = forms.reduce(
    (count, form) => count + (form.isEnabled ? form.occurrenceCount : 0),
    0,
  );
  return { occurrenceCount, forms };
}
