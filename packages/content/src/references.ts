import type { VerseLocation } from '@mathani/quran';
import { createReferenceResolver, type DivisionOutline } from '@mathani/quran/reference';
import { getJuzStart, getPageStart, JUZ_COUNT, PAGE_COUNT } from './divisions';
import { getVerseIndex, getVerseLocation, SURAHS, VERSE_COUNT } from './surahs';

function createDivision(
  count: number,
  getStart: (number: number) => VerseLocation,
): DivisionOutline {
  return {
    count,
    getRange(number) {
      const nextStartIndex = number < count ? getVerseIndex(getStart(number + 1)) : VERSE_COUNT;
      return { start: getStart(number), end: getVerseLocation(nextStartIndex - 1) };
    },
  };
}

export const { filterSurahs, findGoToTargets, resolveReference } = createReferenceResolver({
  surahs: SURAHS,
  divisions: {
    juz: createDivision(JUZ_COUNT, getJuzStart),
    page: createDivision(PAGE_COUNT, getPageStart),
  },
});
