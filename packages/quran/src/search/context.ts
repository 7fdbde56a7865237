import type { ReferenceResolver } from '../reference/resolver';
import type { Language, Surah, VerseLocation } from '../types';
import type { EncodedIndex } from './indexFormat';
import { TextIndex } from './textIndex';
import { WordMatcher } from './wordMatcher';

export interface SearchSources extends Pick<
  ReferenceResolver,
  'resolveReference' | 'findGoToTargets'
> {
  surahs: readonly Surah[];
  getVerseIndex: (location: VerseLocation) => number;
  /** Called once for a language, when a query first has a word in it. */
  loadIndex: (language: Language) => EncodedIndex;
}

export interface QueryContext extends SearchSources {
  getMatcher: (language: Language) => WordMatcher;
}

export function createQueryContext(sources: SearchSources): QueryContext {
  const matchers: Partial<Record<Language, WordMatcher>> = {};
  return {
    ...sources,
    getMatcher: (language) =>
      (matchers[language] ??= new WordMatcher(new TextIndex(sources.loadIndex(language)))),
  };
}
