import { splitTokens } from '../counts';
import { listWords } from './words';

const MIN_WORD_COUNT = 5;
const DIFFERING_WORD_COUNT = 2;

/** How many tokens of `text` to show so that its opening can be told from that of `comparedText`. */
export function countOpeningTokens(text: string, comparedText: string): number {
  const words = listWords(text);
  const comparedWords = listWords(comparedText);
  const firstDifference = words.findIndex(
    ({ normalized }, index) => normalized !== comparedWords[index]?.normalized,
  );
  const sharedCount = firstDifference === -1 ? words.length : firstDifference;
  const firstOmittedWord = words[Math.max(MIN_WORD_COUNT, sharedCount + DIFFERING_WORD_COUNT)];
  return firstOmittedWord?.tokenIndex ?? splitTokens(text).length;
}
