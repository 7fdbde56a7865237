import { createNameKeys } from '../reference/nameKeys';
import { findGlossaryTerms } from './glossary';
import { createKeyMatcher, encodeTextKeys } from './textMatcher';
import { extractQueryWords, extractWords, getWordLanguage } from './words';

/** What the content build precomputes from a topic's two titles. */
export interface TitleKeys {
  textKeys: string;
  /** By name key. A name weighs more the fewer names share its title. */
  nameWeights: Record<string, number>;
}

/** "Fasting (Sawm) and Ramadan" has three names, and "الصيام وشهر رمضان" has two. */
const NAME_SEPARATOR = /[(),;،]| and | و/;

/** Honorifics, "of Allah", and the words for month, story and battle are not part of a name. */
const EPITHET =
  /عليه(?:ا|ما?)? السلام|(?:رسول الله )?صلى الله عليه وسلم|(?:Battle|story) of | of Allah| الله(?= |$)|(^|و)(?:شهر|قصة|غزوة) /g;

/** Shared evenly among a title's names. */
const TITLE_WEIGHT = 100;

/** A title's first name says more about its subject than a later one. */
const FIRST_NAME_BONUS = 100;

/** Latin words are kept as spelled: transliteration rules would confuse "sun" and "son". */
function listNameKeys(words: readonly string[]): string[] {
  const name = words.filter((word) => word !== 'the').join('');
  if (getWordLanguage(name) === 'en') return [name];
  const { strict, loose } = createNameKeys(words);
  return Array.from(new Set([...strict, ...loose]));
}

function listNameWeights(title: string): [key: string, weight: number][] {
  const names = title
    .split(NAME_SEPARATOR)
    .map(extractWords)
    .filter((words) => words.length > 0);
  return names.flatMap((words, index) => {
    const weight = Math.round(TITLE_WEIGHT / names.length) + (index === 0 ? FIRST_NAME_BONUS : 0);
    return listNameKeys(words).map((key): [string, number] => [key, weight]);
  });
}

export function createTitleKeys(titles: readonly string[]): TitleKeys {
  const nameWeights = titles
    .flatMap((title) => [title, title.replace(EPITHET, '$1')])
    .flatMap(listNameWeights);
  return {
    textKeys: encodeTextKeys(titles.join(' ')),
    nameWeights: Object.fromEntries(nameWeights),
  };
}

/** Matches as words mode does, and by the glossary's words for a transliterated query. */
export function createTitleMatcher(query: string): (keys: TitleKeys) => boolean {
  const matchers = [query, ...findGlossaryTerms(extractQueryWords(query))].map(createKeyMatcher);
  return ({ textKeys }) => matchers.some((matchesKeys) => matchesKeys(textKeys));
}

/** The score is 0 unless the whole query is one of the names in a title. */
export function createNameScorer(query: string): (keys: TitleKeys) => number {
  const words = extractQueryWords(query);
  const queryKeys = [words, ...findGlossaryTerms(words).map(extractWords)].flatMap(listNameKeys);
  return ({ nameWeights }) =>
    queryKeys.reduce(
      (score, key) => (Object.hasOwn(nameWeights, key) ? score + (nameWeights[key] ?? 0) : score),
      0,
    );
}
