import {
  convertToAsciiDigits,
  formatVerseId,
  type Surah,
  type VerseId,
  type VerseLocation,
} from '@mathani/quran';
import { findDuplicate } from './findDuplicate';

const REFERENCE_PATTERN = /^(\d+):(\d+)(?:-(?:\1:)?(\d+))?$/;

/** Splits on commas, semicolons and white space, as typed on an English or an Arabic keyboard. */
function splitReferences(text: string): string[] {
  return convertToAsciiDigits(text)
    .replace(/\p{Format}/gu, '')
    .replace(/[\p{Dash}\u0640]/gu, '-')
    .replace(/\s*([:-])\s*/g, '$1')
    .split(/[\s,;،؛]+/)
    .filter((reference) => reference !== '');
}

function expandReference(reference: string, surahs: readonly Surah[]): VerseLocation[] {
  const match = REFERENCE_PATTERN.exec(reference);
  if (!match) {
    throw new Error(`bad reference "${reference}": expected the form 2:255 or 2:183-187`);
  }
  const surah = Number(match[1]);
  const firstVerse = Number(match[2]);
  const lastVerse = Number(match[3] ?? match[2]);
  const verseCount = surahs[surah - 1]?.verseCount;
  if (verseCount === undefined) {
    throw new Error(`bad reference "${reference}": surah must be 1–${surahs.length}`);
  }
  if (lastVerse < firstVerse) {
    throw new Error(`bad reference "${reference}": the range ends before it starts`);
  }
  if (firstVerse < 1 || lastVerse > verseCount) {
    throw new Error(`bad reference "${reference}": verse must be 1–${verseCount}`);
  }
  return Array.from({ length: lastVerse - firstVerse + 1 }, (_, offset) => ({
    surah,
    verse: firstVerse + offset,
  }));
}

/** Expands a list such as `"2:183-185, 4:92"` to verse ids in the Quran's order. */
export function parseVerseList(text: string, surahs: readonly Surah[]): VerseId[] {
  const verseIds = splitReferences(text)
    .flatMap((reference) => expandReference(reference, surahs))
    .sort((first, second) => first.surah - second.surah || first.verse - second.verse)
    .map(formatVerseId);
  if (verseIds.length === 0) throw new Error('"verses" is empty');
  const repeatedId = findDuplicate(verseIds, (verseId) => verseId);
  if (repeatedId) throw new Error(`verse ${repeatedId} is repeated`);
  return verseIds;
}
