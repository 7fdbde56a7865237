/** For each term, the ascending indexes of the verses that contain it. */
export type InvertedIndex<Term> = ReadonlyMap<Term, readonly number[]>;

export function buildInvertedIndex<Term>(
  termSets: readonly ReadonlySet<Term>[],
): InvertedIndex<Term> {
  const index = new Map<Term, number[]>();
  termSets.forEach((terms, verseIndex) => {
    for (const term of terms) {
      const verseIndexes = index.get(term);
      if (verseIndexes) verseIndexes.push(verseIndex);
      else index.set(term, [verseIndex]);
    }
  });
  return index;
}
