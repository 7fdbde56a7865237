import { parseVerseId, splitTokens } from '@mathani/quran';
import { getVerse, getVerseId, getVerseIndex } from '../src';
import { searchQuran } from '../src/search';

export const createRequest = (query, options = {}) => ({
  query,
  scope: 'both',
  mode: 'words',
  ...options,
});

export const runQuery = (query, options = {}) => searchQuran(createRequest(query, options));

export const findVerseIds = (query, options = {}) =>
  runQuery(query, options).verseIndexes.map(getVerseId);

export function listHighlightedTokens(matches, verseId, language) {
  const location = parseVerseId(verseId);
  const { textAr, textEn } = getVerse(location);
  const tokens = splitTokens(language === 'ar' ? textAr : textEn);
  return matches.getHighlights(getVerseIndex(location))[language].map((index) => tokens[index]);
}

/** For the tests that run thousands of queries. */
export const LONG_TEST = { timeout: 120_000 };
