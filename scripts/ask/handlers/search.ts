import { getSurah, getVerse, getVerseId, getVerseIndex } from '@mathani/content';
import { getSearchHelp, searchQuran } from '@mathani/content/search';
import { getElement, parseVerseId, splitTokens, type VerseId } from '@mathani/quran';
import type { SearchError, SearchMatches, SearchMode, SearchScope } from '@mathani/quran/search';

interface Request {
  search: string;
  scope?: SearchScope;
  mode?: SearchMode;
  wholeWords?: boolean;
  marksOf?: VerseId;
}

interface Answer {
  total: number;
  verseIds: VerseId[];
  marks: string[];
  suggestions: string[];
  closestVerseIds: VerseId[];
}

function formatError(error: SearchError): string {
  switch (error.code) {
    case 'queryTooShort':
      return `Type at least ${error.minLength} characters`;
    case 'queryTooLong':
      return `Search must be at most ${error.maxLength} characters`;
    case 'surahOutOfRange':
      return `Surah must be 1–${error.max}`;
    case 'verseOutOfRange':
      return `Verse must be 1–${error.max}`;
    case 'juzOutOfRange':
      return `Juz must be 1–${error.max}`;
    case 'pageOutOfRange':
      return `Page must be 1–${error.max}`;
    case 'ambiguousSurah':
      return `Several surahs match: ${error.surahs.map((surah) => getSurah(surah).nameEn).join(', ')}`;
    case 'invalidReference':
      return 'Enter a reference such as 2:255';
  }
}

function listMarkedWords({ getHighlights }: SearchMatches, verseId: VerseId): string[] {
  const location = parseVerseId(verseId);
  const tokens = splitTokens(getVerse(location).textAr);
  return getHighlights(getVerseIndex(location)).ar.map((tokenIndex) =>
    getElement(tokens, tokenIndex),
  );
}

export function answerRequest(request: Request): Answer | { error: string } {
  const { search: query, scope = 'both', mode = 'words', wholeWords, marksOf } = request;
  const searchRequest = { query, scope, mode, wholeWords };
  const outcome = searchQuran(searchRequest);
  if ('error' in outcome) return { error: formatError(outcome.error) };
  const help = outcome.total === 0 ? getSearchHelp(searchRequest) : undefined;
  return {
    total: outcome.total,
    verseIds: outcome.verseIndexes.map(getVerseId),
    marks: marksOf ? listMarkedWords(outcome, marksOf) : [],
    suggestions: help?.suggestions.map((suggestion) => suggestion.query) ?? [],
    closestVerseIds: help?.closestVerses.map(({ verseIndex }) => getVerseId(verseIndex)) ?? [],
  };
}
