import { isArabicWord, splitTokens } from '@mathani/quran';
import type { DifferenceKind, WordDifferences } from '@mathani/quran/similarity';

export interface MarkedWord {
  text: string;
  kind: DifferenceKind | undefined;
  /** False when the word before it has the same kind. */
  startsRun: boolean;
}

/** The words of `textAr`. A pause mark has no width of its own, so it joins the word before it. */
export function listMarkedWords(textAr: string, differences: WordDifferences): MarkedWord[] {
  const words: MarkedWord[] = [];
  splitTokens(textAr).forEach((token, tokenIndex) => {
    const previous = words.at(-1);
    const kind = differences.get(tokenIndex);
    if (previous && !isArabicWord(token)) previous.text += `\u00A0${token}`;
    else words.push({ text: token, kind, startsRun: kind !== previous?.kind });
  });
  return words;
}
