import { getElement, type TextCounts, type VerseLocation } from '@mathani/quran';
import {
  buildLetterTable,
  findExtremes,
  sumNumbers,
  tallyLetters,
  type Extreme,
  type LetterTotal,
} from '@mathani/quran/stats';
import { getVerseCounts, loadCountColumns } from './counts';
import { getSurah, getVerseIndex, getVerseLocation, SURAHS, VERSE_COUNT } from './surahs';
import { getVerseText } from './verses';

export type StatsScope =
  | { level: 'quran' }
  | { level: 'surah'; surah: number }
  | { level: 'verse'; surah: number; verse: number };

export type VerseMetric = keyof TextCounts;
export type SurahMetric = VerseMetric | 'verseCount';

export interface ExtremeVerse extends TextCounts {
  location: VerseLocation;
  /** How many later verses of the scope have as many letters. */
  tieCount: number;
}

/** Verse indexes, as the arguments of `slice`. */
function getIndexRange(scope: StatsScope): [start: number, end: number] {
  if (scope.level === 'quran') return [0, VERSE_COUNT];
  if (scope.level === 'verse') return [getVerseIndex(scope), getVerseIndex(scope) + 1];
  const start = getVerseIndex({ surah: scope.surah, verse: 1 });
  return [start, start + getSurah(scope.surah).verseCount];
}

export function listVerseValues(scope: StatsScope, metric: VerseMetric): number[] {
  return loadCountColumns()[metric].slice(...getIndexRange(scope));
}

export function getTotal(scope: StatsScope, metric: SurahMetric): number {
  if (metric !== 'verseCount') return sumNumbers(listVerseValues(scope, metric));
  const [start, end] = getIndexRange(scope);
  return end - start;
}

export function listSurahValues(metric: SurahMetric): number[] {
  return SURAHS.map(({ number }) => getTotal({ level: 'surah', surah: number }, metric));
}

/** Length is measured in letters. */
export function findExtremeVerses(scope: StatsScope): Record<'longest' | 'shortest', ExtremeVerse> {
  const [start] = getIndexRange(scope);
  const describeVerse = ({ index, tieCount }: Extreme): ExtremeVerse => ({
    location: getVerseLocation(start + index),
    ...getVerseCounts(start + index),
    tieCount,
  });
  const { maximum, minimum } = findExtremes(listVerseValues(scope, 'letterCount'));
  return { longest: describeVerse(maximum), shortest: describeVerse(minimum) };
}

export function getLetterTable(scope: StatsScope): LetterTotal[] {
  if (scope.level === 'verse') {
    return buildLetterTable([tallyLetters(getVerseText(scope, 'ar'))]);
  }
  const tallies = require('../generated/letters.json') as number[][];
  return buildLetterTable(
    scope.level === 'quran' ? tallies : [getElement(tallies, scope.surah - 1)],
  );
}
