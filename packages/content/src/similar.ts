import { getElement, type VerseLocation } from '@mathani/quran';
import {
  decodePassages,
  findSharedWords,
  isInScope,
  listWords,
  PASSAGES_PER_SCOPE,
  type SimilarityScope,
} from '@mathani/quran/similarity';
import { loadPairEntries } from './pairTable';
import { getVerseIndex, getVerseLocation } from './surahs';
import { getVerseText } from './verses';

export interface VerseMatch {
  location: VerseLocation;
  /** The token indexes of this verse's words that it shares with the source verse. */
  sharedTokenIndexes: number[];
}

export interface SimilarVerse extends VerseMatch {
  score: number;
}

export interface SharedPassage extends VerseMatch {
  isWeak: boolean;
}

function loadEncodedPassages(source: VerseLocation): string {
  const table = require('../generated/similar-passages.json') as string[];
  return getElement(table, getVerseIndex(source));
}

/** The stored pairs of `source` in `scope`, best score first. */
export function getSimilarVerses(source: VerseLocation, scope: SimilarityScope): SimilarVerse[] {
  const sourceText = getVerseText(source, 'ar');
  return loadPairEntries(source)
    .map(([verseIndex, score]) => ({ location: getVerseLocation(verseIndex), score }))
    .filter(({ location }) => isInScope(scope, source.surah, location.surah))
    .map(({ location, score }) => ({
      location,
      sharedTokenIndexes: findSharedWords(sourceText, getVerseText(location, 'ar')),
      score,
    }));
}

/** Verses in `scope` that share a run of wording with `source` and are not stored pairs, best first. */
export function getSharedPassages(source: VerseLocation, scope: SimilarityScope): SharedPassage[] {
  return decodePassages(loadEncodedPassages(source))
    .filter(({ verseIndex }) => isInScope(scope, source.surah, getVerseLocation(verseIndex).surah))
    .slice(0, PASSAGES_PER_SCOPE)
    .map(({ verseIndex, wordIndexes, isWeak }) => {
      const location = getVerseLocation(verseIndex);
      const words = listWords(getVerseText(location, 'ar'));
      return {
        location,
        sharedTokenIndexes: wordIndexes.map((index) => getElement(words, index).tokenIndex),
        isWeak,
      };
    });
}
