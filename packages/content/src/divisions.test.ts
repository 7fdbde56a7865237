import { expect, it } from 'vitest';
import { listVerseTexts } from '../test/verseTexts';
import { getJuzStart, getPageStart, getVerseDivisions } from './divisions';
import { getVerseLocation } from './surahs';

it('starts juz 30 at 78:1', () => {
  expect(getJuzStart(30)).toEqual({ surah: 78, verse: 1 });
});

it('starts page 42 at 2:253', () => {
  expect(getPageStart(42)).toEqual({ surah: 2, verse: 253 });
});

it('puts 18:46 in juz 15, at the start of page 299', () => {
  expect(getVerseDivisions({ surah: 18, verse: 46 })).toMatchObject({
    juz: 15,
    page: 299,
    startsJuz: false,
    startsPage: true,
  });
});

it('reports a sajda for exactly the verses that contain ۩', () => {
  const texts = listVerseTexts('ar');
  expect(texts.map((_, index) => getVerseDivisions(getVerseLocation(index)).hasSajda)).toEqual(
    texts.map((text) => text.includes('۩')),
  );
});
