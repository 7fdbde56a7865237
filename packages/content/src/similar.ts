import { getElement, type VerseLocation } from '@mathani/quran';
import {
  decodePassages,
  findSharedWords,
  isInScope,
  listWords,
  PASSAGES_PER_SCOPE,
  type SimilarityScope,
} from '@mathani/quran/similarity';
import { getVerseIndex, getVerseLocation } from './surahs';
import { getVerseText } from './verses';

type PairEntry = [verseIndex: number, score: number];

/** Each SimilarPair under the verse indexes of both its verses, best score first. */
export type PairTable = Record<number, PairEntry[]>;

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

function loadPairEntries(source: VerseLocation): readonly PairEntry[] {
  const table = require('../generated/similar-pairs.json') as PairTable;
  return table[getVerseIndex(source)] ?? [];
}

function loadEncodedPassages(source: VerseLocation): string {
  const table = require('../generated/similar-passages.json') as string[];
  return getElement(table, getVerseIndex(source));
}

/** Reads the pair table only, so it is cheap enough to call for each verse that is rendered. */
export function getSimilarPairCount(source: VerseLocation): number {
  return loadPairEntries(source).length;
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
