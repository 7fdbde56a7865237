import { SPANS_PER_VERSE } from './spans';

/** One bit for each verse index. */
export type VerseSet = Int32Array;

export function createVerseSet(verseCount: number): VerseSet {
  return new Int32Array(Math.ceil(verseCount / 32));
}

export function addSpanVerses(verseSet: VerseSet, spans: readonly number[]): void {
  for (const span of spans) {
    // `getSpanVerse` inlined, because Hermes does not inline and this loop is hot.
    const verseIndex = (span / SPANS_PER_VERSE) | 0;
    const blockIndex = verseIndex >> 5;
    verseSet[blockIndex] = (verseSet[blockIndex] ?? 0) | (1 << (verseIndex & 31));
  }
}

export function intersectVerseSets(firstSet: VerseSet, secondSet: VerseSet): VerseSet {
  const verseSet = firstSet.slice();
  for (let blockIndex = 0, { length } = verseSet; blockIndex < length; blockIndex++) {
    const bits = verseSet[blockIndex];
    if (bits) verseSet[blockIndex] = bits & (secondSet[blockIndex] ?? 0);
  }
  return verseSet;
}

export function listVerses(verseSet: VerseSet): number[] {
  const verseIndexes: number[] = [];
  let verseCount = 0;
  for (let blockIndex = 0, { length } = verseSet; blockIndex < length; blockIndex++) {
    let bits = verseSet[blockIndex];
    while (bits) {
      const lowestBit = bits & -bits;
      verseIndexes[verseCount++] = blockIndex * 32 + 31 - Math.clz32(lowestBit);
      bits ^= lowestBit;
    }
  }
  return verseIndexes;
}
