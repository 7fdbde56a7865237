import type { VerseLocation } from '@mathani/quran';
import { getVerseIndex } from './surahs';

type PairEntry = [verseIndex: number, score: number];

/** Each SimilarPair under the verse indexes of both its verses, best score first. */
export type PairTable = Record<number, PairEntry[]>;

export function loadPairEntries(source: VerseLocation): readonly PairEntry[] {
  const table = require('../generated/similar-pairs.json') as PairTable;
  return table[getVerseIndex(source)] ?? [];
}

/** Reads the pair table only, so it is cheap enough to call for each verse that is rendered. */
export function getSimilarPairCount(source: VerseLocation): number {
  return loadPairEntries(source).length;
}
