import { getElement } from '../arrays';
import { createAligner, type Alignment } from './alignment';
import { countSharedKeys } from './invertedIndex';
import type { SimilarPair } from './pairs';
import { buildSeedIndex, collectSeeds } from './seeds';
import { isWeakRun } from './strength';
import { buildTermLists } from './terms';

/** A verse that shares a run of wording with a source verse. */
export interface Passage {
  verseIndex: number;
  /** The shared words of this verse, as ascending indexes into `listWords`. */
  wordIndexes: number[];
  /** True when the run is only a few common words. */
  isWeak: boolean;
}

export interface PassageSources {
  texts: readonly string[];
  /** The surah number of each of `texts`. */
  surahNumbers: readonly number[];
  /** Pairs that are listed elsewhere, and so are not passages. */
  excludedPairs: readonly SimilarPair[];
}

interface Candidate {
  verseIndex: number;
  wordIndexes: number[];
  score: number;
}

export const PASSAGES_PER_SCOPE = 10;
const SAME_SURAH_BONUS = 2;

/** One word counts as a run only where it opens both verses. */
function isRun({ wordIndexesA, wordIndexesB }: Alignment): boolean {
  return wordIndexesA.length > 1 || (wordIndexesA[0] === 0 && wordIndexesB[0] === 0);
}

/** Keeps `ranking` sorted by descending score and no longer than `PASSAGES_PER_SCOPE`. */
function insertCandidate(ranking: Candidate[], candidate: Candidate): void {
  const rank = ranking.findLastIndex(({ score }) => score >= candidate.score) + 1;
  if (rank === PASSAGES_PER_SCOPE) return;
  ranking.splice(rank, 0, candidate);
  ranking.splice(PASSAGES_PER_SCOPE);
}

/**
 * For each verse, its best `PASSAGES_PER_SCOPE` passages in its own surah and as many in the other
 * surahs, merged best first. Filtering that list therefore gives the best passages of any scope.
 */
export function findPassages({ texts, surahNumbers, excludedPairs }: PassageSources): Passage[][] {
  const verses = buildTermLists(texts).map((terms) => ({
    terms,
    seeds: collectSeeds(terms),
    sameSurah: [] as Candidate[],
    otherSurahs: [] as Candidate[],
  }));
  const seedIndex = buildSeedIndex(verses.map(({ seeds }) => seeds));

  verses.forEach((verseB, indexB) => {
    const sharedSeedCounts = countSharedKeys(verseB.seeds, seedIndex, verses.length);
    for (const pair of excludedPairs) {
      if (pair.verseB === indexB) sharedSeedCounts[pair.verseA] = 0;
    }

    const alignTerms = createAligner(verseB.terms);
    for (let indexA = 0; indexA < indexB; indexA++) {
      if (!sharedSeedCounts[indexA]) continue;
      const verseA = getElement(verses, indexA);
      const alignment = alignTerms(verseA.terms);
      if (!isRun(alignment)) continue;
      const { wordIndexesA, wordIndexesB } = alignment;
      const isSameSurah = surahNumbers[indexA] === surahNumbers[indexB];
      const score = alignment.score + (isSameSurah ? SAME_SURAH_BONUS : 0);
      const ranking = isSameSurah ? 'sameSurah' : 'otherSurahs';
      insertCandidate(verseA[ranking], { verseIndex: indexB, wordIndexes: wordIndexesB, score });
      insertCandidate(verseB[ranking], { verseIndex: indexA, wordIndexes: wordIndexesA, score });
    }
  });

  return verses.map((source) =>
    [...source.sameSurah, ...source.otherSurahs]
      .sort((a, b) => b.score - a.score)
      .map(({ verseIndex, wordIndexes, score }) => {
        const { terms } = getElement(verses, verseIndex);
        const run = terms.filter(({ wordIndex }) => wordIndexes.includes(wordIndex));
        return {
          verseIndex,
          wordIndexes: run.map(({ wordIndex }) => wordIndex),
          isWeak: isWeakRun(run, score, source.terms.length),
        };
      }),
  );
}
