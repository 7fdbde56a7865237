import type { Language } from '../types';
import { decodeAscending, StringTable } from './encoding';
import type { EncodedIndex, KeyEntry } from './indexFormat';
import { POSITIONS_PER_VERSE, sliceByValue, SPAN_RADIX } from './spans';

/** Reads one language's `EncodedIndex`. Each part is decoded when a query first needs it. */
export class TextIndex {
  readonly language: Language;
  readonly verseCount: number;
  readonly keys: StringTable;
  readonly formTexts: StringTable;
  private readonly keyEntries: StringTable;
  private readonly formPositions: StringTable;
  private readonly spansByForm = new Map<number, number[]>();
  private tokenOffsets: { afterSymbols: number[]; insideTokens: number[] } | undefined;

  constructor(private readonly encodedIndex: EncodedIndex) {
    this.language = encodedIndex.language;
    this.verseCount = encodedIndex.verseCount;
    this.keys = new StringTable(encodedIndex.keys);
    this.formTexts = new StringTable(encodedIndex.formTexts);
    this.keyEntries = new StringTable(encodedIndex.keyEntries);
    this.formPositions = new StringTable(encodedIndex.formPositions);
  }

  getEntries(keyIndex: number): KeyEntry[] {
    return decodeAscending(this.keyEntries.get(keyIndex));
  }

  /** Visits the entries of `key` and, with `isPrefix`, of every key that starts with it. */
  forEachEntry(key: string, isPrefix: boolean, visitEntry: (entry: KeyEntry) => void): void {
    const { keys } = this;
    for (
      let keyIndex = keys.findLowerBound(key);
      keyIndex < this.encodedIndex.keyCount;
      keyIndex++
    ) {
      const indexedKey = keys.get(keyIndex);
      if (isPrefix ? !indexedKey.startsWith(key) : indexedKey !== key) return;
      this.getEntries(keyIndex).forEach(visitEntry);
    }
  }

  getFormSpans(formId: number): readonly number[] {
    let spans = this.spansByForm.get(formId);
    if (!spans) {
      const row = this.formPositions.get(formId);
      spans = decodeAscending(row.slice(1), SPAN_RADIX, Number(row[0]));
      this.spansByForm.set(formId, spans);
    }
    return spans;
  }

  getTokenIndex(position: number): number {
    const { afterSymbols, insideTokens } = (this.tokenOffsets ??= {
      afterSymbols: decodeAscending(this.encodedIndex.positionsAfterSymbols),
      insideTokens: decodeAscending(this.encodedIndex.positionsInsideTokens),
    });
    const wordIndex = position % POSITIONS_PER_VERSE;
    const countInVerse = (positions: number[]): number =>
      sliceByValue(positions, position - wordIndex, position + 1).length;
    return wordIndex + countInVerse(afterSymbols) - countInVerse(insideTokens);
  }
}
