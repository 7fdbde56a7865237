import { describe, expect, it } from 'vitest';
import {
  findExtremeVerses,
  getLetterTable,
  getTotal,
  listSurahValues,
  listVerseValues,
} from './stats';
import { getVerseLocation, SURAHS, VERSE_COUNT } from './surahs';

const METRICS = ['verseCount', 'wordCount', 'letterCount', 'dotCount'];
const QURAN = { level: 'quran' };

const sumColumn = (rows, key) => rows.reduce((total, row) => total + row[key], 0);

it.each([
  [{ level: 'verse', surah: 1, verse: 1 }, [1, 4, 19, 4]],
  [{ level: 'verse', surah: 2, verse: 255 }, [1, 50, 184, 68]],
  [{ level: 'surah', surah: 1 }, [7, 29, 139, 56]],
  [QURAN, [6236, 77433, 325386, 150465]],
])('counts the verses, words, letters and dots of %o', (scope, expected) => {
  expect(METRICS.map((metric) => getTotal(scope, metric))).toEqual(expected);
});

it('lists a value for each surah, in order', () => {
  const values = listSurahValues('wordCount');
  expect(values).toHaveLength(114);
  expect([values[0], values[1], values[107], values[113]]).toEqual([29, 6117, 10, 20]);
});

it('lists a value for each verse of a surah, in order', () => {
  expect(listVerseValues({ level: 'surah', surah: 114 }, 'wordCount')).toEqual([4, 2, 2, 4, 5, 3]);
});

describe('findExtremeVerses', () => {
  it('finds 2:282, and the first of the nine two-letter verses, in the whole Quran', () => {
    expect(findExtremeVerses(QURAN)).toMatchObject({
      longest: { location: { surah: 2, verse: 282 }, wordCount: 128, tieCount: 0 },
      shortest: { location: { surah: 20, verse: 1 }, letterCount: 2, tieCount: 8 },
    });
  });

  it('looks only inside the given surah', () => {
    expect(findExtremeVerses({ level: 'surah', surah: 114 })).toMatchObject({
      longest: { location: { surah: 114, verse: 5 }, letterCount: 20, tieCount: 0 },
      shortest: { location: { surah: 114, verse: 2 }, letterCount: 8, tieCount: 1 },
    });
  });
});

describe('getLetterTable', () => {
  it('counts each letter of 1:1', () => {
    const rows = getLetterTable({ level: 'verse', surah: 1, verse: 1 });
    expect(rows.filter(({ letterCount }) => letterCount > 0)).toEqual([
      { letter: 'ٱ', letterCount: 3, dotCount: 0 },
      { letter: 'ب', letterCount: 1, dotCount: 1 },
      { letter: 'ح', letterCount: 2, dotCount: 0 },
      { letter: 'ر', letterCount: 2, dotCount: 0 },
      { letter: 'س', letterCount: 1, dotCount: 0 },
      { letter: 'ل', letterCount: 4, dotCount: 0 },
      { letter: 'م', letterCount: 3, dotCount: 0 },
      { letter: 'ن', letterCount: 1, dotCount: 1 },
      { letter: 'ه', letterCount: 1, dotCount: 0 },
      { letter: 'ي', letterCount: 1, dotCount: 2 },
    ]);
  });

  it.each([
    ['the whole Quran', [QURAN]],
    ['every surah', SURAHS.map(({ number }) => ({ level: 'surah', surah: number }))],
    [
      'every verse',
      Array.from({ length: VERSE_COUNT }, (_, index) => ({
        level: 'verse',
        ...getVerseLocation(index),
      })),
    ],
  ])('adds up to the letter and dot totals of %s', { timeout: 60_000 }, (_, scopes) => {
    const tableSums = scopes
      .map(getLetterTable)
      .map((rows) => [sumColumn(rows, 'letterCount'), sumColumn(rows, 'dotCount')]);
    expect(tableSums).toEqual(
      scopes.map((scope) => [getTotal(scope, 'letterCount'), getTotal(scope, 'dotCount')]),
    );
  });
});
