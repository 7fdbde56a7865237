import type { VerseLocation } from '@mathani/quran';

export type PlaybackStatus = 'idle' | 'loading' | 'playing' | 'paused' | 'error';

export const PLAYBACK_SPEEDS = [0.75, 1, 1.25, 1.5] as const;

export interface RepeatRange {
  firstVerse: number;
  lastVerse: number;
  /** How many times the range is played in all. */
  count: number;
}

export interface Repeat extends RepeatRange {
  /** The iteration that is playing, from 1 to `count`. */
  iteration: number;
}

export interface PlaybackState {
  status: PlaybackStatus;
  /** `surah` and `verse` keep their last values while the status is 'idle'. */
  surah: number;
  verse: number;
  /** False when the surah plays without following. `verse` must not be highlighted then. */
  hasTimings: boolean;
  /** The fraction of `verse` that has been recited. It changes 10 to 20 times a second. */
  verseProgress: number;
  /** True when the track is a downloaded file, and false when it is a stream. */
  isLocal: boolean;
  speed: number;
  repeat: Repeat | null;
}

export interface PlaybackActions {
  playFrom: (location: VerseLocation) => void;
  /** False when `playFrom` would start at the beginning of the surah, for lack of timings. */
  canPlayFrom: (location: VerseLocation) => boolean;
  pause: () => void;
  /** Continues after a pause. After an error, it starts the current verse again. */
  resume: () => void;
  stop: () => void;
  /** Moves within the current surah, and leaves a paused recitation paused. */
  seekToVerse: (verse: number) => void;
  /** If `surah` is the current one, replaces its stream by its new file at the same position. */
  switchToDownload: (surah: number) => void;
  setSpeed: (speed: number) => void;
  /** False when `surah` has no timings, or its loaded file does not match them. */
  hasVerseTimings: (surah: number) => boolean;
  /** Plays `range` from its first verse, and stops after its last iteration. */
  startRepeat: (surah: number, range: RepeatRange) => void;
  /** Lets the recitation go on past the end of the range. */
  clearRepeat: () => void;
}

export const INITIAL_PLAYBACK_STATE: PlaybackState = {
  status: 'idle',
  surah: 1,
  verse: 1,
  hasTimings: false,
  verseProgress: 0,
  isLocal: false,
  speed: 1,
  repeat: null,
};
