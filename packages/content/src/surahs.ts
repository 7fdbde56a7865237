import {
  formatVerseId,
  getElement,
  parseVerseId,
  type Surah,
  type VerseId,
  type VerseLocation,
} from '@mathani/quran';

export const SURAHS = require('../generated/surahs.json') as readonly Surah[];

/** The verse index of each surah's first verse, followed by the total verse count. */
const SURAH_STARTS = SURAHS.reduce(
  (starts, { verseCount }, index) => [...starts, getElement(starts, index) + verseCount],
  [0],
);

export const VERSE_COUNT = getElement(SURAH_STARTS, SURAHS.length);

/** Each verse's surah number, indexed by verse index. */
const SURAH_NUMBERS = new Uint8Array(VERSE_COUNT);
for (const { number } of SURAHS) {
  SURAH_NUMBERS.fill(number, SURAH_STARTS[number - 1], SURAH_STARTS[number]);
}

export function getSurah(surahNumber: number): Surah {
  return getElement(SURAHS, surahNumber - 1);
}

export function isValidLocation({ surah, verse }: VerseLocation): boolean {
  const verseCount = SURAHS[surah - 1]?.verseCount ?? 0;
  return Number.isInteger(verse) && verse >= 1 && verse <= verseCount;
}

/** True when `text` is the canonical id of a verse that exists. */
export function isValidVerseId(text: string): boolean {
  const location = parseVerseId(text);
  return isValidLocation(location) && formatVerseId(location) === text;
}

/** A *verse index* is a verse's 0-based position in the Quran: 0 for 1:1, 6235 for 114:6. */
export function getVerseIndex(location: VerseLocation): number {
  if (!isValidLocation(location)) {
    throw new RangeError(`verse ${formatVerseId(location)} does not exist`);
  }
  return getElement(SURAH_STARTS, location.surah - 1) + location.verse - 1;
}

export function getVerseLocation(verseIndex: number): VerseLocation {
  const surah = getElement(SURAH_NUMBERS, verseIndex);
  return { surah, verse: verseIndex - getElement(SURAH_STARTS, surah - 1) + 1 };
}

export function getVerseId(verseIndex: number): VerseId {
  return formatVerseId(getVerseLocation(verseIndex));
}
