import {
  PLAYER_STATUS_INTERVAL_MS,
  type AudioPlayer,
  type AudioTrack,
  type PlayerStatus,
} from '@/services/audio';
import { getFakeDuration, parseSurahFromUri } from './fakeAudioSource';

/** An in-memory player whose position moves only when a test calls `advanceTime`. */
export class FakeAudioPlayer implements AudioPlayer {
  /** How a stream answers. 'delay' waits for `finishLoading`. Downloaded files always load. */
  streamBehavior: 'resolve' | 'delay' | 'throw' = 'resolve';
  /** Added to the duration that the timings imply. */
  durationOffsetMs = 0;
  track: AudioTrack | null = null;
  isPlaying = false;
  positionMs = 0;
  durationMs = 0;
  speed = 1;
  /** The listener of every track so far, so that a test can send a late event to a replaced one. */
  listeners: ((status: PlayerStatus) => void)[] = [];

  activateSession = async () => {};

  loadTrack = (track: AudioTrack, onStatus: (status: PlayerStatus) => void) => {
    this.release();
    this.track = track;
    this.listeners.push(onStatus);
    const behavior = track.uri.startsWith('stream:') ? this.streamBehavior : 'resolve';
    void Promise.resolve().then(() => {
      if (this.track !== track) return;
      if (behavior === 'resolve') this.finishLoading();
      if (behavior === 'throw') this.emitStatus('failed');
    });
  };

  play = () => {
    this.isPlaying = this.track !== null;
  };

  pause = () => {
    this.isPlaying = false;
  };

  seekTo = async (positionMs: number) => {
    this.positionMs = positionMs;
  };

  setSpeed = (speed: number) => {
    this.speed = speed;
  };

  release = () => {
    this.track = null;
    this.isPlaying = false;
    this.positionMs = 0;
    this.durationMs = 0;
    this.speed = 1;
  };

  finishLoading = () => {
    if (!this.track || this.durationMs > 0) return;
    this.durationMs = getFakeDuration(parseSurahFromUri(this.track.uri)) + this.durationOffsetMs;
    this.emitStatus('paused');
  };

  /** Also stands for a change from outside the app, such as a call or a lock-screen control. */
  emitStatus = (state: PlayerStatus['state']) => {
    if (state !== 'buffering') this.isPlaying = state === 'playing';
    this.listeners.at(-1)?.({ state, positionMs: this.positionMs, durationMs: this.durationMs });
  };

  /** Plays for `elapsedMs` of clock time, and reports its status at the real interval. */
  advanceTime = async (elapsedMs: number) => {
    for (let time = 0; time < elapsedMs; time += PLAYER_STATUS_INTERVAL_MS) {
      await flushPromises();
      if (!this.isPlaying) continue;
      const nextPositionMs = this.positionMs + PLAYER_STATUS_INTERVAL_MS * this.speed;
      this.positionMs = Math.min(this.durationMs, nextPositionMs);
      this.emitStatus(this.positionMs === this.durationMs ? 'ended' : 'playing');
    }
    await flushPromises();
  };
}

const MAX_PROMISE_CHAIN_LENGTH = 30;

/** Uses no timer, so it also works under fake timers. */
export async function flushPromises() {
  for (let index = 0; index < MAX_PROMISE_CHAIN_LENGTH; index += 1) await Promise.resolve();
}
