import { getVerseEnd, type SurahTimings } from '@mathani/quran/timing';
import { PLAYER_STATUS_INTERVAL_MS } from '@/services/audio';
import type { RepeatRange } from './playbackState';

/** The next status could arrive after the range's end, so an iteration ends this much earlier. */
const CUTOFF_MARGIN_MS = 1.5 * PLAYER_STATUS_INTERVAL_MS;

export function includesVerse({ firstVerse, lastVerse }: RepeatRange, verse: number): boolean {
  return verse >= firstVerse && verse <= lastVerse;
}

/** The position at which an iteration of `range` must end for the next verse not to be heard. */
export function getRepeatCutoff(timings: SurahTimings, range: RepeatRange, speed: number): number {
  return getVerseEnd(timings, range.lastVerse) - CUTOFF_MARGIN_MS * speed;
}
