/** For each key, the ascending indexes of the verses that contain it. */
export type InvertedIndex = ReadonlyMap<string, readonly number[]>;

export function buildInvertedIndex(keySets: readonly ReadonlySet<string>[]): InvertedIndex {
  const index = new Map<string, number[]>();
  keySets.forEach((keys, verseIndex) => {
    for (const key of keys) {
      const verseIndexes = index.get(key);
      if (verseIndexes) verseIndexes.push(verseIndex);
      else index.set(key, [verseIndex]);
    }
  });
  return index;
}

/** For each verse index, how many of `keys` that verse contains. */
export function countSharedKeys(
  keys: ReadonlySet<string>,
  index: InvertedIndex,
  verseCount: number,
): Uint16Array {
  const counts = new Uint16Array(verseCount);
  for (const key of keys) {
    for (const verseIndex of index.get(key) ?? []) {
      counts[verseIndex] = (counts[verseIndex] ?? 0) + 1;
    }
  }
  return counts;
}
