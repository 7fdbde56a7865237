import { describe, expect, it } from 'vitest';
import { alignSpellings } from './alignment';

const countWords = (mushafText, everydayText) =>
  alignSpellings(mushafText, everydayText).map(({ everydayWords }) => everydayWords.length);

describe('alignSpellings', () => {
  it('gives a pause mark no word', () => {
    expect(countWords('لَا رَيْبَ ۛ فِيهِ', 'لَا رَيْبَ فِيهِ')).toEqual([1, 1, 0, 1]);
  });

  it('gives a joined vocative both of its words', () => {
    expect(countWords('يَـٰٓأَيُّهَا ٱلنَّاسُ', 'يَا أَيُّهَا النَّاسُ')).toEqual([2, 1]);
  });

  it('splits a word that only everyday spelling joins', () => {
    expect(countWords('بَعْدَ مَا سَمِعَهُۥ', 'بَعْدَمَا سَمِعَهُ')).toEqual([1, 1, 1]);
  });

  it('throws when the word counts differ', () => {
    expect(() => alignSpellings('ٱللَّهُ ٱلصَّمَدُ', 'اللَّهُ')).toThrow('has 1 words, expected 2');
  });
});
