import type { VerseLocation } from '../types';
import type { ReferenceSyntax } from './syntax';
import type { DivisionKind, QuranOutline, ReferenceFailure, ReferenceOutcome } from './types';

export const INVALID_REFERENCE: ReferenceOutcome = { error: { code: 'invalidReference' } };

function validateLocation(
  { surahs }: QuranOutline,
  { surah, verse }: VerseLocation,
): ReferenceFailure | undefined {
  const max = surahs[surah - 1]?.verseCount;
  if (max === undefined) return { code: 'surahOutOfRange', max: surahs.length };
  return verse < 1 || verse > max ? { code: 'verseOutOfRange', max } : undefined;
}

/** The ends may come in either order, because right-to-left text shows a range reversed. */
function resolveVerses(outline: QuranOutline, from: VerseLocation, to = from): ReferenceOutcome {
  const error = validateLocation(outline, from) ?? validateLocation(outline, to);
  if (error) return { error };
  const isReversed = (from.surah - to.surah || from.verse - to.verse) > 0;
  const [start, end] = isReversed ? [to, from] : [from, to];
  return { reference: { kind: 'verses', start, end } };
}

function resolveWholeSurah({ surahs }: QuranOutline, surah: number): ReferenceOutcome {
  const verse = surahs[surah - 1]?.verseCount;
  if (verse === undefined) return { error: { code: 'surahOutOfRange', max: surahs.length } };
  return { reference: { kind: 'surah', start: { surah, verse: 1 }, end: { surah, verse } } };
}

/** Accepts `s`, `s:v`, `s:v-v` and `s:v-s:v`. */
export function resolveNumbers(
  outline: QuranOutline,
  { numbers, rangeEndIndex }: Pick<ReferenceSyntax, 'numbers' | 'rangeEndIndex'>,
): ReferenceOutcome {
  const [surah, verse, third, fourth, ...extraNumbers] = numbers;
  if (surah === undefined || extraNumbers.length > 0) return INVALID_REFERENCE;
  if (verse === undefined) return resolveWholeSurah(outline, surah);
  if (third === undefined) return resolveVerses(outline, { surah, verse });
  if (rangeEndIndex !== 2) return INVALID_REFERENCE;
  const end = fourth === undefined ? { surah, verse: third } : { surah: third, verse: fourth };
  return resolveVerses(outline, { surah, verse }, end);
}

/** The numbers beside a name may repeat the surah's own: "Al-Kahf 18:10" and "18. Al-Kahf". */
export function resolveInSurah(
  outline: QuranOutline,
  surah: number,
  syntax: ReferenceSyntax,
): ReferenceOutcome {
  const { numbers, rangeEndIndex, startsWithNumber } = syntax;
  const hasSurahNumber =
    numbers.length > 1 ? rangeEndIndex !== 1 : startsWithNumber && numbers[0] === surah;
  if (hasSurahNumber) {
    return numbers[0] === surah ? resolveNumbers(outline, syntax) : INVALID_REFERENCE;
  }
  return resolveNumbers(outline, {
    numbers: [surah, ...numbers],
    rangeEndIndex: rangeEndIndex + 1,
  });
}

export function resolveDivision(
  { divisions }: QuranOutline,
  kind: DivisionKind,
  number: number,
): ReferenceOutcome {
  const { count, getRange } = divisions[kind];
  if (number < 1 || number > count) return { error: { code: `${kind}OutOfRange`, max: count } };
  return { reference: { kind, number, ...getRange(number) } };
}
