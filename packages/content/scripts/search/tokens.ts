import { getElement, splitTokens, type Language } from '@mathani/quran';
import {
  extractWords,
  SpellingTier,
  type IndexedForm,
  type IndexedToken,
  type JoinedForm,
} from '@mathani/quran/search';
import type { Sources } from '../sources';
import { alignSpellings, isIrregularJoin, type AlignedToken } from './alignment';
import { createArabicForm } from './arabicForms';

/** يا, ويا or ها at the start of a mushaf word, which ends at its dagger alef and any madda. */
const JOINED_PARTICLE = /^.*?\u0670\u0653?/;

/** A shorter prefix of a joined form is usually another word: يأمر is not the start of يا مريم. */
const MIN_LAST_WORD_PREFIX_LENGTH = 3;

/** The translation has a stray space inside some words: "al- Haram", "Allah 's", "al-Khidh r". */
const BROKEN_WORD_START = /[a-z]-$/;
const BROKEN_WORD_END = /^(?:'s|r)\W*$/;

function createJoinedForm(
  words: IndexedForm[],
  wordIndex: number,
  { keys }: IndexedForm,
  separator: string,
): JoinedForm {
  const lastWordLength = getElement(words, words.length - 1).text.length;
  const optionalLength = Math.max(0, lastWordLength - MIN_LAST_WORD_PREFIX_LENGTH);
  return {
    text: words.map(({ text }) => text).join(separator),
    keys: keys.map((formKey) => ({
      ...formKey,
      minPrefixLength: Math.max(1, formKey.key.length - optionalLength),
    })),
    wordIndex,
    wordCount: words.length,
  };
}

function createArabicToken({ mushafToken, everydayWords }: AlignedToken): IndexedToken {
  if (everydayWords.length < 2) {
    return {
      words: everydayWords.map((word) => createArabicForm(word, mushafToken)),
      joinedForms: [],
    };
  }
  const words = everydayWords.map((word, index) => {
    const hasMushafSpelling = index > 0 && !isIrregularJoin(mushafToken);
    return createArabicForm(
      word,
      hasMushafSpelling ? mushafToken.replace(JOINED_PARTICLE, '') : word,
    );
  });
  const form = createArabicForm(everydayWords.join(''), mushafToken);
  return { words, joinedForms: [createJoinedForm(words, 0, form, ' ')] };
}

function createEnglishForm(word: string): IndexedForm {
  return {
    text: word,
    keys: [{ key: word, tier: SpellingTier.everyday, isStem: false, minPrefixLength: 0 }],
  };
}

function createEnglishToken(token: string, tokenIndex: number, tokens: string[]): IndexedToken {
  const nextToken = tokens[tokenIndex + 1] ?? '';
  const hasBrokenEnd = BROKEN_WORD_END.test(nextToken);
  const ownParts = extractWords(token);
  const parts =
    hasBrokenEnd || BROKEN_WORD_START.test(token)
      ? [...ownParts, ...extractWords(nextToken)]
      : ownParts;
  const joinParts = (wordIndex: number, separator: string): JoinedForm => {
    const joinedParts = parts.slice(wordIndex);
    const form = createEnglishForm(joinedParts.join(''));
    return createJoinedForm(joinedParts.map(createEnglishForm), wordIndex, form, separator);
  };
  const joinedForms = parts.length > 1 ? [joinParts(0, hasBrokenEnd ? '' : '-')] : [];
  if (hasBrokenEnd && ownParts.length > 1) joinedForms.push(joinParts(ownParts.length - 1, ''));
  return { words: ownParts.map(createEnglishForm), joinedForms };
}

/** For each language, the tokens of each verse with their index keys. */
export function tokenizeSources(sources: Sources): Record<Language, IndexedToken[][]> {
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
