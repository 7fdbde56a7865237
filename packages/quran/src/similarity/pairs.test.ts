import { describe, expect, it } from 'vitest';
import { findSharedWords, findSimilarPairs } from './pairs';

describe('findSimilarPairs', () => {
  it('weights single words by 0.6 and word pairs by 0.4', () => {
    // 3 of 5 words and 2 of 4 word pairs are shared.
    expect(findSimilarPairs(['ب ج د س', 'ب ج د ع'])).toEqual([
      { verseA: 0, verseB: 1, score: 0.56 },
    ]);
  });

  it('stores a pair that scores exactly the threshold', () => {
    // 3 of 4 words and no word pair are shared.
    expect(findSimilarPairs(['ب ج د س', 'د ج ب'])).toEqual([{ verseA: 0, verseB: 1, score: 0.45 }]);
  });

  it('omits a pair below the threshold', () => {
    expect(findSimilarPairs(['ب ج د', 'ب ج س'])).toEqual([]);
  });

  it('uses the word score alone when neither text has a word pair', () => {
    expect(findSimilarPairs(['ب', 'ب'])).toEqual([{ verseA: 0, verseB: 1, score: 1 }]);
  });

  it('ignores diacritics and pause marks', () => {
    expect(findSimilarPairs(['بَ ۚ جُ', 'بِ ج'])).toEqual([{ verseA: 0, verseB: 1, score: 1 }]);
  });
});

describe('findSharedWords', () => {
  it('returns token indexes, which count pause marks and never point at one', () => {
    expect(findSharedWords('ب ۚ د', 'بَ ج ۚ دُ')).toEqual([0, 3]);
  });
});
