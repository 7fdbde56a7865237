import { splitTokens } from '../counts';
import { listWords } from './words';

export interface Opening {
  text: string;
  isTruncated: boolean;
}

const MIN_WORD_COUNT = 5;
const DIFFERING_WORD_COUNT = 2;

/** The first words of `text`, extended past any opening that it shares with `comparedText`. */
export function getOpening(text: string, comparedText: string): Opening {
  const words = listWords(text);
  const comparedWords = listWords(comparedText);
  const firstDifference = words.findIndex(
    ({ normalized }, index) => normalized !== comparedWords[index]?.normalized,
  );
  const sharedCount = firstDifference === -1 ? words.length : firstDifference;
  const firstOmittedWord = words[Math.max(MIN_WORD_COUNT, sharedCount + DIFFERING_WORD_COUNT)];
  return {
    text: splitTokens(text).slice(0, firstOmittedWord?.tokenIndex).join(' '),
    isTruncated: firstOmittedWord !== undefined,
  };
}
