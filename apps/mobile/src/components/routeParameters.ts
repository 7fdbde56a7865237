import { isValidVerseId } from '@mathani/content';
import {
  convertToAsciiDigits,
  parseInteger,
  parseVerseId,
  type DisplayMode,
  type VerseLocation,
} from '@mathani/quran';

/** A parameter is an array when a link repeats it. */
type RouteParameter = string | string[] | undefined;

export function readIntegerParameter(parameter: RouteParameter): number | null {
  return typeof parameter === 'string' ? parseInteger(parameter) : null;
}

/** Reads an `s:v` parameter. Returns null unless the verse exists. */
export function readVerseParameter(parameter: RouteParameter): VerseLocation | null {
  if (typeof parameter !== 'string') return null;
  const verseId = convertToAsciiDigits(parameter);
  return isValidVerseId(verseId) ? parseVerseId(verseId) : null;
}

export function readDisplayParameter(parameter: RouteParameter): DisplayMode | null {
  return parameter === 'ar' || parameter === 'en' || parameter === 'both' ? parameter : null;
}
