import { isArabicWord, splitTokens } from '@mathani/quran';
import type { DifferenceKind, WordDifferences } from '@mathani/quran/similarity';

export interface MarkedWord {
  text: string;
  kind: DifferenceKind | undefined;
}

/** The words of `textAr`. A pause mark has no width of its own, so it joins the word before it. */
export function listMarkedWords(textAr: string, differences: WordDifferences): MarkedWord[] {
  const words: MarkedWord[] = [];
  splitTokens(textAr).forEach((token, tokenIndex) => {
    const previous = words.at(-1);
    if (previous && !isArabicWord(token)) previous.text += `\u00A0${token}`;
    else words.push({ text: token, kind: differences.get(tokenIndex) });
  });
  return words;
}
