import { getSpanVerse } from './spans';

/** One bit for each verse index. */
export type VerseSet = Int32Array;

export function createVerseSet(verseCount: number): VerseSet {
  return new Int32Array(Math.ceil(verseCount / 32));
}

export function addSpanVerses(verseSet: VerseSet, spans: readonly number[]): void {
  for (let index = 0; index < spans.length; index++) {
    const verseIndex = getSpanVerse(spans[index] ?? 0);
    verseSet[verseIndex >> 5] = (verseSet[verseIndex >> 5] ?? 0) | (1 << (verseIndex & 31));
  }
}

export function hasVerse(verseSet: VerseSet, verseIndex: number): boolean {
  return ((verseSet[verseIndex >> 5] ?? 0) & (1 << (verseIndex & 31))) !== 0;
}

export function listVerses(verseSet: VerseSet): number[] {
  const verseIndexes: number[] = [];
  const blockCount = verseSet.length;
  for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
    let verseIndex = blockIndex * 32;
    for (let bits = verseSet[blockIndex] ?? 0; bits !== 0; bits >>>= 1, verseIndex++) {
      if (bits & 1) verseIndexes.push(verseIndex);
    }
  }
  return verseIndexes;
}

export function filterVerses(verseIndexes: readonly number[], verseSet: VerseSet): number[] {
  return verseIndexes.filter((verseIndex) => hasVerse(verseSet, verseIndex));
}
