import {
  formatVerseId,
  getElement,
  normalizeArabicText,
  type Language,
  type Verse,
  type VerseLocation,
} from '@mathani/quran';
import { getVerseCounts } from './counts';
import { getVerseIndex } from './surahs';

/** One surah's verses in each language, in order. */
export type SurahTexts = Record<Language, readonly string[]>;

/** The shown text. It loads the verse's surah and no other. */
export function getVerseText({ surah, verse }: VerseLocation, language: Language): string {
  const loaders = require('../generated/texts/index.js') as (() => SurahTexts)[];
  const loadTexts = getElement(loaders, surah - 1);
  return getElement(loadTexts()[language], verse - 1);
}

export function getVerse(location: VerseLocation): Verse {
  const counts = getVerseCounts(getVerseIndex(location));
  const textAr = getVerseText(location, 'ar');
  return {
    id: formatVerseId(location),
    surah: location.surah,
    number: location.verse,
    textAr,
    textArNormalized: normalizeArabicText(textAr),
    textEn: getVerseText(location, 'en'),
    ...counts,
  };
}
