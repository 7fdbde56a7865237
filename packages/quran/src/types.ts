/** `"<surah>:<verse>"`, for example `"2:255"`. */
export type VerseId = string;

/** A 1-based surah number and a 1-based verse number. */
export interface VerseLocation {
  surah: number;
  verse: number;
}

export type Language = 'ar' | 'en';

export type DisplayMode = Language | 'both';

export type Revelation = 'meccan' | 'medinan';

export interface Surah {
  number: number;
  nameAr: string;
  nameEn: string;
  meaningEn: string;
  verseCount: number;
  revelation: Revelation;
}

export interface TextCounts {
  wordCount: number;
  letterCount: number;
  dotCount: number;
}

export interface Verse extends TextCounts {
  id: VerseId;
  surah: number;
  number: number;
  textAr: string;
  textArNormalized: string;
  textEn: string;
}
