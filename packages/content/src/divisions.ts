import { getElement, type VerseLocation } from '@mathani/quran';
import { getVerseIndex, getVerseLocation } from './surahs';

/** Ascending verse indexes. Pages are those of the 604-page Madinah mushaf. */
export interface Divisions {
  juzStarts: readonly number[];
  pageStarts: readonly number[];
  sajdas: readonly number[];
}

export interface VerseDivisions {
  juz: number;
  page: number;
  startsJuz: boolean;
  startsPage: boolean;
  hasSajda: boolean;
}

const { juzStarts, pageStarts, sajdas } = require('../generated/divisions.json') as Divisions;

export const JUZ_COUNT = juzStarts.length;
export const PAGE_COUNT = pageStarts.length;

export function getJuzStart(juz: number): VerseLocation {
  return getVerseLocation(getElement(juzStarts, juz - 1));
}

export function getPageStart(page: number): VerseLocation {
  return getVerseLocation(getElement(pageStarts, page - 1));
}

export function getVerseDivisions(location: VerseLocation): VerseDivisions {
  const verseIndex = getVerseIndex(location);
  return {
    juz: juzStarts.findLastIndex((start) => start <= verseIndex) + 1,
    page: pageStarts.findLastIndex((start) => start <= verseIndex) + 1,
    startsJuz: juzStarts.includes(verseIndex),
    startsPage: pageStarts.includes(verseIndex),
    hasSajda: sajdas.includes(verseIndex),
  };
}
