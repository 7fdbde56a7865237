import { isArabicWord, splitTokens, type Language } from '@mathani/quran';

interface TextRun {
  text: string;
  isHighlighted: boolean;
}

export interface TextRunOptions {
  language: Language;
  /** Token indexes. */
  highlights?: readonly number[] | undefined;
  /** Later tokens are replaced by an ellipsis. A line limit would cut a word in half. */
  maxTokenCount?: number | undefined;
}

const NO_BREAK_SPACE = '\u00A0';

/**
 * Splits `text` into highlighted and plain runs. Runs never divide a word, because Android shapes
 * each nested Text separately, which would break the joins between its letters.
 */
export function splitIntoRuns(
  text: string,
  { language, highlights = [], maxTokenCount = Infinity }: TextRunOptions,
): TextRun[] {
  const runs: TextRun[] = [];
  const appendText = (addition: string, isHighlighted: boolean): void => {
    const lastRun = runs.at(-1);
    if (lastRun?.isHighlighted === isHighlighted) lastRun.text += addition;
    else runs.push({ text: addition, isHighlighted });
  };

  const tokens = splitTokens(text);
  tokens.slice(0, maxTokenCount).forEach((token, tokenIndex) => {
    const isHighlighted = highlights.includes(tokenIndex);
    if (tokenIndex > 0) {
      // A pause mark must not wrap away from the word before it.
      const isMark = language === 'ar' && !isArabicWord(token);
      appendText(
        isMark ? NO_BREAK_SPACE : ' ',
        isHighlighted && highlights.includes(tokenIndex - 1),
      );
    }
    appendText(token, isHighlighted);
  });
  if (tokens.length > maxTokenCount) appendText(`${NO_BREAK_SPACE}…`, false);
  return runs;
}
