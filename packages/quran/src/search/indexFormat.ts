import type { TextLanguage } from './types';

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

export function encodeKeyProperties({ tier, isStem, minPrefixLength }: KeyProperties): number {
  return (minPrefixLength << 3) | (tier << 1) | Number(isStem);
}

export function decodeKeyProperties(bits: number): KeyProperties {
  return {
    tier: ((bits >> 1) & 3) as SpellingTier,
    isStem: (bits & 1) === 1,
    minPrefixLength: bits >> 3,
  };
}

/** The bundled index of one language. Each array is the output of `encodeTable`. */
export interface EncodedIndex {
  language: TextLanguage;
  verseCount: number;
  /** Sorted. */
  keys: string[];
  /** For each key, pairs of a form id and encoded `KeyProperties`. */
  keyEntries: string[];
  /** For each form id, the form as Word forms lists it. Its words are split by a space or hyphen. */
  formTexts: string[];
  /** For each form id, the ascending positions at which it starts. */
  formPositions: string[];
  /** A position once for each letterless token, such as a pause mark, just before its word. */
  positionsAfterSymbols: string;
  /** Positions that share a token with the position before, as "living" in "Ever-Living". */
  positionsInsideTokens: string;
}
