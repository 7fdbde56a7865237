import { parseInteger } from '@mathani/quran';
import type { RepeatRange } from './playbackState';

export type RepeatField = keyof RepeatRange;

/** The text of each field, as typed. */
export type RepeatFormValues = Record<RepeatField, string>;

export interface IntegerBounds {
  min: number;
  max: number;
}

const MAX_REPEAT_COUNT = 99;

export function parseBoundedInteger(text: string, { min, max }: IntegerBounds): number | null {
  const value = parseInteger(text);
  return value !== null && value >= min && value <= max ? value : null;
}

export function getRepeatBounds(
  values: RepeatFormValues,
  verseCount: number,
): Record<RepeatField, IntegerBounds> {
  const firstVerse = { min: 1, max: verseCount };
  return {
    firstVerse,
    lastVerse: { min: parseBoundedInteger(values.firstVerse, firstVerse) ?? 1, max: verseCount },
    count: { min: 1, max: MAX_REPEAT_COUNT },
  };
}

/** Returns null when any field is outside its bounds. */
export function parseRepeatForm(values: RepeatFormValues, verseCount: number): RepeatRange | null {
  const bounds = getRepeatBounds(values, verseCount);
  const firstVerse = parseBoundedInteger(values.firstVerse, bounds.firstVerse);
  const lastVerse = parseBoundedInteger(values.lastVerse, bounds.lastVerse);
  const count = parseBoundedInteger(values.count, bounds.count);
  if (firstVerse === null || lastVerse === null || count === null) return null;
  return { firstVerse, lastVerse, count };
}

/** A range of one verse stays one verse when its first verse changes. */
export function updateRepeatForm(
  values: RepeatFormValues,
  field: RepeatField,
  text: string,
): RepeatFormValues {
  const isSingleVerse = parseInteger(values.firstVerse) === parseInteger(values.lastVerse);
  const lastVerse = field === 'firstVerse' && isSingleVerse ? text : values.lastVerse;
  return { ...values, lastVerse, [field]: text };
}
