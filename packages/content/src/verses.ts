import {
  formatVerseId,
  getElement,
  normalizeArabicText,
  type Verse,
  type VerseLocation,
} from '@mathani/quran';
import { getVerseCounts } from './counts';
import { getVerseIndex } from './surahs';

/** The shown Arabic text, indexed by verse index. */
export function loadArabicTexts(): readonly string[] {
  return require('../generated/text-ar.json') as string[];
}

/** The English translation, indexed by verse index. */
export function loadEnglishTexts(): readonly string[] {
  return require('../generated/text-en.json') as string[];
}

export function getVerse(location: VerseLocation): Verse {
  const verseIndex = getVerseIndex(location);
  const textAr = getElement(loadArabicTexts(), verseIndex);
  return {
    id: formatVerseId(location),
    surah: location.surah,
    number: location.verse,
    textAr,
    textArNormalized: normalizeArabicText(textAr),
    textEn: getElement(loadEnglishTexts(), verseIndex),
    ...getVerseCounts(verseIndex),
  };
}
