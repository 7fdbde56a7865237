import { expect, it } from 'vitest';
import { buildLetterTable, tallyLetters } from './letterTable';

const listUsedRows = (...texts) =>
  buildLetterTable(texts.map(tallyLetters)).filter(({ letterCount }) => letterCount > 0);

it('adds up the letters and dots of several texts', () => {
  expect(listUsedRows('شَبَّ', 'شِ')).toEqual([
    { letter: 'ب', letterCount: 1, dotCount: 1 },
    { letter: 'ش', letterCount: 2, dotCount: 6 },
  ]);
});

it('keeps apart the letters that search treats as one', () => {
  expect(listUsedRows('ه ة ي ى')).toEqual([
    { letter: 'ة', letterCount: 1, dotCount: 2 },
    { letter: 'ه', letterCount: 1, dotCount: 0 },
    { letter: 'ي', letterCount: 1, dotCount: 2 },
    { letter: 'ى', letterCount: 1, dotCount: 0 },
  ]);
});
