import { convertToAsciiDigits } from '../digits';
import { endsWithTaMarbuta, foldDistinct, listLooseQueryKeys, removeHamzas } from './folding';
import { listStems } from './particles';
import { extractQueryWords, extractWords, joinHyphenatedWords } from './words';

const BRACKETED_NUMBER = /[([{﴾﴿۝]\s*\d+/g;

function listTextKeys(text: string): string[] {
  const words = [...extractWords(text), ...extractWords(joinHyphenatedWords(text))];
  const stems = words.flatMap((word) => [word, ...listStems(word)]);
  return foldDistinct(
    stems.flatMap((stem) => [stem, removeHamzas(stem), stem.replace(/\u0670/g, '')]),
  );
}

function extractNumbers(text: string): string[] {
  return convertToAsciiDigits(text).match(/\d+/g) ?? [];
}

/**
 * Filters short texts that have no index, such as topic titles and notes, by the rules of words
 * mode. Numbers count as words, except a pasted verse number. A blank query matches every text.
 */
export function createTextMatcher(query: string): (text: string) => boolean {
  const words = [
    ...extractQueryWords(query),
    ...extractNumbers(convertToAsciiDigits(query).replace(BRACKETED_NUMBER, '')),
  ];
  if (words.length === 0) return (text) => text.includes(query.trim());

  const predicates = words.map((word) => {
    const queryKeys = listLooseQueryKeys(word);
    return endsWithTaMarbuta(word)
      ? (textKey: string) => queryKeys.includes(textKey)
      : (textKey: string) => queryKeys.some((queryKey) => textKey.startsWith(queryKey));
  });
  return (text) => {
    const textKeys = [...listTextKeys(text), ...extractNumbers(text)];
    return predicates.every((predicate) => textKeys.some(predicate));
  };
}
