import { getElement } from '../arrays';
import { decodeAscending, decodeIntegers, StringTable } from './encoding';
import { decodeKeyProperties, type EncodedIndex, type KeyProperties } from './indexFormat';
import { createSpan, POSITIONS_PER_VERSE, sliceByValue } from './spans';
import type { TextLanguage } from './types';

export interface KeyEntry extends KeyProperties {
  formId: number;
}

const FORM_WORD_SEPARATOR = /[ -]/;

/** Reads one language's `EncodedIndex`. Each part is decoded when a query first needs it. */
export class TextIndex {
  readonly language: TextLanguage;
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
    const values = decodeIntegers(this.keyEntries.get(keyIndex));
    const entries: KeyEntry[] = [];
    for (let index = 0; index < values.length; index += 2) {
      const { tier, isStem, minPrefixLength } = decodeKeyProperties(getElement(values, index + 1));
      entries.push({ formId: getElement(values, index), tier, isStem, minPrefixLength });
    }
    return entries;
  }

  /** The entries of `key` and, with `isPrefix`, of every key that starts with it. */
  findEntries(key: string, isPrefix: boolean): KeyEntry[] {
    const endIndex = this.keys.findLowerBound(key + (isPrefix ? '\uFFFF' : '-'));
    const entries: KeyEntry[] = [];
    for (let keyIndex = this.keys.findLowerBound(key); keyIndex < endIndex; keyIndex++) {
      this.getEntries(keyIndex).forEach((entry) => {
        if (key.length >= entry.minPrefixLength) entries.push(entry);
      });
    }
    return entries;
  }

  getFormSpans(formId: number): readonly number[] {
    let spans = this.spansByForm.get(formId);
    if (!spans) {
      const wordCount = this.formTexts.get(formId).split(FORM_WORD_SEPARATOR).length;
      const positions = decodeAscending(this.formPositions.get(formId));
      spans = positions.map((position) => createSpan(position, wordCount));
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
