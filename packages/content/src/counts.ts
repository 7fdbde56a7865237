import { getElement, type TextCounts } from '@mathani/quran';

/** One array for each count, indexed by verse index. */
export type CountColumns = Record<keyof TextCounts, readonly number[]>;

export function loadCountColumns(): CountColumns {
  return require('../generated/counts.json') as CountColumns;
}

export function getVerseCounts(verseIndex: number): TextCounts {
  const columns = loadCountColumns();
  return {
    wordCount: getElement(columns.wordCount, verseIndex),
    letterCount: getElement(columns.letterCount, verseIndex),
    dotCount: getElement(columns.dotCount, verseIndex),
  };
}
