import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { flushPromises } from '../../test/audio/fakeAudioPlayer';
import { createPlaybackFixture } from '../../test/audio/playbackFixture';
import { PLAYBACK_SPEEDS } from './playbackState';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('plays the range the chosen number of times, then stops', async () => {
  const { player, getState, subscribe } = createPlaybackFixture();
  const verses = [];
  subscribe(({ verse }, previous) => verse !== previous.verse && verses.push(verse));
  getState().startRepeat(1, { firstVerse: 2, lastVerse: 3, count: 3 });
  await player.advanceTime(60_000);
  expect(verses).toEqual([2, 3, 2, 3, 2, 3]);
  expect(getState()).toMatchObject({ status: 'idle', repeat: null });
});

it.each(PLAYBACK_SPEEDS)('never reaches the next verse at speed %d', async (speed) => {
  const { player, getState } = createPlaybackFixture();
  const positions = [];
  const emitStatus = player.emitStatus.bind(player);
  player.emitStatus = (state) => {
    positions.push(player.positionMs);
    emitStatus(state);
  };
  getState().setSpeed(speed);
  getState().startRepeat(1, { firstVerse: 2, lastVerse: 2, count: 2 });
  await player.advanceTime(20_000);
  expect(Math.max(...positions)).toBeLessThan(10_000);
  expect(Math.max(...positions)).toBeGreaterThan(9_750);
});

it('plays the opening in the first iteration only', async () => {
  const { player, getState } = createPlaybackFixture();
  const seekTo = vi.spyOn(player, 'seekTo');
  getState().startRepeat(2, { firstVerse: 1, lastVerse: 1, count: 2 });
  await player.advanceTime(20_000);
  expect(seekTo.mock.calls).toEqual([[0], [2_000]]);
});

it('repeats the last verse of a file that ends early, and does not enter the next surah', async () => {
  const { player, getState } = createPlaybackFixture({ continueNextSurah: true });
  player.durationOffsetMs = -1_000;
  getState().startRepeat(1, { firstVerse: 7, lastVerse: 7, count: 2 });
  await player.advanceTime(4_000);
  expect(getState()).toMatchObject({ status: 'playing', verse: 7, repeat: { iteration: 2 } });
  await player.advanceTime(4_000);
  expect(getState()).toMatchObject({ status: 'idle', surah: 1 });
});

it.each([
  [3, true],
  [4, false],
])('after a move to verse %i, keeping a repeat of verses 2 to 3 is %s', async (verse, expected) => {
  const { getState } = createPlaybackFixture();
  getState().startRepeat(1, { firstVerse: 2, lastVerse: 3, count: 2 });
  await flushPromises();
  getState().seekToVerse(verse);
  expect(getState().repeat !== null).toBe(expected);
});

it('goes on past the range once the repeat is cleared', async () => {
  const { player, getState } = createPlaybackFixture();
  getState().startRepeat(1, { firstVerse: 2, lastVerse: 2, count: 2 });
  getState().clearRepeat();
  await player.advanceTime(5_000);
  expect(getState()).toMatchObject({ status: 'playing', verse: 3 });
});

it('keeps the repeat when the stream fails and is resumed', async () => {
  const { player, getState } = createPlaybackFixture();
  getState().startRepeat(1, { firstVerse: 2, lastVerse: 2, count: 3 });
  await player.advanceTime(5_000);
  player.emitStatus('failed');
  getState().resume();
  await player.advanceTime(100);
  expect(getState()).toMatchObject({ status: 'playing', repeat: { iteration: 2 } });
});

it('drops the repeat when the file does not match the timings', async () => {
  const { player, getState } = createPlaybackFixture();
  player.durationOffsetMs = 60_000;
  getState().startRepeat(1, { firstVerse: 2, lastVerse: 2, count: 3 });
  await flushPromises();
  expect(getState()).toMatchObject({ hasTimings: false, repeat: null });
});
