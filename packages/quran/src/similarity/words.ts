import { isArabicWord, splitTokens } from '../counts';
import { normalizeArabicText } from '../normalization';

export interface Word {
  tokenIndex: number;
  /** The word as it is shown, with its diacritics. */
  text: string;
  normalized: string;
}

/** The words of `textAr` in order, without pause marks and other tokens that have no letter. */
export function listWords(textAr: string): Word[] {
  return splitTokens(textAr)
    .map((text, tokenIndex) => ({ tokenIndex, text, normalized: normalizeArabicText(text) }))
    .filter(({ text }) => isArabicWord(text));
}

/** Each term joined to the term after it. */
export function listBigrams(terms: readonly string[]): string[] {
  return terms.slice(1).map((term, index) => `${terms[index]} ${term}`);
}
