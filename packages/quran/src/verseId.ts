import type { VerseId, VerseLocation } from './types';

export function formatVerseId({ surah, verse }: VerseLocation): VerseId {
  return `${surah}:${verse}`;
}

/** Splits a well-formed `verseId`. It does not check that the verse exists. */
export function parseVerseId(verseId: VerseId): VerseLocation {
  const [surah, verse] = verseId.split(':');
  return { surah: Number(surah), verse: Number(verse) };
}
