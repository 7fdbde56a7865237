import type { TextCounts } from './types';

const LETTER = /[\u0621-\u063A\u0641-\u064A\u0671]/;
const EVERY_LETTER = new RegExp(LETTER, 'g');

const LETTERS_BY_DOT_COUNT = ['', 'بجخذزضظغفن', 'تقية', 'ثش'];

export function getDotCount(letter: string): number {
  return Math.max(
    0,
    LETTERS_BY_DOT_COUNT.findIndex((letters) => letters.includes(letter)),
  );
}

export function listLetters(textAr: string): string[] {
  return textAr.match(EVERY_LETTER) ?? [];
}

/**
 * Splits verse text in either language on spaces. A *token index* is an index into this array; it
 * is how search and similarity tell a screen what to highlight.
 */
export function splitTokens(text: string): string[] {
  return text.split(' ');
}

/** False for a token with no letter: a pause mark, ۞ or ۩. */
export function isArabicWord(token: string): boolean {
  return LETTER.test(token);
}

/** `textAr` must not be normalized, because normalization changes the dots of ى and ة. */
export function countText(textAr: string): TextCounts {
  const letters = listLetters(textAr);
  return {
    wordCount: splitTokens(textAr).filter(isArabicWord).length,
    letterCount: letters.length,
    dotCount: letters.reduce((total, letter) => total + getDotCount(letter), 0),
  };
}
