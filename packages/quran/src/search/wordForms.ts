import type { Language } from '../types';
import { intersectClauses, type Clause, type FormMatch } from './clause';
import type { QueryContext } from './context';
import { applyFormFilters, findInnerMatches, narrowVerses } from './filters';
import { matchText } from './matching';
import { validateQuery } from './search';
import { getSpanVerse } from './spans';
import type { SearchFilters, SearchRequest } from './types';

export interface WordForm {
  /** The everyday spelling, without vowel signs. It identifies the form in `SearchFilters`. */
  text: string;
  language: Language;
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

/** The verses in which an occurrence of `clause` would be part of the result. */
function listEligibleVerses(
  context: QueryContext,
  clause: Clause,
  otherClauses: readonly Clause[],
  filters: SearchFilters | undefined,
): readonly number[] {
  const verseIndexes =
    otherClauses.length > 0
      ? intersectClauses(otherClauses)
      : Array.from({ length: clause.index.verseCount }, (_, verseIndex) => verseIndex);
  return narrowVerses(context, verseIndexes, filters);
}

function collectOccurrences(context: QueryContext, request: SearchRequest): FormOccurrences[] {
  const formsByText = new Map<string, FormOccurrences>();
  // A verse that two interpretations match, such as "Ever-Living" joined and split, counts once.
  const countedVerses = new Set<number>();

  function addMatches(
    clause: Clause,
    matches: readonly FormMatch[],
    isInner: boolean,
    verses: Set<number>,
  ): void {
    const { language } = clause.index;
    for (const match of matches) {
      const text = clause.getFormText(match);
      const form = formsByText.get(text) ?? { text, language, isInner, spans: new Set() };
      form.isInner &&= isInner;
      formsByText.set(text, form);
      for (const span of match.spans) {
        const verseIndex = getSpanVerse(span);
        if (verses.has(verseIndex) && !countedVerses.has(verseIndex)) form.spans.add(span);
      }
    }
  }

  for (const conjunction of matchText(context, request)) {
    const filtered = applyFormFilters(context, conjunction, request.filters);
    const listsInnerForms = conjunction.clauses.length <= MAX_WORDS_WITH_INNER_FORMS;
    conjunction.clauses.forEach((clause, clauseIndex) => {
      const otherClauses = filtered.clauses.filter((_, index) => index !== clauseIndex);
      const verses = new Set(listEligibleVerses(context, clause, otherClauses, request.filters));
      addMatches(clause, clause.matches, false, verses);
      if (listsInnerForms && verses.size > 0)
        addMatches(clause, findInnerMatches(context, clause), true, verses);
    });
    filtered.verseIndexes.forEach((verseIndex) => countedVerses.add(verseIndex));
  }
  return Array.from(formsByText.values());
}

export function listWordForms(context: QueryContext, request: SearchRequest): WordFormAnalysis {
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
