import fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { flushPromises } from '../../test/audio/fakeAudioPlayer';
import { getFakeVerseStart, parseSurahFromUri } from '../../test/audio/fakeAudioSource';
import { createPlaybackFixture } from '../../test/audio/playbackFixture';
import { LOADING_TIMEOUT_MS } from './playback';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Every asynchronous player call stays pending until a step settles it, in any order. */
function createDeferredFixture(continueNextSurah) {
  const fixture = createPlaybackFixture({ continueNextSurah });
  const pendingCalls = [];
  const deferCall = () => new Promise((resolve) => pendingCalls.push(resolve));
  fixture.player.streamBehavior = 'delay';
  fixture.player.activateSession = deferCall;
  fixture.player.seekTo = (positionMs) => {
    // A real player's position does not advance during a seek.
    Object.assign(fixture.player, { positionMs, isPlaying: false });
    return deferCall();
  };
  return { ...fixture, pendingCalls };
}

const PLAYER_STATES = ['buffering', 'playing', 'paused', 'ended', 'failed'];
const pickSurah = (value) => 112 + (value % 3);
const pickVerse = (value) => 1 + (value % 4);

const STEPS = {
  play: ({ getState }, value) =>
    getState().playFrom({ surah: pickSurah(value), verse: pickVerse(value) }),
  repeat: ({ getState }, value) =>
    getState().startRepeat(pickSurah(value), {
      firstVerse: pickVerse(value),
      lastVerse: 4,
      count: 2,
    }),
  seek: ({ getState }, value) => getState().seekToVerse(pickVerse(value)),
  pause: ({ getState }) => getState().pause(),
  resume: ({ getState }) => getState().resume(),
  finishDownload: ({ getState }, value) => getState().switchToDownload(pickSurah(value)),
  swipe: ({ getState }) => getState().stop(),
  settleOneCall: ({ pendingCalls }, value) =>
    pendingCalls.splice(value % pendingCalls.length, 1)[0]?.(),
  finishLoading: ({ player }) => player.finishLoading(),
  async settleAllCalls({ player, pendingCalls }) {
    do {
      pendingCalls.shift()?.();
      await flushPromises();
      player.finishLoading();
    } while (pendingCalls.length > 0);
    await player.advanceTime(100);
  },
  advanceAudio: ({ player }, value) => player.advanceTime(value * 100),
  advanceClock: (_, value) => void vi.advanceTimersByTime(value * 250),
  interrupt: ({ player }) => player.isPlaying && player.emitStatus('paused'),
  failStream: ({ player }) => player.emitStatus('failed'),
  sendLateEvent({ player, getState }, value) {
    const staleListeners = player.track ? player.listeners.slice(0, -1) : player.listeners;
    const status = { state: PLAYER_STATES[value % 5], positionMs: value * 300, durationMs: 18_000 };
    const stateBeforeEvent = getState();
    staleListeners[value % staleListeners.length]?.(status);
    expect(getState()).toBe(stateBeforeEvent);
  },
};

function expectSoundToMatchState({ player, getState }) {
  const { status, surah, verse } = getState();
  if (status === 'idle' || status === 'error') expect(player.track).toBeNull();
  if (!player.isPlaying) return;
  expect(['loading', 'playing']).toContain(status);
  expect(parseSurahFromUri(player.track.uri)).toBe(surah);
  expect(player.positionMs).toBeGreaterThanOrEqual(verse === 1 ? 0 : getFakeVerseStart(verse));
  expect(player.positionMs).toBeLessThan(getFakeVerseStart(verse + 1));
}

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS)),
  value: fc.nat(59),
  shouldFlush: fc.boolean(),
});

it('never leaves a second sound or a stuck spinner, in any sequence of actions and events', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 1, maxLength: 80, size: 'max' }),
    fc.boolean(),
    async (steps, continueNextSurah) => {
      const fixture = createDeferredFixture(continueNextSurah);
      for (const { name, value, shouldFlush } of steps) {
        await STEPS[name](fixture, value);
        if (shouldFlush) await flushPromises();
        expectSoundToMatchState(fixture);
      }
      await flushPromises();
      vi.advanceTimersByTime(2 * LOADING_TIMEOUT_MS);
      expect(['idle', 'paused', 'error']).toContain(fixture.getState().status);
      expect(fixture.player.isPlaying).toBe(false);
      expect(vi.getTimerCount()).toBe(0);
    },
  );
  await fc.assert(property, { seed: 112, numRuns: 2_000 });
}, 60_000);
