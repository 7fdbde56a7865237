import { distance } from 'fastest-levenshtein';
import type { Surah } from '../types';
import { createNameKeys, hasCommonKey, type NameKeys } from './nameKeys';
import { SURAH_ALIASES } from './surahAliases';
import { listNameWords } from './syntax';

export type NameMatchKind = 'exact' | 'regional' | 'prefix' | 'regionalPrefix' | 'misspelled';

const MIN_MISSPELLED_LENGTH = 6;

function hasPrefix(keys: readonly string[], prefixes: readonly string[]): boolean {
  return keys.some((key) => prefixes.some((prefix) => key.startsWith(prefix)));
}

/** One edit away, or the same but for the choice of vowels, as in Baqoroh. */
function isMisspelling(typedKey: string, key: string): boolean {
  if (typedKey.length < MIN_MISSPELLED_LENGTH || typedKey[0] !== key[0]) return false;
  const maskVowels = (text: string): string => text.replace(/[aiu](?:h$)?/g, '_');
  return distance(typedKey, key) <= 1 || maskVowels(typedKey) === maskVowels(key);
}

const PREDICATES: Record<NameMatchKind, (surah: NameKeys, typed: NameKeys) => boolean> = {
  exact: (surah, typed) => hasCommonKey(surah.strict, typed.strict),
  regional: (surah, typed) => hasCommonKey(surah.loose, typed.loose),
  prefix: (surah, typed) => hasPrefix(surah.strict, typed.strict),
  regionalPrefix: (surah, typed) => hasPrefix(surah.loose, typed.loose),
  misspelled: (surah, typed) =>
    typed.loose.some((typedKey) => surah.loose.some((key) => isMisspelling(typedKey, key))),
};

/** English titles get no loose keys: transliteration rules would read "month" as The Mount. */
function createSurahKeys({ number, nameAr, nameEn, meaningEn }: Surah): NameKeys {
  const createKeys = (name: string): NameKeys => createNameKeys(listNameWords(name));
  const aliases = SURAH_ALIASES[number] ?? [];
  const isTitle = (alias: string): boolean => alias.startsWith('The ');
  const nameKeys = [nameAr, nameEn, ...aliases.filter((alias) => !isTitle(alias))].map(createKeys);
  const titleKeys = [...meaningEn.split(', '), ...aliases.filter(isTitle)].map(createKeys);
  return {
    strict: [...nameKeys, ...titleKeys].flatMap(({ strict }) => strict),
    loose: Array.from(new Set(nameKeys.flatMap(({ loose }) => loose))),
  };
}

/** Returns the surahs that match in the first of `kinds` in which any does. */
export type SurahFinder = (
  nameWords: readonly string[],
  kinds: readonly NameMatchKind[],
) => Surah[];

export function createSurahFinder(surahs: readonly Surah[]): SurahFinder {
  const entries = surahs.map((surah) => ({ surah, keys: createSurahKeys(surah) }));
  return (nameWords, kinds) => {
    const typedKeys = createNameKeys(nameWords);
    for (const kind of kinds) {
      const matches = entries.filter(({ keys }) => PREDICATES[kind](keys, typedKeys));
      if (matches.length > 0) return matches.map(({ surah }) => surah);
    }
    return [];
  };
}
