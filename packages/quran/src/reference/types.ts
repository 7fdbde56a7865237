import type { Surah, VerseLocation } from '../types';

/** Both ends are inclusive. */
export interface VerseRange {
  start: VerseLocation;
  end: VerseLocation;
}

export type DivisionKind = 'juz' | 'page';

export type Reference = VerseRange &
  (
    | { kind: 'surah' }
    | { kind: 'verses' }
    | { kind: DivisionKind; number: number }
    | { kind: 'named'; nameAr: string; nameEn: string }
  );

export type ReferenceFailure =
  | { code: `${'surah' | 'verse' | DivisionKind}OutOfRange`; max: number }
  | { code: 'ambiguousSurah'; surahs: number[] }
  | { code: 'invalidReference' };

export type ReferenceOutcome = { reference: Reference } | { error: ReferenceFailure };

export interface DivisionOutline {
  count: number;
  getRange: (number: number) => VerseRange;
}

/** The structure of the Quran that references are validated against. */
export interface QuranOutline {
  surahs: readonly Surah[];
  divisions: Record<DivisionKind, DivisionOutline>;
}
