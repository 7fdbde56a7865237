import { getElement } from '../arrays';
import { buildInvertedIndex, countSharedKeys } from './invertedIndex';
import { listBigrams, listWords } from './words';

/** Two verse indexes, with `verseA < verseB`, and their score from 0 to 1. */
export interface SimilarPair {
  verseA: number;
  verseB: number;
  score: number;
}

const SCORE_THRESHOLD = 0.45;
const WORD_WEIGHT = 0.6;
const BIGRAM_WEIGHT = 0.4;
/** Scores are rounded because 0.6 × 0.75 is 0.44999999999999996 in floating point. */
const SCORE_PRECISION = 1e6;

function computeJaccardIndex(sharedCount: number, sizeA: number, sizeB: number): number {
  return sharedCount / (sizeA + sizeB - sharedCount);
}

/** Every pair of `texts` whose score is at least `SCORE_THRESHOLD`, in verse order. */
export function findSimilarPairs(texts: readonly string[]): SimilarPair[] {
  const verses = texts.map((text) => {
    const words = listWords(text).map(({ normalized }) => normalized);
    return { words: new Set(words), bigrams: new Set(listBigrams(words)) };
  });
  const wordIndex = buildInvertedIndex(verses.map(({ words }) => words));
  const bigramIndex = buildInvertedIndex(verses.map(({ bigrams }) => bigrams));

  const pairs: SimilarPair[] = [];
  verses.forEach(({ words, bigrams }, verseA) => {
    const sharedWordCounts = countSharedKeys(words, wordIndex, verses.length);
    const sharedBigramCounts = countSharedKeys(bigrams, bigramIndex, verses.length);
    for (let verseB = verseA + 1; verseB < verses.length; verseB++) {
      const sharedWordCount = sharedWordCounts[verseB];
      if (!sharedWordCount) continue;
      const other = getElement(verses, verseB);
      const wordScore = computeJaccardIndex(sharedWordCount, words.size, other.words.size);
      // Two one-word verses have no bigram, so their word score stands alone.
      const bigramScore =
        bigrams.size + other.bigrams.size === 0
          ? wordScore
          : computeJaccardIndex(sharedBigramCounts[verseB] ?? 0, bigrams.size, other.bigrams.size);
      const exactScore = WORD_WEIGHT * wordScore + BIGRAM_WEIGHT * bigramScore;
      const score = Math.round(exactScore * SCORE_PRECISION) / SCORE_PRECISION;
      if (score >= SCORE_THRESHOLD) pairs.push({ verseA, verseB, score });
    }
  });
  return pairs;
}

/** The token indexes of the words of `text` that also occur in `sourceText`. */
export function findSharedWords(sourceText: string, text: string): number[] {
  const sourceWords = new Set(listWords(sourceText).map(({ normalized }) => normalized));
  return listWords(text)
    .filter(({ normalized }) => sourceWords.has(normalized))
    .map(({ tokenIndex }) => tokenIndex);
}
