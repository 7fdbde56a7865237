import type { Term } from './terms';

const MIN_STRONG_SCORE = 13;
const MIN_MAJORITY_LENGTH = 3;
const MAX_FORMULA_LENGTH = 5;
/** A common word is in at least one verse in 60. */
const COMMON_WORD_RARITY = Math.log(60);

/** True when `run`, which a source of `sourceWordCount` words shares, is a few common words. */
export function isWeakRun(run: readonly Term[], score: number, sourceWordCount: number): boolean {
  const isFormula =
    run.length <= MAX_FORMULA_LENGTH &&
    run.every(({ stemRarity }) => stemRarity <= COMMON_WORD_RARITY);
  // A short source cannot reach a high score, even when another verse contains all of it.
  const isMajority = run.length >= MIN_MAJORITY_LENGTH && run.length > sourceWordCount / 2;
  return isFormula || (score < MIN_STRONG_SCORE && !isMajority);
}
