import type { Surah } from '../types';
import { Clause, type FormMatch } from './clause';
import type { QueryContext } from './context';
import { createConjunction, type Conjunction } from './matching';
import { sliceByValue } from './spans';
import type { SearchFilters } from './types';

/** The forms that hold a one-word clause's word but do not match it: يعلمون for علم. */
export function findInnerMatches(context: QueryContext, clause: Clause): FormMatch[] {
  const [word, ...otherWords] = clause.words;
  if (word === undefined || word.length < 2 || otherWords.length > 0) return [];
  const matchedTexts = new Set(clause.matches.map((match) => clause.getFormText(match)));
  return context
    .getMatcher(clause.index.language)
    .matchInsideWords(word)
    .filter((match) => !matchedTexts.has(clause.getFormText(match)));
}

export function applyFormFilters(
  context: QueryContext,
  conjunction: Conjunction,
  { excludedForms = [], includedForms = [] }: SearchFilters = {},
): Conjunction {
  if (excludedForms.length === 0 && includedForms.length === 0) return conjunction;
  const excludedTexts = new Set(excludedForms);
  const includedTexts = new Set(includedForms);
  return createConjunction(
    conjunction.clauses.map((clause) => {
      const innerMatches = includedTexts.size > 0 ? findInnerMatches(context, clause) : [];
      const matches = innerMatches
        .filter((match) => includedTexts.has(clause.getFormText(match)))
        .concat(clause.matches)
        .filter((match) => !excludedTexts.has(clause.getFormText(match)));
      return new Clause(clause.index, clause.words, matches);
    }),
  );
}

export function sliceSurahVerses(
  context: QueryContext,
  verseIndexes: readonly number[],
  surah: Surah,
): number[] {
  const startIndex = context.getVerseIndex({ surah: surah.number, verse: 1 });
  return sliceByValue(verseIndexes, startIndex, startIndex + surah.verseCount);
}

/** Keeps the verses of the chosen surah or place of revelation. */
export function narrowVerses(
  context: QueryContext,
  verseIndexes: readonly number[],
  filters: SearchFilters = {},
): readonly number[] {
  if (filters.surah === undefined && filters.revelation === undefined) return verseIndexes;
  return context.surahs
    .filter(({ number }) => number === (filters.surah ?? number))
    .filter(({ revelation }) => revelation === (filters.revelation ?? revelation))
    .flatMap((surah) => sliceSurahVerses(context, verseIndexes, surah));
}
