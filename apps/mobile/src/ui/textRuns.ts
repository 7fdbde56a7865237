import { isArabicWord, splitTokens } from '@mathani/quran';
import type { Language } from '@/i18n/types';

export interface TextRun<Style> {
  text: string;
  style: Style | undefined;
}

const NO_BREAK_SPACE = '\u00A0';

/**
 * Splits `text` into runs of whole tokens that share a style. Runs never divide a word, because
 * Android shapes each nested Text separately, which would break the joins between its letters.
 */
export function splitIntoRuns<Style>(
  text: string,
  language: Language,
  getTokenStyle: (tokenIndex: number) => Style | undefined,
): TextRun<Style>[] {
  const runs: TextRun<Style>[] = [];
  const appendText = (addition: string, style: Style | undefined): void => {
    const lastRun = runs.at(-1);
    if (lastRun && lastRun.style === style) lastRun.text += addition;
    else runs.push({ text: addition, style });
  };

  splitTokens(text).forEach((token, tokenIndex) => {
    const style = getTokenStyle(tokenIndex);
    if (tokenIndex > 0) {
      // A pause mark must not wrap away from the word before it.
      const isMark = language === 'ar' && !isArabicWord(token);
      appendText(isMark ? NO_BREAK_SPACE : ' ', runs.at(-1)?.style === style ? style : undefined);
    }
    appendText(token, style);
  });
  return runs;
}
