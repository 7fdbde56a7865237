import {
  encodePassages,
  findPassages,
  findSimilarPairs,
  type SimilarPair,
} from '@mathani/quran/similarity';
import type { PairTable } from '../../src/pairTable';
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

export function writeSimilarityTables({ surahs, mushafTexts }: Sources): void {
  const pairs = findSimilarPairs(mushafTexts);
  const passages = findPassages({
    texts: mushafTexts,
    surahNumbers: surahs.flatMap(({ number, verseCount }) =>
      Array<number>(verseCount).fill(number),
    ),
    excludedPairs: pairs,
  });
  writeGeneratedJson('similar-pairs', buildPairTable(pairs));
  writeGeneratedJson('similar-passages', passages.map(encodePassages));
}
