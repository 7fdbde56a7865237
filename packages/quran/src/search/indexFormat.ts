import type { Language } from '../types';

/** A lookup at one tier accepts the keys of that tier and of the lower ones. */
export const SpellingTier = {
  everyday: 0,
  /** The mushaf's spelling, with its dagger alefs written out. */
  mushaf: 1,
  /** Spellings that may read as another word, such as the mushaf's bare كتب for كتاب. */
  loose: 2,
} as const;

export type SpellingTier = (typeof SpellingTier)[keyof typeof SpellingTier];

/** How a key leads to a word form. */
export interface KeyProperties {
  tier: SpellingTier;
  /** The key is what follows the form's attached particles. */
  isStem: boolean;
  /** The shortest prefix of the key that may match. */
  minPrefixLength: number;
}

/**
 * A form id and the `KeyProperties` that lead to it, in one integer. From the lowest bit: `isStem`
 * (1 bit), `tier` (2), `minPrefixLength` (4), form id. Entries therefore sort by form id.
 */
export type KeyEntry = number;

export function createKeyEntry(
  formId: number,
  { tier, isStem, minPrefixLength }: KeyProperties,
): KeyEntry {
  if (minPrefixLength > 15) throw new RangeError(`minPrefixLength ${minPrefixLength} exceeds 15`);
  return (formId << 7) | (minPrefixLength << 3) | (tier << 1) | Number(isStem);
}

export function getEntryFormId(entry: KeyEntry): number {
  return entry >> 7;
}

export function getEntryMinPrefixLength(entry: KeyEntry): number {
  return (entry >> 3) & 15;
}

export function getEntryTier(entry: KeyEntry): number {
  return (entry >> 1) & 3;
}

export function isStemEntry(entry: KeyEntry): boolean {
  return (entry & 1) === 1;
}

/** The bundled index of one language. Each array is the output of `encodeTable`. */
export interface EncodedIndex {
  language: Language;
  verseCount: number;
  keyCount: number;
  /** Sorted. */
  keys: string[];
  /** For each key, its ascending `KeyEntry` values. */
  keyEntries: string[];
  /** For each form id, the form as Word forms lists it. */
  formTexts: string[];
  /** For each form id, its word count as one digit, then the positions at which it starts. */
  formPositions: string[];
  /** A position once for each letterless token, such as a pause mark, just before its word. */
  positionsAfterSymbols: string;
  /** Positions that share a token with the position before, as "living" in "Ever-Living". */
  positionsInsideTokens: string;
}
