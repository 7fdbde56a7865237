import { convertToAsciiDigits } from '../digits';
import { foldDistinct, isPrefixKey, listLooseQueryKeys, removeHamzas } from './folding';
import { listStems } from './particles';
import { extractQueryWords, extractWords, joinHyphenatedWords } from './words';

const BRACKETED_NUMBER = /[([{﴾﴿۝]\s*\d+/g;

function extractNumbers(text: string): string[] {
  return convertToAsciiDigits(text).match(/\d+/g) ?? [];
}

/** Every key of `text`, each with a space on both sides, for `createKeyMatcher`. */
export function encodeTextKeys(text: string): string {
  const words = extractWords(`${text} ${joinHyphenatedWords(text)}`);
  const stems = Array.from(new Set(words)).flatMap((word) => [word, ...listStems(word)]);
  const keys = foldDistinct(
    stems.flatMap((stem) => [stem, removeHamzas(stem), stem.replace(/\u0670/g, '')]),
  );
  return ` ${[...keys, ...extractNumbers(text)].join(' ')} `;
}

/** Numbers count as words, except a pasted verse number. A query with no word matches nothing. */
export function createKeyMatcher(query: string): (textKeys: string) => boolean {
  const numbers = extractNumbers(convertToAsciiDigits(query).replace(BRACKETED_NUMBER, ''));
  const patternsByWord = [...extractQueryWords(query), ...numbers].map((word) =>
    listLooseQueryKeys(word).map((key) => (isPrefixKey(word, key) ? ` ${key}` : ` ${key} `)),
  );
  return (textKeys) =>
    patternsByWord.length > 0 &&
    patternsByWord.every((patterns) => patterns.some((pattern) => textKeys.includes(pattern)));
}

/**
 * Filters short texts that have no index, such as surah names, by the rules of words mode. A
 * query with no word, such as a blank or an emoji, matches the texts that contain it.
 */
export function createTextMatcher(query: string): (text: string) => boolean {
  if (encodeTextKeys(query).trim() === '') return (text) => text.includes(query.trim());
  const matchesKeys = createKeyMatcher(query);
  return (text) => matchesKeys(encodeTextKeys(text));
}
