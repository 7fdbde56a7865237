import type { Clause } from './clause';
import { collectHighlights } from './search';
import { getSpanPosition, getSpanVerse } from './spans';
import type { Highlights } from './types';

export interface ClosestVerse {
  verseIndex: number;
  highlights: Highlights;
}

const CLOSEST_VERSE_COUNT = 5;

/** A verse with this many fewer query words than the best verse cannot catch up on word order. */
const MAX_COVERAGE_DEFICIT = 2;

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
  isCandidate: (verseIndex: number) => boolean,
): Map<number, number> {
  const votesByQueryStart = new Map<number, number>();
  const scores = new Map<number, number>();
  clauses.forEach(({ matches }, wordIndex) => {
    for (const { spans } of matches) {
      for (const span of spans) {
        const verseIndex = getSpanVerse(span);
        if (!isCandidate(verseIndex)) continue;
        const queryStart = getSpanPosition(span) - wordIndex;
        const votes = (votesByQueryStart.get(queryStart) ?? 0) + 1;
        votesByQueryStart.set(queryStart, votes);
        scores.set(verseIndex, Math.max(votes, scores.get(verseIndex) ?? 0));
      }
    }
  });
  return scores;
}

/** `clauses` holds one clause for each query word, in the query's order. Closest first. */
export function findClosestVerses(clauses: readonly Clause[]): ClosestVerse[] {
  const coverage = scoreCoverage(clauses, clauses[0]?.index.verseCount ?? 0);
  const minCoverage =
    coverage.reduce((best, score) => Math.max(best, score), 0) - MAX_COVERAGE_DEFICIT;
  const getCoverage = (verseIndex: number): number => coverage[verseIndex] ?? 0;
  const orderScores = scoreWordOrder(
    clauses,
    (verseIndex) => getCoverage(verseIndex) >= minCoverage,
  );
  return Array.from(orderScores, ([verseIndex, orderScore]) => ({
    verseIndex,
    score: getCoverage(verseIndex) + orderScore,
  }))
    .sort((first, second) => second.score - first.score || first.verseIndex - second.verseIndex)
    .slice(0, CLOSEST_VERSE_COUNT)
    .map(({ verseIndex }) => ({ verseIndex, highlights: collectHighlights(clauses, verseIndex) }));
}
