import type { PlaybackState } from '@/audio/playbackState';

/** Decides when the list follows the recitation. The user's scrolling always takes precedence. */
export interface FollowController {
  handlePlaybackChange: (state: PlaybackState, previousState: PlaybackState) => void;
  handleUserScroll: () => void;
  handleScroll: () => void;
  /** A native scroll view cancels the touch when it starts to drag, so both are tracked. */
  setContact: (kind: 'touch' | 'drag', isActive: boolean) => void;
  resumeFollowing: () => void;
  /** Brings the recited verse back to the centre, unless following is suspended. */
  syncList: () => void;
  dispose: () => void;
}

interface FollowOptions {
  surah: number;
  isInitiallySuspended: boolean;
  getPlaybackState: () => PlaybackState;
  animateToVerse: (verse: number, progress: number) => void;
  onSuspensionChange: (isSuspended: boolean) => void;
}

export const IDLE_TIMEOUT_MS = 4000;

/** The verse that playback is at, when that is in `surah` and the timings fit the recording. */
export function getPlaybackVerse(state: PlaybackState, surah: number): number | null {
  const isActive = state.status !== 'idle' && state.status !== 'error';
  return isActive && state.hasTimings && state.surah === surah ? state.verse : null;
}

/** As `getPlaybackVerse`, but null during a pause. */
export function getRecitedVerse(state: PlaybackState, surah: number): number | null {
  return state.status === 'paused' ? null : getPlaybackVerse(state, surah);
}

export function createFollowController(options: FollowOptions): FollowController {
  const { surah, getPlaybackState, animateToVerse, onSuspensionChange } = options;
  let isSuspended = options.isInitiallySuspended;
  const contact = { touch: false, drag: false };
  const isHeld = (): boolean => contact.touch || contact.drag;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function stopIdleTimer(): void {
    clearTimeout(idleTimer);
    idleTimer = undefined;
  }

  function restartIdleTimer(): void {
    stopIdleTimer();
    idleTimer = setTimeout(() => {
      const { status } = getPlaybackState();
      // Reading continues undisturbed while a slow stream loads.
      if (isHeld() || status === 'loading') restartIdleTimer();
      else if (status === 'playing') resumeFollowing();
      else stopIdleTimer();
    }, IDLE_TIMEOUT_MS);
  }

  function syncList(): void {
    const state = getPlaybackState();
    const verse = getPlaybackVerse(state, surah);
    if (verse !== null && !isSuspended && !isHeld()) animateToVerse(verse, state.verseProgress);
  }

  function setSuspended(value: boolean): void {
    isSuspended = value;
    onSuspensionChange(value);
  }

  function resumeFollowing(): void {
    stopIdleTimer();
    setSuspended(false);
    syncList();
  }

  return {
    handlePlaybackChange(state, previousState) {
      const hasStarted =
        getRecitedVerse(previousState, surah) === null && getRecitedVerse(state, surah) !== null;
      const hasSeekedInPause = state.status === 'paused' && state.verse !== previousState.verse;
      if (hasStarted || hasSeekedInPause) resumeFollowing();
      else syncList();
    },
    handleUserScroll() {
      setSuspended(true);
      restartIdleTimer();
    },
    handleScroll() {
      if (idleTimer !== undefined) restartIdleTimer();
    },
    setContact(kind, isActive) {
      contact[kind] = isActive;
      if (idleTimer !== undefined) restartIdleTimer();
    },
    resumeFollowing,
    syncList,
    dispose: stopIdleTimer,
  };
}
