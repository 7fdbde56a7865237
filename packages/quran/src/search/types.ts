import type { ReferenceFailure } from '../reference/types';
import type { Language, Revelation } from '../types';

export type SearchScope = Language | 'both';

export type SearchMode = 'words' | 'phrase' | 'ref';

export interface SearchFilters {
  /** `WordForm.text` of matched forms to leave out. */
  excludedForms?: readonly string[] | undefined;
  /** `WordForm.text` of inner forms to bring in. */
  includedForms?: readonly string[] | undefined;
  surah?: number | undefined;
  revelation?: Revelation | undefined;
}

export interface SearchRequest {
  query: string;
  scope: SearchScope;
  mode: SearchMode;
  wholeWords?: boolean | undefined;
  filters?: SearchFilters | undefined;
}

export type SearchError =
  | { code: 'queryTooShort'; minLength: number }
  | { code: 'queryTooLong'; maxLength: number }
  | ReferenceFailure;

/** Ascending token indexes in each of a verse's two texts. */
export type Highlights = Record<Language, number[]>;

export interface SurahCount {
  surah: number;
  count: number;
}

export interface SearchMatches {
  /** Counts every matching verse, including those past `RESULT_ROW_LIMIT`. */
  total: number;
  /** The first `RESULT_ROW_LIMIT` matching verses, ascending. */
  verseIndexes: readonly number[];
  isCapped: boolean;
  /** Surahs with at least one match, ascending. The counts add up to `total`. */
  surahCounts: readonly SurahCount[];
  getHighlights: (verseIndex: number) => Highlights;
}

export type SearchOutcome = SearchMatches | { error: SearchError };
