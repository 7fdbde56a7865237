import type { Clause } from './clause';
import { collectHighlights } from './search';
import { getSpanPosition, getSpanVerse, POSITIONS_PER_VERSE } from './spans';
import type { Highlights } from './types';

export interface ClosestVerse {
  verseIndex: number;
  highlights: Highlights;
}

const CLOSEST_VERSE_COUNT = 5;

/** Word order is scored only in verses with at most one query word fewer than the best has. */
const MAX_COVERAGE_DEFICIT = 1.5;

/** Small enough that a word's rarity only breaks ties. */
const RARITY_WEIGHT = 0.01;

/** By verse index: one point for each query word present. */
function scoreCoverage(clauses: readonly Clause[], verseCount: number): Float64Array {
  const scores = new Float64Array(verseCount);
  for (const clause of clauses) {
    const verseIndexes = clause.getVerseIndexes();
    const weight = 1 + RARITY_WEIGHT * Math.log(verseCount / verseIndexes.length);
    verseIndexes.forEach((verseIndex) => {
      scores[verseIndex] = (scores[verseIndex] ?? 0) + weight;
    });
  }
  return scores;
}

/** By verse index: the most query words that stand as far apart as they do in the query. */
function scoreWordOrder(
  clauses: readonly Clause[],
  verseCount: number,
  isCandidate: (verseIndex: number) => boolean,
): Uint8Array {
  const votesByQueryEnd = new Uint8Array(verseCount * POSITIONS_PER_VERSE);
  const scores = new Uint8Array(verseCount);
  clauses.forEach(({ matches }, wordIndex) => {
    for (const { spans } of matches) {
      for (const span of spans) {
        const verseIndex = getSpanVerse(span);
        if (!isCandidate(verseIndex)) continue;
        const queryEnd = getSpanPosition(span) + clauses.length - wordIndex;
        const votes = (votesByQueryEnd[queryEnd] ?? 0) + 1;
        votesByQueryEnd[queryEnd] = votes;
        scores[verseIndex] = Math.max(votes, scores[verseIndex] ?? 0);
      }
    }
  });
  return scores;
}

/** `clauses` holds one clause for each query word, in the query's order. Closest first. */
export function findClosestVerses(clauses: readonly Clause[]): ClosestVerse[] {
  const verseCount = clauses[0]?.index.verseCount ?? 0;
  const coverage = scoreCoverage(clauses, verseCount);
  const bestCoverage = coverage.reduce((best, score) => Math.max(best, score), 0);
  const minCoverage = Math.max(1, bestCoverage - MAX_COVERAGE_DEFICIT);
  const isCandidate = (verseIndex: number): boolean => (coverage[verseIndex] ?? 0) >= minCoverage;
  const wordOrder = scoreWordOrder(clauses, verseCount, isCandidate);
  const getScore = (verseIndex: number): number =>
    (coverage[verseIndex] ?? 0) + (wordOrder[verseIndex] ?? 0);
  return Array.from(coverage.keys())
    .filter(isCandidate)
    .sort((first, second) => getScore(second) - getScore(first) || first - second)
    .slice(0, CLOSEST_VERSE_COUNT)
    .map((verseIndex) => ({ verseIndex, highlights: collectHighlights(clauses, verseIndex) }));
}
