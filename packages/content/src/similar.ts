import type { VerseLocation } from '@mathani/quran';
import { getVerseIndex } from './surahs';

type PairEntry = [verseIndex: number, score: number];

/** Each SimilarPair under the verse indexes of both its verses, best score first. */
export type PairTable = Record<number, PairEntry[]>;

function loadPairEntries(location: VerseLocation): readonly PairEntry[] {
  const table = require('../generated/similar-pairs.json') as PairTable;
  return table[getVerseIndex(location)] ?? [];
}

/** Reads the pair table only, so it is cheap enough to call for each verse that is rendered. */
export function getSimilarPairCount(location: VerseLocation): number {
  return loadPairEntries(location).length;
}
