import { getElement, type Language } from '@mathani/quran';
import {
  createQueryContext,
  findSearchHelp,
  listWordForms,
  runSearch,
  type EncodedIndex,
  type SearchHelp,
  type SearchOutcome,
  type SearchRequest,
  type WordFormAnalysis,
} from '@mathani/quran/search';
import { findGoToTargets, resolveReference } from './references';
import { getSurah, getVerseIndex, SURAHS } from './surahs';

function loadIndex(language: Language): EncodedIndex {
  return language === 'ar'
    ? (require('../generated/search-ar.json') as EncodedIndex)
    : (require('../generated/search-en.json') as EncodedIndex);
}

const context = createQueryContext({
  surahs: SURAHS,
  getVerseIndex,
  loadIndex,
  resolveReference,
  findGoToTargets,
});

export function searchQuran(request: SearchRequest): SearchOutcome {
  return runSearch(context, request);
}

export function analyzeWordForms(request: SearchRequest): WordFormAnalysis {
  return listWordForms(context, request);
}

/** For a request that found nothing. It is a separate call so that other searches do not pay for it. */
export function getSearchHelp(request: SearchRequest): SearchHelp {
  return findSearchHelp(context, request);
}

/** Optional. Loads both indexes, the surah names and the glossary ahead of the first query. */
export function prepareSearch(): void {
  const { nameAr, nameEn } = getSurah(1);
  findGoToTargets(nameEn);
  getSearchHelp({ query: `${nameEn} ${nameAr}`, scope: 'both', mode: 'words' });
  // The commonest two-letter prefixes have the most postings to decode.
  for (const query of ['ال', 'th']) {
    const outcome = searchQuran({ query, scope: 'both', mode: 'words' });
    // The first highlight decodes the table of token offsets.
    if ('total' in outcome) outcome.getHighlights(getElement(outcome.verseIndexes, 0));
  }
}
