import { getElement } from '../arrays';
import { buildInvertedIndex, type InvertedIndex } from './invertedIndex';
import type { Term } from './terms';

/** A seed in more verses than this, such as إن الله, adds many alignments and no good passage. */
const MAX_VERSES_PER_SEED = 100;

/**
 * Only verses that have a seed in common are aligned. A verse's seeds are its first stem, and each
 * two stems with at most one word between them, in either order.
 */
export function collectSeeds(terms: readonly Term[]): Set<string> {
  const seeds = new Set([`${getElement(terms, 0).stemId}`]);
  for (const { stemId, wordIndex } of terms) {
    for (const next of terms.slice(wordIndex + 1, wordIndex + 3)) {
      seeds.add(`${Math.min(stemId, next.stemId)} ${Math.max(stemId, next.stemId)}`);
    }
  }
  return seeds;
}

export function buildSeedIndex(seedSets: readonly ReadonlySet<string>[]): InvertedIndex {
  const entries = [...buildInvertedIndex(seedSets)];
  return new Map(entries.filter(([, verseIndexes]) => verseIndexes.length <= MAX_VERSES_PER_SEED));
}
