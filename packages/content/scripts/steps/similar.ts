import { findSimilarPairs, type SimilarPair } from '@mathani/quran/similarity';
import type { PairTable } from '../../src/similar';
import { writeGeneratedJson } from '../output';
import type { Sources } from '../sources';

function buildPairTable(pairs: readonly SimilarPair[]): PairTable {
  const table: PairTable = {};
  for (const { verseA, verseB, score } of pairs.toSorted((a, b) => b.score - a.score)) {
    (table[verseA] ??= []).push([verseB, score]);
    (table[verseB] ??= []).push([verseA, score]);
  }
  return table;
}

export function runStep({ mushafTexts }: Sources): void {
  writeGeneratedJson('similar-pairs', buildPairTable(findSimilarPairs(mushafTexts)));
}
