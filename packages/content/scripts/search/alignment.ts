import { isArabicWord, normalizeArabicText, splitTokens } from '@mathani/quran';

/** A token of the mushaf, with the everyday words that it stands for: none for a pause mark. */
export interface AlignedToken {
  mushafToken: string;
  everydayWords: string[];
}

/** The mushaf joins these to the next word. */
const JOINED_PARTICLES = ['يا', 'ويا', 'ها'];

/** The mushaf's other joined words, normalized: يا ابن أم in 20:94 and وأن لو in 72:16. */
const IRREGULAR_WORD_COUNTS = new Map([
  ['يبنؤم', 3],
  ['والو', 2],
]);

/** The only word that the everyday text joins and the mushaf splits: 2:181, 8:6 and 13:37. */
const JOINED_EVERYDAY_WORD = /(بَعْدَ)(مَا)/g;

export function isIrregularJoin(mushafToken: string): boolean {
  return IRREGULAR_WORD_COUNTS.has(normalizeArabicText(mushafToken));
}

function countEverydayWords(mushafToken: string, nextEverydayWord = ''): number {
  if (!isArabicWord(mushafToken)) return 0;
  const regularCount = JOINED_PARTICLES.includes(normalizeArabicText(nextEverydayWord)) ? 2 : 1;
  return IRREGULAR_WORD_COUNTS.get(normalizeArabicText(mushafToken)) ?? regularCount;
}

/** Throws if the two spellings of the verse do not have the same words. */
export function alignSpellings(mushafText: string, everydayText: string): AlignedToken[] {
  const words = splitTokens(everydayText.replace(JOINED_EVERYDAY_WORD, '$1 $2')).filter(
    isArabicWord,
  );
  let endIndex = 0;
  const tokens = splitTokens(mushafText).map((mushafToken) => {
    const startIndex = endIndex;
    endIndex += countEverydayWords(mushafToken, words[startIndex]);
    return { mushafToken, everydayWords: words.slice(startIndex, endIndex) };
  });
  if (endIndex !== words.length) {
    throw new Error(
      `everydayText has ${words.length} words, expected ${endIndex}: ${everydayText}`,
    );
  }
  return tokens;
}
