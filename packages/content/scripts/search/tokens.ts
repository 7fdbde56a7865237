import { getElement, splitTokens } from '@mathani/quran';
import {
  extractWords,
  SpellingTier,
  type IndexedForm,
  type IndexedToken,
  type TextLanguage,
} from '@mathani/quran/search';
import type { Sources } from '../sources';
import { alignSpellings, isIrregularJoin, type AlignedToken } from './alignment';
import { createArabicForm } from './arabicForms';

/** يا, ويا or ها at the start of a mushaf word, which ends at its dagger alef and any madda. */
const JOINED_PARTICLE = /^.*?\u0670\u0653?/;

/** A shorter prefix of a joined form is usually another word: يأمر is not the start of يا مريم. */
const MIN_LAST_WORD_PREFIX_LENGTH = 3;

function createJoinedToken(
  words: IndexedForm[],
  { keys }: IndexedForm,
  separator: string,
): IndexedToken {
  const lastWordLength = getElement(words, words.length - 1).text.length;
  const optionalLength = Math.max(0, lastWordLength - MIN_LAST_WORD_PREFIX_LENGTH);
  return {
    words,
    joinedForm: {
      text: words.map(({ text }) => text).join(separator),
      keys: keys.map((formKey) => ({
        ...formKey,
        minPrefixLength: Math.max(1, formKey.key.length - optionalLength),
      })),
    },
  };
}

function createArabicToken({ mushafToken, everydayWords }: AlignedToken): IndexedToken {
  if (everydayWords.length < 2) {
    return { words: everydayWords.map((word) => createArabicForm(word, mushafToken)) };
  }
  const words = everydayWords.map((word, index) => {
    const hasMushafSpelling = index > 0 && !isIrregularJoin(mushafToken);
    return createArabicForm(
      word,
      hasMushafSpelling ? mushafToken.replace(JOINED_PARTICLE, '') : word,
    );
  });
  return createJoinedToken(words, createArabicForm(everydayWords.join(''), mushafToken), ' ');
}

function createEnglishForm(word: string): IndexedForm {
  return {
    text: word,
    keys: [{ key: word, tier: SpellingTier.everyday, isStem: false, minPrefixLength: 0 }],
  };
}

function createEnglishToken(token: string): IndexedToken {
  const parts = extractWords(token);
  const words = parts.map(createEnglishForm);
  return words.length < 2
    ? { words }
    : createJoinedToken(words, createEnglishForm(parts.join('')), '-');
}

/** For each language, the tokens of each verse with their index keys. */
export function tokenizeSources(sources: Sources): Record<TextLanguage, IndexedToken[][]> {
  // Three words in four repeat an earlier one, and deriving Arabic keys dominates the build time.
  const arabicTokens = new Map<string, IndexedToken>();
  const getArabicToken = (alignedToken: AlignedToken): IndexedToken => {
    const cacheKey = [alignedToken.mushafToken, ...alignedToken.everydayWords].join();
    const token = arabicTokens.get(cacheKey) ?? createArabicToken(alignedToken);
    arabicTokens.set(cacheKey, token);
    return token;
  };
  return {
    ar: sources.mushafTexts.map((mushafText, verseIndex) =>
      alignSpellings(mushafText, getElement(sources.everydayTexts, verseIndex)).map(getArabicToken),
    ),
    en: sources.englishTexts.map((text) => splitTokens(text).map(createEnglishToken)),
  };
}
