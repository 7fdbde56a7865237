import { getElement } from '../arrays';
import { getDotCount, listLetters } from '../counts';
import { sumNumbers } from './sum';

/** Every letter of the shown text, in alphabetical order with each variant after its base letter. */
// prettier-ignore
export const TABLE_LETTERS = [
  'ا', 'ٱ', 'أ', 'إ', 'ء', 'ؤ', 'ئ', 'ب', 'ت', 'ة', 'ث', 'ج', 'ح', 'خ', 'د', 'ذ', 'ر', 'ز',
  'س', 'ش', 'ص', 'ض', 'ط', 'ظ', 'ع', 'غ', 'ف', 'ق', 'ك', 'ل', 'م', 'ن', 'ه', 'و', 'ي', 'ى',
] as const;

export type TableLetter = (typeof TABLE_LETTERS)[number];

export interface LetterTotal {
  letter: TableLetter;
  letterCount: number;
  dotCount: number;
}

/** How often each of `TABLE_LETTERS` occurs in `textAr`. */
export function tallyLetters(textAr: string): number[] {
  const letters = listLetters(textAr);
  return TABLE_LETTERS.map((letter) => letters.filter((found) => found === letter).length);
}

/** Adds up results of `tallyLetters`, into one row for each of `TABLE_LETTERS`. */
export function buildLetterTable(tallies: readonly (readonly number[])[]): LetterTotal[] {
  return TABLE_LETTERS.map((letter, index) => {
    const letterCount = sumNumbers(tallies.map((tally) => getElement(tally, index)));
    return { letter, letterCount, dotCount: letterCount * getDotCount(letter) };
  });
}
