import { SURAH_COUNT, type VerseLocation } from '@mathani/quran';
import {
  findVerseAt,
  getSeekPosition,
  getVerseProgress,
  getVerseStart,
  matchesDuration,
  type SurahTimings,
} from '@mathani/quran/timing';
import { PLAYER_STATUS_INTERVAL_MS, type AudioServices, type PlayerStatus } from '@/services/audio';
import type { PlaybackActions, PlaybackState, PlaybackStatus, Repeat } from './playbackState';
import { getRepeatCutoff, includesVerse } from './repeat';
import type { StateContainer } from './stateContainer';
import { openTrackSession, type TrackSession } from './trackSession';
import { createWatchdog } from './watchdog';

export const LOADING_TIMEOUT_MS = 20_000;

/** A shorter gap in the audio, such as a seek, does not show the spinner. */
const BUFFERING_DELAY_MS = 750;

/** Halves the highlight's worst lag, and absorbs a seek that ends just before its target. */
const LOOKAHEAD_MS = PLAYER_STATUS_INTERVAL_MS / 2;

export interface PlaybackOptions {
  shouldContinueNextSurah: () => boolean;
}

export function createPlaybackActions(
  services: AudioServices,
  { getState, setState }: StateContainer<PlaybackState>,
  { shouldContinueNextSurah }: PlaybackOptions,
): PlaybackActions {
  const { audioSource, audioPlayer } = services;
  let session: TrackSession | null = null;
  let timings: SurahTimings | null = null;
  /** The last position that was reported or requested. A track starts there once it has loaded. */
  let lastPositionMs = 0;

  // A stalled stream raises no error and may send no status, so only progress counts as playing.
  const bufferingWatchdog = createWatchdog(BUFFERING_DELAY_MS, () => setStatus('loading'));
  const loadingWatchdog = createWatchdog(LOADING_TIMEOUT_MS, handleError);

  function setStatus(status: PlaybackStatus, changes: Partial<PlaybackState> = {}): void {
    if (status === 'playing') bufferingWatchdog.restart();
    else bufferingWatchdog.stop();
    if (status === 'loading') loadingWatchdog.restart();
    else loadingWatchdog.stop();
    setState({ ...changes, status });
  }

  function releasePlayer(): void {
    if (!session) return;
    session.close();
    session = null;
    audioPlayer.release();
  }

  function handleError(): void {
    releasePlayer();
    setStatus('error');
  }

  function stop(): void {
    releasePlayer();
    setStatus('idle', { repeat: null });
  }

  function openSession(surah: number): void {
    session?.close();
    session = openTrackSession(services, surah, {
      onResolve: (isLocal) => setState({ isLocal }),
      onLoad: handleLoad,
      onStatus: handleStatus,
      onSeekEnd: handleSeekEnd,
      onError: handleError,
    });
  }

  function seekToPosition(positionMs: number): void {
    lastPositionMs = positionMs;
    session?.seekTo(positionMs);
  }

  function loadSurah({ surah, verse }: VerseLocation, repeat: Repeat | null): void {
    openSession(surah);
    timings = audioSource.getTimings(surah);
    seekToPosition(timings ? getSeekPosition(timings, verse) : 0);
    setStatus('loading', {
      surah,
      verse: timings ? verse : 1,
      verseProgress: 0,
      hasTimings: timings !== null,
      isLocal: false,
      repeat,
    });
  }

  function handleLoad(durationMs: number): void {
    if (timings && !matchesDuration(timings, durationMs)) {
      timings = null;
      lastPositionMs = 0;
      setState({ hasTimings: false, verse: 1, repeat: null });
    }
    audioPlayer.setSpeed(getState().speed);
    seekToPosition(lastPositionMs);
  }

  function handleSeekEnd(): void {
    if (getState().status !== 'paused') session?.play();
  }

  function handleStatus({ state, positionMs }: PlayerStatus): void {
    const hasMoved = positionMs !== lastPositionMs;
    lastPositionMs = positionMs;
    if (state === 'ended') {
      handleTrackEnd(positionMs);
    } else if (state === 'playing' && hasMoved) {
      handleProgress(positionMs);
    } else if (state === 'paused' && (hasMoved || getState().status !== 'paused')) {
      setStatus('paused', locateVerse(positionMs));
    }
  }

  function locateVerse(positionMs: number): Partial<PlaybackState> {
    if (!timings) return {};
    const verse = findVerseAt(timings, positionMs + LOOKAHEAD_MS);
    return { verse, verseProgress: getVerseProgress(timings, verse, positionMs) };
  }

  function handleProgress(positionMs: number): void {
    const { repeat, speed } = getState();
    if (timings && repeat && positionMs >= getRepeatCutoff(timings, repeat, speed)) {
      finishIteration(timings, repeat);
    } else {
      setStatus('playing', locateVerse(positionMs));
    }
  }

  function handleTrackEnd(positionMs: number): void {
    const { surah, repeat } = getState();
    const isTruncated = timings && findVerseAt(timings, positionMs) < timings.starts.length;
    if (isTruncated) handleError();
    else if (timings && repeat) finishIteration(timings, repeat);
    else if (surah < SURAH_COUNT && shouldContinueNextSurah())
      playFrom({ surah: surah + 1, verse: 1 });
    else stop();
  }

  function finishIteration(surahTimings: SurahTimings, repeat: Repeat): void {
    if (repeat.iteration >= repeat.count) return stop();
    // The opening is not part of what is memorized, so only the first iteration plays it.
    seekToPosition(getVerseStart(surahTimings, repeat.firstVerse));
    setState({
      verse: repeat.firstVerse,
      verseProgress: 0,
      repeat: { ...repeat, iteration: repeat.iteration + 1 },
    });
  }

  function seekToVerse(verse: number): void {
    if (!timings) return seekToPosition(0);
    const { repeat } = getState();
    seekToPosition(getSeekPosition(timings, verse));
    setState({
      verse,
      verseProgress: 0,
      repeat: repeat && includesVerse(repeat, verse) ? repeat : null,
    });
  }

  function isSurahOpen(surah: number): boolean {
    return session !== null && surah === getState().surah;
  }

  function hasVerseTimings(surah: number): boolean {
    return (isSurahOpen(surah) ? timings : audioSource.getTimings(surah)) !== null;
  }

  function playFrom(location: VerseLocation): void {
    if (!isSurahOpen(location.surah)) return loadSurah(location, null);
    seekToVerse(location.verse);
    resume();
  }

  function pause(): void {
    if (!session) return;
    audioPlayer.pause();
    setStatus('paused');
  }

  function resume(): void {
    const { status, surah, verse, repeat } = getState();
    if (status === 'error') {
      loadSurah({ surah, verse }, repeat);
    } else if (status === 'paused') {
      setStatus('loading');
      if (session) session.play();
      else openSession(surah);
    }
  }

  function switchToDownload(downloadedSurah: number): void {
    const { status, surah } = getState();
    if (status === 'idle' || surah !== downloadedSurah) return;
    // Loading takes the audio session from other apps, so a silent recitation waits for `resume`.
    const isSilent = status === 'paused' || status === 'error';
    if (isSilent) releasePlayer();
    else openSession(surah);
    setStatus(isSilent ? 'paused' : 'loading');
  }

  return {
    playFrom,
    pause,
    resume,
    stop,
    seekToVerse,
    switchToDownload,
    setSpeed(speed) {
      audioPlayer.setSpeed(speed);
      setState({ speed });
    },
    hasVerseTimings,
    canPlayFrom: ({ surah, verse }) => verse === 1 || hasVerseTimings(surah),
    startRepeat(surah, range) {
      playFrom({ surah, verse: range.firstVerse });
      if (timings) setState({ repeat: { ...range, iteration: 1 } });
    },
    clearRepeat: () => setState({ repeat: null }),
  };
}
